export const startWidgets = () => {};
