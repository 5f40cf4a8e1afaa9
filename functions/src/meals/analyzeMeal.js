import { TEXT_LIMITS } from '@demilune/core/input';
import { idField } from '@demilune/core/records';
import { z } from 'zod';
import { answerWithModel } from '../ai/pipeline.js';
import { AI_RATE, aiInput } from '../ai/request.js';
import { mealPhotoQuestion } from './mealQuestion.js';

export const input = aiInput({
  photoKey: idField,
  note: z.string().trim().max(TEXT_LIMITS.note).nullish(),
});
export const rate = AI_RATE;

export function handle(request, ports) {
  const { photoKey, note } = request.input;
  return answerWithModel(request, ports, { ...mealPhotoQuestion(note), photoKey });
}
