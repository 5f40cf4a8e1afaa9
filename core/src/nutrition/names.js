// A food's name as the index holds it: a list of terms and links, such as
// "cheese sandwich , cheddar + white bread , -butter". The links are a comma, "+" (with) and "&".
// "-" marks what the food lacks, "~" a word that goes without saying ("cheddar ~cheese"), and "?" a
// keyword, which finds the food without being part of its name.
import { NEGATIONS } from './lexicon/chatter.js';
import { JOINERS, PARTICLES } from './lexicon/foodWords.js';
import { isWord, tokensOf } from './words.js';

// Longer names are not typed without their spaces, and hold no words that could pass for amounts.
const MAX_PHRASE_LENGTH = 7;

export const isLink = (term) => term === ',' || term === '+' || term === '&';

const linkOf = (term) => (/^(?:and|or)$/.test(term) ? '&' : JOINERS.has(term) ? '+' : ',');

function nameTerms(tokens) {
  const terms = [];
  let isLacking = false;
  for (const { term } of tokens) {
    if (JOINERS.has(term) || /^[,;(/]/.test(term)) {
      // ", with" is one link.
      if (isLink(terms.at(-1))) terms.pop();
      if (terms.length > 0) terms.push(linkOf(term));
      isLacking &&= term === 'or';
    } else if (NEGATIONS.has(term)) isLacking = true;
    else if (isWord(term) && !PARTICLES.has(term)) terms.push(isLacking ? `-${term}` : term);
  }
  return terms;
}

/** What the index needs of a written name. Its `phrase` is all its words, for finding it whole. */
export function indexedName(written) {
  const tokens = tokensOf(written);
  const phrase = tokens.map(({ term }) => term);
  const isPhrase = phrase.length <= MAX_PHRASE_LENGTH && phrase.every(isWord);
  return { terms: nameTerms(tokens), phrase: isPhrase ? phrase : undefined };
}

/**
 * Indexes `names`, each `{ terms, phrase }` and likeliest first. Gives the sorted `terms` with the
 * `postings` (the numbers of the names) of each, and the sorted `phrases`, each a line of its words
 * without spaces, its name's number and the lengths of all but its last word: "kitkat 812 3".
 */
export function indexOf(names) {
  const postings = new Map();
  const phrases = new Map();
  names.forEach(({ terms, phrase }, number) => {
    for (const term of new Set(terms.map((each) => (each[0] === '~' ? each.slice(1) : each)))) {
      if (postings.has(term)) postings.get(term).push(number);
      else if (!isLink(term)) postings.set(term, [number]);
    }
    const key = phrase?.join('');
    if (key && !phrases.has(key))
      phrases.set(key, [key, number, ...phrase.slice(0, -1).map(({ length }) => length)].join(' '));
  });
  const terms = [...postings.keys()].sort();
  return {
    terms,
    postings: terms.map((term) => postings.get(term)),
    phrases: [...phrases.values()].sort(),
  };
}
