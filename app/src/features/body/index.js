export { BodyNotices } from './components/BodyNotices';
export { BodyShortcuts } from './components/BodyShortcuts';
export { WaterCard } from './components/WaterCard';
export { bodyCopy } from './copy';
export { bodyRoutes } from './routes';
export { BodyScreen } from './screens/BodyScreen';
export { openPeriodSheet } from './sheets';
