export const settingsRoutes = {};
export const legalRoutes = {};
