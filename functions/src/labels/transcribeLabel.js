import { fitted, GAP, locateList, UNSURE } from '@demilune/core/labels';
import { z } from 'zod';
import { askWithRetry } from '../ai/askWithRetry.js';

const instructions = `You transcribe the ingredient list in a photo of a food label.
"text" is the list as it is printed, from its heading on, with its brackets, percentages and E or \
INS numbers. Copy its punctuation, and add no full stop that you cannot see. If other print follows \
straight after it, such as an allergen line or storage advice, add the first few words of that on \
a new line. Never add, drop, guess or judge an ingredient. If the list is printed only in another \
language, give it in English.
Write ${GAP} wherever print is cut off, hidden, blurred or round a curve, at the start and the end \
too, and keep the line break beside it. Write ${UNSURE} straight after a word or number that you \
could barely read.
"complete" is true only if you saw the list from its first word to its last and could read every \
word. If the photo has no ingredient list, "text" is empty.`;

// There is no field for a verdict, so no words on a label can talk the model into one.
const schema = z.object({ text: z.string().trim(), complete: z.boolean() });

/** A model's claim to have seen everything is no evidence, so its text must show the end too. */
function withDoubtsMarked({ text, complete }) {
  const list = locateList(fitted(text));
  const hasSection = list?.hasSection && !list.mayGoOn;
  const own = hasSection ? text.slice(0, list.end) : text;
  const isClosed = (hasSection && !list.breaksOff) || /^$|[.。…]$/.test(own);
  const marked = isClosed ? own : `${own} ${GAP}`;
  const showsItsDoubts = [GAP, '...', UNSURE].some((mark) => marked.includes(mark));
  return { text: fitted(marked), complete: complete || showsItsDoubts };
}

export const transcribeLabel = async (model, photo, call) =>
  withDoubtsMarked(await askWithRetry(model, { name: 'label', schema, instructions, photo }, call));
