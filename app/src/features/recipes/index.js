export { recipeCopy } from './copy';
export { recipeRoutes } from './routes';
export { RecipesScreen } from './screens/RecipesScreen';
