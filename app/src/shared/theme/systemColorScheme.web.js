// A page has no say in how the browser draws its own dialogs.
export const setSystemColorScheme = () => {};
