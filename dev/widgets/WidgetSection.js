export const WidgetSection = () => null;
