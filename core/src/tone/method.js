import { anyOf, everywhere, plain } from './patterns.js';

const COOK_DOES = anyOf(`
  like, prefer, wish, fancy, want, enjoy, love, have, got, need, use, using, go, wait, work, can, see, hear, smell,
  ready, short of, in a hurry, eat, serve, cook, make, prep, prepare, chop, slice, cut, stir, whisk, beat, mix, add,
  swap, fry, toast, heat, warm, pour, sprinkle, keep, store, freeze, lift, turn, press, shake, finish, start, catch,
  get, reach, notice, find, left with, done, flip, drain, toss, fold, roll, season, taste, assemble, slide, pierce, run`);
const COOK_HAS = anyOf(`
  hand, finger, fingertip, thumb, palm, taste, liking, choice, favourite, (?:\\w+ )?(?:pan|wok|knife), oven, grill,
  hob, blender, bowl, plate, spoon, fork, spatula, fridge, cupboard, lunchbox, ingredient, egg, toast, pasta, rice,
  veg, vegetable, herb, topping, desired, preferred, chosen, skillet, microwave, board, sauce, salad, bread, noodle`);
const AUXILIARY = "(?:'d|'re|'ll|'ve| would| are| will| can| may| might| should| don't| do not)?";
const AS_THE_COOK = everywhere(
  `you${AUXILIARY} (?:also |just )?${COOK_DOES.source}, your ${COOK_HAS.source}`,
);

const OFF_THE_DISH = anyOf(`
  you, your, yourself, he, she, her, nobody, no one, themselves, \\d*k?cal, \\d*kj, calori\\w*, carb, hungry, hunger, appetite, exercis\\w*, workout, gym`);

/**
 * Whether a recipe speaks of her as anything but its cook, or of calories, hunger or exercise.
 * A figure in its words would also show when she has hidden calorie numbers.
 */
export const straysFromCooking = (text) => OFF_THE_DISH.test(plain(text).replace(AS_THE_COOK, ''));
