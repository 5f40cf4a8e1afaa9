import { z } from 'zod';
import { askWithRetry } from '../ai/askWithRetry.js';

const MAX_COLUMNS = 6;
const MAX_ROWS = 16;

const instructions = `You transcribe the nutrition panel in a photo of a food label.
"headings" has the heading of each column of figures, left to right, such as "Per 100 g" or "Per \
30 g serving with milk". Running text, or a panel with one set of figures, is one column: give the \
words that say what amount it is for. Leave out columns of percentages.
"rows" has only energy, fat, saturates, carbohydrate, sugars, polyols, fibre, protein and alcohol, \
where printed. "name" is the row's name in English, with any unit printed beside it. "cells" has \
one entry for each heading, exactly as printed, such as "1604 kJ / 378 kcal", "<0.5 g" or "Trace". \
A cell that is blank, hidden or unclear is an empty string. A nutrient that a note calls negligible \
is a row of "Trace". Never calculate, convert or guess.
"serving" is the serving size as printed, with its weight, or empty.
If the photo has no nutrition panel, "headings" and "rows" are empty.`;

const words = z.string().max(120);
const schema = z.object({
  serving: words,
  headings: z.array(words).max(MAX_COLUMNS),
  rows: z.array(z.object({ name: words, cells: z.array(words).max(MAX_COLUMNS) })).max(MAX_ROWS),
});

export const transcribePanel = (model, photo, call) =>
  askWithRetry(model, { name: 'panel', schema, instructions, photo }, call);
