export { settingsCopy } from './copy';
export { legalRoutes, settingsRoutes } from './routes';
export { upgradeTarget } from './upgradeTarget';
