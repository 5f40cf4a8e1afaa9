import { ProgressScreen } from './screens/ProgressScreen';
import { WeekReviewScreen } from './screens/WeekReviewScreen';

export const progressRoutes = {
  Progress: () => ProgressScreen,
  WeekReview: () => WeekReviewScreen,
};
