export { ProgressLink } from './components/ProgressLink';
export { BigDayPrompt, WeekReviewPrompt } from './components/ProgressPrompts';
export { TrendCard } from './components/TrendCard';
export { progressCopy } from './copy';
export { progressRoutes } from './routes';
