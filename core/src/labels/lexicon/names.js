const CONDITIONS = { '?': 'ownJob', '*': 'anyJob' };

const combinations = ([choices, ...rest]) =>
  choices ? choices.flatMap((word) => combinations(rest).map((tail) => [word, ...tail])) : [[]];

/**
 * Reads the lexicon's notation into phrases. `|` parts names, and `/` parts the choices for one
 * word. A name that is also a food or a nutrient ends in `?` if it counts only where the label
 * gives it this additive's job ("colour: amaranth"), or in `*` if any stated job will do.
 */
export const readPhrases = (names) =>
  names.split('|').flatMap((name) => {
    const slots = name
      .toLowerCase()
      .match(/[a-z0-9/]+/g)
      .map((slot) => slot.split('/'));
    const needs = CONDITIONS[name.trim().slice(-1)];
    return combinations(slots).map((words) => ({ words, needs }));
  });

export const readNames = (names) => ({
  name: names.split('|')[0].trim().replace(/[?*]$/, ''),
  phrases: readPhrases(names),
});
