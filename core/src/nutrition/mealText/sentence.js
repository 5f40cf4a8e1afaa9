// Runs stages 1 to 3, and reads what is left in her talk.
import { Problem } from '../../problems/index.js';
import { MAX_MEAL_ITEMS } from '../../records/index.js';
import { MEAL_TYPE_BY_TERM, NEGATIONS } from '../lexicon/chatter.js';
import { GROUPS } from '../lexicon/dishes.js';
import { isEnglishWord } from '../spelling.js';
import { termSet } from '../words.js';
import { mentionsOf } from './mentions.js';
import { withRoles } from './roles.js';
import { couldBeFood, mealTokens } from './tokens.js';

// More words than this are slow to read, and within the text's limit only a huge list has them.
const MAX_WORDS = 240;
const UNNAMED_FOODS = termSet('takeaway leftovers dessert starter snacks drinks');
const OF_ANOTHER_MEAL = termSet('after before since until till from pre post time no skipped');

/** A normalised text as its `tokens`, the `mentions` of foods and the `sellers` named. */
export function sentenceOf(text, catalogues) {
  const words = mealTokens(text, catalogues);
  if (words.length > MAX_WORDS) throw new Problem('tooManyItems', { max: MAX_MEAL_ITEMS });
  const tokens = withRoles(words);
  const sellers = tokens.filter(({ kind }) => kind === 'seller').map(({ term }) => term);
  return { tokens, sellers, mentions: mentionsOf(tokens) };
}

/** The meal that she says this is: "for breakfast", but not "after breakfast" or "breakfast burrito". */
export function mealTypeOf(tokens) {
  const isAnother = (at) =>
    tokens.slice(Math.max(0, at - 2), at).some(({ term }) => OF_ANOTHER_MEAL.has(term));
  const said = tokens.find(
    ({ term, isInAName }, at) => MEAL_TYPE_BY_TERM.has(term) && !isInAName && !isAnother(at),
  );
  return MEAL_TYPE_BY_TERM.get(said?.term);
}

/** The runs of talk that could be food after all: a food that she speaks of, or a strange word. */
export function passedOver(tokens, foods) {
  // A sauce is no meal, so the words before it were the dish: "the usual with gravy".
  const isBare = foods.every(
    ({ food, amount, link }) => GROUPS.condiment.has(food?.group) && !amount && link,
  );
  const runs = [];
  tokens.forEach((token, at) => {
    const { role, phrase, term, isInAName, link } = token;
    if (role !== 'talk') return;
    const [before, after] = [tokens[at - 1], tokens[at + 1]];
    const isStrange = !isEnglishWord(term) && !/^(?:at|from)$/.test(before?.term);
    // "A banana and a bar", "leftovers and an apple".
    const standsAlone = before ? link === 'and' && (!after || after.link) : after?.link === 'and';
    const isAServing = standsAlone && (token.amount?.unit || UNNAMED_FOODS.has(term));
    const isNamed =
      !NEGATIONS.has(term) &&
      (isInAName || isAServing || (couldBeFood(token) && (phrase || isStrange)));
    if (!isBare && !isNamed) return;
    if (runs.at(-1)?.includes(before) && (isInAName || !link)) runs.at(-1).push(token);
    else runs.push([token]);
  });
  return runs;
}
