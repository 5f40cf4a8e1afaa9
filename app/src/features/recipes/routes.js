import { FridgeDraftScreen } from './screens/FridgeDraftScreen';
import { RecipeScreen } from './screens/RecipeScreen';

export const recipeRoutes = {
  Recipe: () => RecipeScreen,
  FridgeDraft: () => FridgeDraftScreen,
};
