import { FastingHistoryScreen } from './screens/FastingHistoryScreen';

export const fastingRoutes = {
  FastingHistory: () => FastingHistoryScreen,
};
