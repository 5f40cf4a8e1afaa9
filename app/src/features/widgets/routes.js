export const widgetRoutes = {};
