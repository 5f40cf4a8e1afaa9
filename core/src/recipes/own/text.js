// Reads a recipe as she types it, or pastes it from a page or a message.
import { TEXT_LIMITS } from '../../input/index.js';
import { readMealText } from '../../nutrition/index.js';
import { isProblem, Problem } from '../../problems/index.js';
import { MAX_MEAL_ITEMS } from '../../records/index.js';

const MAX_LENGTH = 10_000;
const COUNTS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const COUNT = `(\\d+|${COUNTS.join('|')})(?: ?(?:[-–]|to) ?\\d+)?`;
const YIELD = new RegExp(
  `\\(?\\b(?:(?:serves|servings|feeds|makes|yields?|portions):? *(?:1 [a-z]+ \\()?(?:about )?${COUNT}\\b(?! ?(?:g|ml|kg)\\b)(?: [a-z]+)?|(?:for )?${COUNT} (?:servings|portions|people)\\b(?! of))\\)?[.:,]?`,
  'i',
);
const INGREDIENTS_HEADING = /^(?:ingredients|you(?:’|'| wi)ll need)\b:?/i;
const METHOD_HEADING = /^(?:method|instructions|directions|steps|preparation)\b *(?::|$)/i;
const STEP_NUMBER = /^(?:step \d+[.):]?|\d+[.)](?= ))\s*/i;
const BULLET = /^[\s\-–—*•·▢☐□✓#]+/;
const NO_INGREDIENT = /:$|^for the [^\d]+$|^(?:prep|cook|total)\w* ?(?:time\b|:)/i;
const SEASONING =
  /^(?:(?:an?|pinch|of|sea|freshly|ground|black|salt|pepper|and|to|taste|season)\b[\s,&]*)+$/i;
// How a food is cut is no food, and would be shown to her as not understood.
const PREPARATION =
  /(?:,|\()\s*(?:(?:very|finely|roughly|thinly|freshly|lightly|and|then)\s+)*(?:chopped|diced|sliced|minced|crushed|grated|peeled|halved|rinsed|drained|beaten|softened|melted|trimmed|deseeded|cut|torn|divided|optional|to serve|to taste|plus extra|for \w+ing)\b(?:[^,\d()]|\d(?=[\d./ -]*(?:[cm]m|inch)))*\)?(?=,|$)/gi;
// The same amount again ("200g/7oz"), or a substitute ("(or 2 tbsp honey)"), would count twice.
const ALTERNATIVE =
  /(?<=\d ?(?:k?g|ml)) ?\/ ?[\d.¼½¾ ]+(?:fl )?(?:oz|lb|pints?)\b(?: \d+ ?oz)?|\(or [^)]*\)/gi;

const linesOf = (text) =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.replace(BULLET, '').trim())
    .filter(Boolean);

const isSeasoning = (line) => SEASONING.test(line) && /salt|black/i.test(line);

function checkRoomFor(count) {
  if (count > MAX_MEAL_ITEMS) throw new Problem('tooManyIngredients', { max: MAX_MEAL_ITEMS });
}

/** A method's steps, one a line, without their numbers. */
export const stepsIn = (text) =>
  linesOf(text)
    .map((line) => line.replace(STEP_NUMBER, ''))
    .filter(Boolean);

/** One line's `{ items, unread }`. A recipe weighs its rice dry and its meat raw. */
export function readIngredient(line, ownFoods) {
  try {
    return readMealText(
      line.replace(STEP_NUMBER, '').replace(ALTERNATIVE, '').replace(PREPARATION, ''),
      {
        ownFoods,
        uncooked: true,
      },
    );
  } catch (error) {
    if (!isProblem(error)) throw error;
    return { items: [], unread: [line.slice(0, TEXT_LIMITS.name)] };
  }
}

/**
 * Gives `{ items, unread, steps }`, with the `title` and `servings` if the text has them. A first
 * line is the title only when the list is plainly headed further down.
 */
export function readRecipeText(text, { ownFoods, itemsSoFar = 0 } = {}) {
  if (text.length > MAX_LENGTH) throw new Problem('textTooLong', { max: MAX_LENGTH });
  const lines = linesOf(text);
  const methodAt = lines.findIndex((line) => METHOD_HEADING.test(line));
  const top = methodAt < 0 ? lines : lines.slice(0, methodAt);
  const method = lines.slice(top.length).join('\n').replace(new RegExp(METHOD_HEADING, 'im'), '');

  const [, ...counts] = top.join('\n').match(YIELD) ?? [];
  const count = counts.find(Boolean)?.toLowerCase();
  const headingAt = top.findIndex((line) => INGREDIENTS_HEADING.test(line));
  const bare = top.map((line) => line.replace(YIELD, '').replace(INGREDIENTS_HEADING, '').trim());
  const isTitled =
    headingAt > 0 ||
    (top.length > 2 && YIELD.test(top.slice(0, 2).join('\n')) && /^\D+$/.test(bare[0]));

  const listed = bare
    .slice(Math.max(headingAt, Number(isTitled)))
    .filter((line) => line && !NO_INGREDIENT.test(line) && !isSeasoning(line));
  checkRoomFor(listed.length);
  const read = listed.map((line) => readIngredient(line, ownFoods));
  const items = read.flatMap((line) => line.items);
  checkRoomFor(items.length + itemsSoFar);
  return {
    title: isTitled ? bare[0].replace(/[\s,:–-]+$/, '').slice(0, TEXT_LIMITS.name) : undefined,
    servings: count && (COUNTS.indexOf(count) + 1 || Number(count)),
    items,
    unread: read.flatMap(({ unread }) => unread),
    steps: stepsIn(method),
  };
}
