export { budgetOffer } from './budgetOffer.js';
export { describeProgress } from './describeProgress.js';
export { DAYS_READ } from './estimateTrend.js';
export { firstDateOfRange, habitHistory } from './habitHistory.js';
export {
  bigDayInWeek,
  datesForReview,
  lastWeeksMonday,
  reviewWeek,
  wasBigDay,
} from './weekReview.js';
export { RANGE_DAYS, scaleBetween, weightChart } from './weightChart.js';
