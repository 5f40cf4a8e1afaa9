export const fastingRoutes = {};
export const fastingTab = () => require('react-native').View;
