/** Lower case with no accents, hyphens or invisible marks, so that one pattern meets every spelling. */
export const normaliseText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200f*_]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/(\d),(\d{3})/g, '$1$2')
    .replace(/[\s\u2010\u2011-]+/g, ' ');

/** Matches any of a comma-separated list of patterns as whole words, singular or plural. `~` is up to three words. */
export function anyOf(list) {
  const patterns = list.trim().split(/,\s+/).join('|').replaceAll(' ~ ', " (?:[\\w':]+ ){0,3}");
  return new RegExp(`\\b(?:${patterns})(?:e?s)?\\b`);
}

/** `anyOf`, for finding or replacing every match. */
export const anyOfGlobal = (list) => new RegExp(anyOf(list), 'g');
