// What stands between a panel that was read and a food that is saved.
import { z } from 'zod';
import { FIGURES, foodValues, ownFoodForm, per100gOf } from '../meals/index.js';
import { figuresAddUp } from './energyCheck.js';

/** The values of the food form that a panel fills in. Doubtful kcal that she cannot see are left out. */
export function valuesOfPanel({ figures, basis, unit, servingGrams, doubts }, { hidesKcal } = {}) {
  const kcal = hidesKcal && doubts.includes('kcal') ? undefined : figures.kcal;
  const {
    name: _,
    barcode: __,
    ...values
  } = foodValues({ ...figures, kcal, per: basis, unit, grams: servingGrams });
  return { ...values, confirmed: false };
}

/** A panel's doubts as those that are `blank`, for her to fill in, and those `toConfirm`. */
export function doubtsOf({ figures, servingGrams, doubts }, { hidesKcal } = {}) {
  const read = { ...figures, servingGrams, basis: true };
  const shown = doubts.filter((doubt) => !(hidesKcal && doubt === 'kcal'));
  return {
    blank: shown.filter((doubt) => read[doubt] === undefined),
    toConfirm: shown.filter((doubt) => read[doubt] !== undefined),
  };
}

/**
 * The food form, for a `panel` that was read or for none. She has to have `confirmed` a figure that
 * was in doubt, and figures that do not add up as she has left them.
 */
export function panelForm(panel, options) {
  if (!panel) return ownFoodForm(options);
  const form = ownFoodForm({
    ...options,
    needsMacros: true,
    opened: valuesOfPanel(panel, options),
  });

  function issueWith(food) {
    const figures = food.per === '100g' ? per100gOf(food) : food;
    const isAsRead = FIGURES.every((each) => figures[each] === panel.figures[each]);
    if (doubtsOf(panel, options).toConfirm.length > 0) return 'unconfirmed';
    return isAsRead || figuresAddUp(figures) ? undefined : 'doesNotAddUp';
  }
  return z
    .any()
    .superRefine((values, context) => {
      const { data: food } = form.safeParse(values);
      const message = food && !values.confirmed && issueWith(food);
      if (message) context.addIssue({ code: 'custom', path: ['confirmed'], message });
    })
    .pipe(form);
}
