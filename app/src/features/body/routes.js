export const bodyRoutes = {};
export const bodyTab = () => require('react-native').View;
