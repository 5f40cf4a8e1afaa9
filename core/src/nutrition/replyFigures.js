// What must hold of any food's figures, whatever it is called.
import { RANGES } from '../input/index.js';
import { energyOf } from '../meals/index.js';

export const FIGURES = ['kcal', 'proteinG', 'carbsG', 'fatG'];
export const MAX_KCAL_PER_GRAM = { food: 9.02, spirit: 3.5 };

export const isFigure = (value) => Number.isFinite(value) && value >= 0;

/** An item's four figures, with 0 for any that is missing or negative. */
export const figuresOf = (item) =>
  Object.fromEntries(FIGURES.map((key) => [key, isFigure(item[key]) ? item[key] : 0]));

export const isNear = (value, target, share, slack) =>
  Math.abs(value - target) <= share * target + slack;

/** How far apart two energies are, as the logarithm of their ratio. A few kcal count for little. */
export const gap = (value, target) => Math.abs(Math.log((value + 5) / (target + 5)));

export const macrosFit = ({ proteinG, carbsG, fatG }, grams) =>
  proteinG + carbsG + fatG <= Math.min(1.05 * grams + 1, RANGES.grams.max);

export const kcalFit = (kcal, grams) => kcal <= MAX_KCAL_PER_GRAM.food * grams + 5;

export const fitIn = (figures, grams) => macrosFit(figures, grams) && kcalFit(figures.kcal, grams);

export const agrees = (kcal, figures) => isNear(kcal, energyOf(figures), 0.25, 9);
