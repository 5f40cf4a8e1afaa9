export const recipeRoutes = {};
export const recipesTab = () => require('react-native').View;
