// Reads a recipe as she types it, or pastes it from a page or a message.
import { TEXT_LIMITS } from '../../input/index.js';
import { foodById, readMealText } from '../../nutrition/index.js';
import { isProblem, Problem } from '../../problems/index.js';
import { MAX_MEAL_ITEMS } from '../../records/index.js';
import { hasAmount, sectionsOf } from './sections.js';

const MAX_LENGTH = 10_000;
const SEASONING =
  /^(?:(?:an?|pinch|of|sea|freshly|ground|black|salt|pepper|and|to|taste|season)\b[\s,&]*)+$/i;
// How a food is cut is no food, and would be shown to her as not understood.
const PREPARATION =
  /(?:,|\()\s*(?:(?:very|finely|roughly|thinly|freshly|lightly|and|then)\s+)*(?:chopped|diced|sliced|minced|crushed|grated|peeled|halved|rinsed|drained|beaten|softened|melted|trimmed|deseeded|cut|torn|divided|optional|to serve|to taste|plus extra|for \w+ing)\b(?:[^,\d()]|\d(?=[\d./ -]*(?:[cm]m|inch)))*\)?(?=,|$)/gi;
// The same amount again ("200g/7oz"), or a substitute ("(or 2 tbsp honey)"), would count twice.
const ALTERNATIVE =
  /(?<=\d ?(?:k?g|ml)) ?\/ ?[\d.¼½¾ ]+(?:fl )?(?:oz|lb|pints?)\b(?: \d+ ?oz)?|\(or [^)]*\)/gi;
const DISH_GROUPS = ['dish', 'soup', 'sandwich', 'sweet', 'shake'];
const OFTEN_UNMEASURED_GROUPS = ['fat', 'spice', 'vegetable', 'fruit'];

const isSeasoning = (line) => SEASONING.test(line) && /salt|black/i.test(line);

function checkRoomFor(count) {
  if (count > MAX_MEAL_ITEMS) throw new Problem('tooManyIngredients', { max: MAX_MEAL_ITEMS });
}

/** One line's `{ items, unread }`. A recipe weighs its rice dry and its meat raw. */
export function readIngredient(line, ownFoods) {
  const food = line.replace(ALTERNATIVE, '').replace(PREPARATION, '');
  try {
    return readMealText(food, { ownFoods, uncooked: true });
  } catch (error) {
    if (!isProblem(error)) throw error;
    return { items: [], unread: [line.slice(0, TEXT_LIMITS.name)] };
  }
}

/** Whether a list's first line is the name of the dish, which would otherwise count as a serving of it. */
function startsWithName([first, ...others]) {
  if (others.length < 2 || hasAmount(first) || !others.some(hasAmount)) return false;
  const groups = readIngredient(first).items.map(({ foodId }) => foodById(foodId)?.group);
  if (groups.some((group) => DISH_GROUPS.includes(group))) return true;
  const isIngredient = groups.length === 1 && OFTEN_UNMEASURED_GROUPS.includes(groups[0]);
  return /^[\p{Lu}\d]/u.test(first) && hasAmount(others[0]) && !isIngredient;
}

/**
 * Gives `{ items, unread, steps }`, with the `title` and `servings` if the text has them. If the
 * recipe `isNamed` already, a line that only looks like a title is shown as unread, and not lost.
 */
export function readRecipeText(text, { ownFoods, itemsSoFar = 0, isNamed } = {}) {
  if (text.length > MAX_LENGTH) throw new Problem('textTooLong', { max: MAX_LENGTH });
  const { title, servings, ingredients, isHeaded, steps } = sectionsOf(text);
  const lines = ingredients.filter((line) => !isSeasoning(line));
  const likelyTitle =
    !title &&
    !isHeaded &&
    itemsSoFar === 0 &&
    startsWithName(lines) &&
    lines[0].slice(0, TEXT_LIMITS.name);
  const listed = lines.slice(likelyTitle ? 1 : 0);
  checkRoomFor(listed.length);
  const read = listed.map((line) => readIngredient(line, ownFoods));
  const items = read.flatMap((line) => line.items);
  checkRoomFor(items.length + itemsSoFar);
  return {
    title: likelyTitle || title?.slice(0, TEXT_LIMITS.name),
    servings,
    items,
    unread: [
      ...(isNamed && likelyTitle ? [likelyTitle] : []),
      ...read.flatMap(({ unread }) => unread),
    ],
    steps,
  };
}
