import { readMealText } from '@demilune/core/nutrition';
import { z } from 'zod';

const inputSchema = z.object({ text: z.string() });

export const analyze = (input) => readMealText(inputSchema.parse(input).text);
