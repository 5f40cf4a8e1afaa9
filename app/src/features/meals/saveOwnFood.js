import { saveEdit } from '@/shared/overlays';
import { log } from '@/storage';

/** Stores her edit of the food that was `opened`, or else a new food with this `id`. Its barcode leaves any other. */
export async function saveOwnFood(fields, { id, opened }) {
  const food = await (opened
    ? saveEdit('ownFoods', opened, fields)
    : log.add('ownFoods', { id, ...fields }));
  for (const other of food.barcode ? await log.read('ownFoods') : []) {
    if (other.barcode === food.barcode && other.id !== food.id)
      await log.update('ownFoods', other, { barcode: undefined });
  }
  return food;
}
