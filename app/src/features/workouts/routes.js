export const workoutRoutes = {};
export const workoutsTab = () => require('react-native').View;
