export const labelRoutes = {};
