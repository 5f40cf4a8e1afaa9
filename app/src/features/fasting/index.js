export { offerToEndFast } from './actions';
export { FastingCard } from './components/FastingCard';
export { FastingNotices } from './components/FastingNotices';
export { PlanPicker } from './components/PlanPicker';
export { fastingCopy } from './copy';
export { fastingRoutes } from './routes';
export { FastingScreen } from './screens/FastingScreen';
export { planName } from './wording';
