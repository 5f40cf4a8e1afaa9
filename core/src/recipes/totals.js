export { totalsOf } from '../meals/items.js';

export const weightOf = (ingredients) => ingredients.reduce((sum, { grams }) => sum + grams, 0);
