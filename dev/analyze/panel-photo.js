import { readPanelPhoto } from '@demilune/functions/src/panels/ocr/index.js';
import { z } from 'zod';
import { asUploaded } from './asUploaded.js';

const inputSchema = z.object({ file: z.string().min(1) });

export async function analyze(input) {
  const photo = await asUploaded(inputSchema.parse(input).file, 'label');
  // With no deadline, a busy machine gives the same answer. The benchmark times the reader.
  const {
    outlines: _,
    corners: __,
    ...panel
  } = (await readPanelPhoto(photo, { deadline: Infinity })) ?? {};
  return panel;
}
