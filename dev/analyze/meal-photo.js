import { askWithRetry } from '@demilune/functions/src/ai/askWithRetry.js';
import { configuredModel } from '@demilune/functions/src/ai/configuredModel.js';
import { mealPhotoQuestion } from '@demilune/functions/src/meals/mealQuestion.js';
import { z } from 'zod';
import { asUploaded } from './asUploaded.js';

const inputSchema = z.object({ file: z.string().min(1), note: z.string().optional() });

/** Asks about a photo as `analyzeMeal` does. A failure's message says what to do about it. */
export async function analyze(input, model = configuredModel(process.env)) {
  const { file, note } = inputSchema.parse(input);
  if (!model.isSet) throw new Error('No model is set. Name one with AI_BASE_URL and AI_MODEL.');
  const photo = await asUploaded(file, 'meal');
  try {
    return await askWithRetry(model, { ...mealPhotoQuestion(note), photo }, { log() {} });
  } catch (error) {
    throw new Error(error.cause?.advice ?? error.message);
  }
}
