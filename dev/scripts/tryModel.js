import { join } from 'node:path';
import { configuredModel } from '@demilune/functions/src/ai/configuredModel.js';
import { analyze } from '../analyze/meal-photo.js';

const SAMPLE = join(import.meta.dirname, '../samples/meal-salmon.jpg');
const ON_THE_PLATE = /salmon|fish|rice|broccoli/i;

/** Shows the model a sample plate, and says in a line whether it works, or why not. */
export async function tryModel(settings) {
  try {
    const model = configuredModel(settings);
    if (!model.isSet)
      return 'No model is set: meal results come from a stand-in that does not look at the photo.';
    const { items } = await analyze({ file: SAMPLE }, model);
    const seen = items.map(({ name }) => name).join(', ');
    // A server may drop the image without a word, and leave its model to make a meal up.
    if (!ON_THE_PLATE.test(seen))
      throw new Error(`It saw "${seen}" in a plate of salmon and rice, so it may not see images.`);
    return `The model works. In a sample photo, ${settings.AI_MODEL} saw: ${seen}.`;
  } catch ({ message }) {
    return `The model does not work. ${message}`;
  }
}
