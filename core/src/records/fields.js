import { z } from 'zod';
import { TEXT_LIMITS } from '../input/index.js';

export const idField = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);
export const dateField = z.iso.date();
export const stampField = z.iso.datetime({ offset: true }).max(40);
export const nameField = z.string().trim().min(1).max(TEXT_LIMITS.name);

// 3,000 g of pure fat is the most that one item can hold.
export const nutrientFields = {
  kcal: z.number().min(0).max(27_100),
  proteinG: z.number().min(0).max(3000),
  carbsG: z.number().min(0).max(3000),
  fatG: z.number().min(0).max(3000),
};
