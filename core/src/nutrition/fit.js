// How well some words name a food.
import { isContent } from './catalogue.js';
import { DESCRIPTORS, LIGHTENED } from './lexicon/foodWords.js';

// What it costs to leave a word of the food's name unsaid.
const UNSAID = {
  headNoun: 1.1,
  lightened: 0.7,
  headWord: 0.55,
  uncooked: 0.3,
  detail: 0.2,
  descriptor: 0.08,
  absence: 0.02,
};
const SAID_BUT_NOT_IN_NAME = 0.25;
const ENDS_THE_HEAD = new Set([',', '(', 'with', 'on', 'in', 'made']);

function headLengthOf(name) {
  const end = name.findIndex((term) => ENDS_THE_HEAD.has(term));
  return end > 0 ? end : name.length;
}

/** Whether the terms say what the food is: "cobbler" does, and "marble" (cake) does not. */
export const saysWhatItIs = ({ entry, terms }) =>
  entry.names.some((name) => terms.includes(name[headLengthOf(name) - 1]));

/** Nobody says what a food lacks. */
const isAnAbsence = (name, at) =>
  name.slice(name.lastIndexOf(',', at) + 1).join(' ') === 'no added fat';

function unsaidCosts(name) {
  const headLength = headLengthOf(name);
  return name.map((term, at) => {
    if (!isContent(term) || name.indexOf(term) < at) return 0;
    if (at === headLength - 1) return UNSAID.headNoun;
    if (at > headLength && isAnAbsence(name, at)) return UNSAID.absence;
    if (LIGHTENED.has(term) || (term === 'white' && name[at - 1] === 'egg'))
      return UNSAID.lightened;
    // What is on a plate has been cooked, and dry rice has three times its energy.
    if (term === 'raw' || term === 'dry') return UNSAID.uncooked;
    if (DESCRIPTORS.has(term)) return UNSAID.descriptor;
    return at < headLength ? UNSAID.headWord : UNSAID.detail;
  });
}

/** For each of the food's names, how far the words are from it: 0 is exact, 1 or more a stretch. */
export function distancesFromNames(entry, words) {
  entry.unsaidCosts ??= entry.names.map(unsaidCosts);
  // "Low fat" will do for "light".
  const isLightened = words.some((word) => word.size === 1 && LIGHTENED.has([...word][0]));
  const eased = (cost) => (isLightened && cost === UNSAID.lightened ? UNSAID.detail : cost);
  return entry.names.map((name, n) => {
    const places = words.map((word) => name.findIndex((term) => word.has(term)));
    return entry.unsaidCosts[n].reduce(
      (sum, cost, at) => (places.includes(at) ? sum : sum + eased(cost)),
      SAID_BUT_NOT_IN_NAME * places.filter((at) => at < 0).length,
    );
  });
}

/** The distance from its nearest name, and a little more the rarer the food is. */
export const misfit = (entry, words) =>
  Math.min(...distancesFromNames(entry, words)) + entry.rarity;
