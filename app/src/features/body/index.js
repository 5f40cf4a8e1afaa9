export { BodyShortcuts } from './components/BodyShortcuts';
export { MaintenancePrompt } from './components/MaintenanceOffer';
export { PeriodPrompt } from './components/PeriodPrompt';
export { WaterCard } from './components/WaterCard';
export { bodyCopy } from './copy';
export { bodyRoutes } from './routes';
export { BodyScreen } from './screens/BodyScreen';
export { openPeriodSheet } from './sheets';
