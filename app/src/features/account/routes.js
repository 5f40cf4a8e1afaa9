export const accountRoutes = {};
export const signInRoutes = { SignIn: () => require('react-native').View };
export const restoringRoutes = { Restoring: () => require('react-native').View };
