// Kept apart from the library, because this loads the nutrition table.
export { ingredientItemsOf, recipeForm, recipeValues } from './form.js';
export { readRecipeText } from './text.js';
