export { ACTIVITY_ICONS } from './activityIcons';
export { ActivitySheet } from './components/ActivitySheet';
export { ActivityShortcuts } from './components/ActivityShortcuts';
export { workoutCopy } from './copy';
export { workoutRoutes } from './routes';
export { WorkoutsScreen } from './screens/WorkoutsScreen';
