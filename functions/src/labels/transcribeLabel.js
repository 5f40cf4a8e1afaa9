import { z } from 'zod';
import { askWithRetry } from '../ai/askWithRetry.js';

const instructions = `You transcribe the ingredient list in a photo of a food label.
"text" is the list alone, in its printed order, with its brackets, percentages and E or INS \
numbers. Leave out claims, "may contain" lines, nutrition panels and addresses. Never add, drop, \
guess or judge an ingredient. If the list is printed only in another language, give it in English.
"complete" is true only if you saw the list from its first word to its last and could read every \
word. If any of it is cut off, hidden, blurred or round a curve, give what you can read and false.
If the photo has no ingredient list, "text" is empty.`;

// There is no field for a verdict, so no words on a label can talk the model into one.
const schema = z.object({ text: z.string().trim(), complete: z.boolean() });

export const transcribeLabel = (model, photo, use) =>
  askWithRetry(model, { name: 'label', schema, instructions, photo }, use);
