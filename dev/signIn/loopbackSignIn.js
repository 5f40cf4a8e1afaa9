export const loopbackSignIn = () => ({});
