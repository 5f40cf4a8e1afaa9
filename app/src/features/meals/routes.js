import { EditMealScreen } from './screens/EditMealScreen';
import { FoodLogScreen } from './screens/FoodLogScreen';
import { MealCameraScreen } from './screens/MealCameraScreen';
import { NewMealScreen } from './screens/NewMealScreen';

export const mealRoutes = {
  MealCamera: () => MealCameraScreen,
  NewMeal: () => NewMealScreen,
  EditMeal: () => EditMealScreen,
  FoodLog: () => FoodLogScreen,
};
