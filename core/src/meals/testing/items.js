export const anItem = (name, grams, fields) => ({
  name,
  grams,
  kcal: Math.round(grams * 1.37),
  proteinG: 4.1,
  carbsG: 42.3,
  fatG: 0.5,
  ...fields,
});

export const namesIn = (items) => items.map(({ name }) => name);

export const issuesOf = (form, typed) =>
  form.safeParse(typed).error?.issues.map(({ path, message }) => `${path}: ${message}`);
