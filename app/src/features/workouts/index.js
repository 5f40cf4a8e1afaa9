export { ActivityShortcuts } from './components/ActivityShortcuts';
export { workoutCopy } from './copy';
export { workoutRoutes } from './routes';
export { WorkoutsScreen } from './screens/WorkoutsScreen';
