export const recipeRoutes = {
  FridgeDraft: () => require('./screens/FridgeDraftScreen').FridgeDraftScreen,
};
export const recipesTab = () => require('./screens/RecipesScreen').RecipesScreen;
