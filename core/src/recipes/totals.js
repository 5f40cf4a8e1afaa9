const sum = (items, field) => items.reduce((total, item) => total + item[field], 0);

/** The kcal and macros of some items together, `times` over. */
export function totalsOf(items, times = 1) {
  const grams = (field) => Math.round(sum(items, field) * times * 10) / 10;
  return {
    kcal: Math.round(sum(items, 'kcal') * times),
    proteinG: grams('proteinG'),
    carbsG: grams('carbsG'),
    fatG: grams('fatG'),
  };
}

export const weightOf = (ingredients) => sum(ingredients, 'grams');
