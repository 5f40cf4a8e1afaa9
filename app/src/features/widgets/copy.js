export const widgetCopy = {};
