import { ingredientItemsOf, recipeValues } from '@demilune/core/recipes/own';
import { newId } from '@/services/ids';
import { reportUnexpected } from '@/shared/overlays';
import { accountValue } from '@/storage';

// What was in the editor whenever the app was closed on it, the latest first.
const kept = accountValue('recipeDrafts');

const otherThan = (id) => kept.get().filter((unfinished) => unfinished.id !== id);

// The screen has its own copy, so a failure here loses nothing yet, and saving the recipe will tell.
const store = (all) => kept.set(all).catch(reportUnexpected);

export const keepUnfinished = (unfinished) => store([unfinished, ...otherThan(unfinished.id)]);

export const dropUnfinished = (id) => store(otherThan(id));

export const useLatestUnfinished = () => kept.use()[0];

export const ownRecipeIn = ({ recipe }) => (recipe?.origin === 'own' ? recipe : undefined);

function freshStart({ recipe, items = [], ...meal }) {
  const own = ownRecipeIn({ recipe });
  return {
    id: own?.id ?? newId(),
    recipe,
    values: recipeValues(recipe ? { servings: own ? undefined : 1, ...recipe } : meal),
    items: recipe ? ingredientItemsOf(recipe) : items,
    unread: [],
    typed: '',
  };
}

/** What the editor opens with for its `params`. If she left that same recipe unfinished, it `isResumed`. */
export function recipeToWorkOn(params) {
  const left = kept
    .get()
    .find(({ id, recipe }) =>
      params.unfinishedId
        ? id === params.unfinishedId
        : !params.items && recipe?.id === params.recipe?.id,
    );
  return left ? { ...left, isResumed: true } : freshStart(params);
}
