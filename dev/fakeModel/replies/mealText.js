import { readMealText } from '@demilune/core/nutrition';
import { aMealItem as item } from '@demilune/core/testing';

/** The stand-in knows what the table knows, and takes anything else for a 300 kcal dish. */
export function mealTextReply({ messages, mode }) {
  if (mode === 'noFood') return { items: [] };
  const { items, unread } = readMealText(JSON.parse(messages.at(-1).content).text);
  const dishes = unread.map((words) =>
    item(`Homemade ${words} stew`.slice(0, 60), 250, 300, 15, 33, 12, { confidence: 0.7 }),
  );
  return { items: [...items, ...dishes] };
}
