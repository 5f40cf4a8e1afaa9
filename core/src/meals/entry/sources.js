// Where an item's figures came from.
import { TEXT_LIMITS } from '../../input/index.js';
import { foodById, soleName } from '../../nutrition/index.js';

const MAX_WORDS_IN_A_NAME = 5;
const HAS_AN_AMOUNT = /\d|\b(?:an?|half|some|one|two|three|four|five|six|few|couple|of|for|had)\b/i;

/** The name of the table's food that an item was counted as, unless its own name says as much. */
export function countedAs({ foodId, name, doubts = [] }) {
  const food = foodById(foodId);
  const [own, table] = [name, food?.name].map((each) => each?.toLowerCase());
  const isClear = own === table || (own.includes(table) && !doubts.includes('food'));
  return food && !isClear ? food.name : undefined;
}

/** Whether its figures were worked out from a typical recipe, and not measured. */
export const isEstimate = ({ foodId = '' }) => foodId.startsWith('r_');

/**
 * For each item of the AI's answer to `text`, the fields of a food of her own, or undefined if the
 * table has that food. A lone food keeps her name for it, so that typing it again finds it.
 */
export function foodsToKeep(text, items) {
  const isAName =
    items.length === 1 &&
    text.split(/\s+/).length <= MAX_WORDS_IN_A_NAME &&
    text.length <= TEXT_LIMITS.name &&
    !HAS_AN_AMOUNT.test(text);
  return items.map(({ name: given, grams, kcal, proteinG, carbsG, fatG }) => {
    const name = isAName ? text[0].toUpperCase() + text.slice(1) : given;
    return soleName(name) ? undefined : { name, grams, kcal, proteinG, carbsG, fatG };
  });
}
