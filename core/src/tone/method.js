import { anyOf, anyOfGlobal, normaliseText } from './patterns.js';

const COOKING_VERBS = anyOf(`
  like, prefer, wish, fancy, want, enjoy, love, have, got, need, use, using, go, wait, work, can, see, hear, smell,
  ready, short of, in a hurry, eat, serve, cook, make, prep, prepare, chop, slice, cut, stir, whisk, beat, mix, add,
  swap, fry, toast, heat, warm, pour, sprinkle, keep, store, freeze, lift, turn, press, shake, finish, start, catch,
  get, reach, notice, find, left with, done, flip, drain, toss, fold, roll, season, taste, assemble, slide, pierce, run`);
const KITCHEN_NOUNS = anyOf(`
  hand, finger, fingertip, thumb, palm, taste, liking, choice, favourite, (?:\\w+ )?(?:pan|wok|knife), oven, grill,
  hob, blender, bowl, plate, spoon, fork, spatula, fridge, cupboard, lunchbox, ingredient, egg, toast, pasta, rice,
  veg, vegetable, herb, topping, desired, preferred, chosen, skillet, microwave, board, sauce, salad, bread, noodle`);
const AUXILIARY = "(?:'d|'re|'ll|'ve| would| are| will| can| may| might| should| don't| do not)?";
const ADDRESSES_THE_COOK = anyOfGlobal(
  `you${AUXILIARY} (?:also |just )?${COOKING_VERBS.source}, your ${KITCHEN_NOUNS.source}`,
);

const OFF_TOPIC = anyOf(`
  you, your, yourself, he, she, her, nobody, no one, themselves, \\d*k?cal, \\d*kj, calori\\w*, carb, hungry, hunger, appetite, exercis\\w*, workout, gym`);

/**
 * Whether a recipe speaks of her as anything but its cook, or of calories, hunger or exercise.
 * A figure in its words would also show when she has hidden calorie numbers.
 */
export const isOffTopic = (text) =>
  OFF_TOPIC.test(normaliseText(text).replace(ADDRESSES_THE_COOK, ''));
