import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { drawWidget } from './android/FastingWidget';
import { WIDGET_NAME } from './faces';

export const homeScreen = {
  show: (snapshot) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (size) => drawWidget(snapshot, size),
    }),

  /** Android wakes the app to draw a widget that was added or resized, and every half hour. */
  drawWhenAsked: (latestSnapshot) =>
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
      renderWidget(drawWidget(await latestSnapshot(), widgetInfo)),
    ),

  /** Offers to add the widget, and resolves false where the launcher cannot. */
  pin: () => requestPinWidget({ widgetName: WIDGET_NAME }),
};
