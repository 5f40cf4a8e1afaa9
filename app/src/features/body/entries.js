import { dateOf, stampOf } from '@demilune/core/dates';
import { dateField } from '@demilune/core/records';
import { log } from '@/storage';

export const CUP_ML = 250;

export const totalMl = (drinks) => drinks.reduce((sum, { ml }) => sum + ml, 0);

export const addWater = (ml) => log.add('water', { at: stampOf(Date.now()), ml });

/** No date to come, except the one that `record` has: after a flight west, that may be tomorrow. */
export const dateFor = (record) =>
  dateField.refine((date) => date === record?.date || date <= dateOf(Date.now()), 'futureDate');
