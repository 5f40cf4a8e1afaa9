import { judgeLabel } from '@demilune/core/labels';
import { z } from 'zod';

const inputSchema = z.object({ text: z.string() });

export const analyze = (input) => judgeLabel(inputSchema.parse(input).text);
