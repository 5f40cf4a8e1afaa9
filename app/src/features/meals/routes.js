export const mealRoutes = {
  MealCamera: () => require('./screens/MealCameraScreen').MealCameraScreen,
  NewMeal: () => require('./screens/NewMealScreen').NewMealScreen,
  EditMeal: () => require('./screens/EditMealScreen').EditMealScreen,
  FoodLog: () => require('./screens/FoodLogScreen').FoodLogScreen,
};
