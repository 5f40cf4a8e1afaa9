import { FridgeDraftScreen } from './screens/FridgeDraftScreen';
import { RecipeEditorScreen } from './screens/RecipeEditorScreen';
import { RecipeScreen } from './screens/RecipeScreen';

export const recipeRoutes = {
  Recipe: () => RecipeScreen,
  RecipeEditor: () => RecipeEditorScreen,
  FridgeDraft: () => FridgeDraftScreen,
};
