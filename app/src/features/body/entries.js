import { dateOf, stampOf } from '@demilune/core/dates';
import { dateField } from '@demilune/core/records';
import { log } from '../../storage';

export const CUP_ML = 250;

export const totalMl = (drinks) => drinks.reduce((sum, { ml }) => sum + ml, 0);

export const addWater = (ml) => log.add('water', { at: stampOf(Date.now()), ml });

export const pastDate = dateField.refine((date) => date <= dateOf(Date.now()), 'futureDate');
