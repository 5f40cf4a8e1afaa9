import { EditMealScreen } from './screens/EditMealScreen';
import { FoodLogScreen } from './screens/FoodLogScreen';
import { MealAnswerScreen } from './screens/MealAnswerScreen';
import { MealCameraScreen } from './screens/MealCameraScreen';
import { NewMealScreen } from './screens/NewMealScreen';

export const mealRoutes = {
  MealCamera: () => MealCameraScreen,
  MealAnswer: () => MealAnswerScreen,
  NewMeal: () => NewMealScreen,
  EditMeal: () => EditMealScreen,
  FoodLog: () => FoodLogScreen,
};
