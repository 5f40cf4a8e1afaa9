export const fastingTab = () => require('./screens/FastingScreen').FastingScreen;

export const fastingRoutes = {
  FastingHistory: () => require('./screens/FastingHistoryScreen').FastingHistoryScreen,
};
