export { labelCopy } from './copy';
export { labelRoutes } from './routes';
