export const recipeRoutes = {
  Recipe: () => require('./screens/RecipeScreen').RecipeScreen,
  FridgeDraft: () => require('./screens/FridgeDraftScreen').FridgeDraftScreen,
};
export const recipesTab = () => require('./screens/RecipesScreen').RecipesScreen;
