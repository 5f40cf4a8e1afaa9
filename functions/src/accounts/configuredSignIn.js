export const configuredSignIn = () => ({});
