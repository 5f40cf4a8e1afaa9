import { judgeLabel } from '@demilune/core/labels';
import { readLabelPhoto } from '@demilune/functions/src/labels/ocr/index.js';
import sharp from 'sharp';
import { z } from 'zod';

const inputSchema = z.object({ file: z.string().min(1) });

const asUploaded = (file) =>
  sharp(file)
    .autoOrient()
    .resize(2000, 2000, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80 })
    .toBuffer();

export async function analyze(input) {
  const { text, complete } = await readLabelPhoto(await asUploaded(inputSchema.parse(input).file));
  return { ...judgeLabel(text, { complete }), text };
}
