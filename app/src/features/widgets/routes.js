export const widgetRoutes = {
  WidgetGuide: () => require('./screens/WidgetGuideScreen').WidgetGuideScreen,
};
