import { readMealOnline } from '@demilune/core/nutrition/online';
import { z } from 'zod';

const inputSchema = z.object({ text: z.string() });

export function analyze(input) {
  const { items, unread } = readMealOnline(inputSchema.parse(input).text);
  return { items, unread };
}
