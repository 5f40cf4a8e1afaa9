export { widgetCopy } from './copy';
export { facesFrom, FASTING_URL } from './faces';
export { widgetRoutes } from './routes';
export { handleWidgetRequests, updateWidgets } from './updateWidgets';
