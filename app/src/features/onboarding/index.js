export { onboardingCopy } from './copy';
export { onboardingRoutes } from './routes';
