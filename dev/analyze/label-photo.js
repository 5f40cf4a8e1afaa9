import { judgeLabel } from '@demilune/core/labels';
import { readLabelPhoto } from '@demilune/functions/src/labels/ocr/index.js';
import { z } from 'zod';
import { asUploaded } from './asUploaded.js';

const inputSchema = z.object({ file: z.string().min(1) });

export async function analyze(input) {
  const { text, complete } = await readLabelPhoto(
    await asUploaded(inputSchema.parse(input).file, 'label'),
  );
  return { ...judgeLabel(text, { complete }), text };
}
