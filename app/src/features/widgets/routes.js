import { WidgetGuideScreen } from './screens/WidgetGuideScreen';

export const widgetRoutes = {
  WidgetGuide: () => WidgetGuideScreen,
};
