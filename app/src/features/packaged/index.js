export { ScanFigures } from './components/ScanFigures';
export { packagedCopy } from './copy';
export { packagedRoutes } from './routes';
export { updateFoodVerdict, useScanFood } from './scanFoods';
