export const workoutsTab = () => require('./screens/WorkoutsScreen').WorkoutsScreen;

export const workoutRoutes = {
  Routine: () => require('./screens/RoutineScreen').RoutineScreen,
  Player: () => require('./screens/PlayerScreen').PlayerScreen,
  CheckIns: () => require('./screens/CheckInsScreen').CheckInsScreen,
};
