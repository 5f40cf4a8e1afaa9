import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { WIDGET_NAME } from './faces';

const draw = (snapshot, size) => require('./android/FastingWidget').drawWidget(snapshot, size);

export const homeScreen = {
  show: (snapshot) =>
    requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: (size) => draw(snapshot, size) }),

  /** Android wakes the app to draw a widget that was added or resized, and every half hour. */
  drawWhenAsked: (latestSnapshot) =>
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
      renderWidget(draw(await latestSnapshot(), widgetInfo)),
    ),

  /** Offers to add the widget, and resolves false where the launcher cannot. */
  pin: () => requestPinWidget({ widgetName: WIDGET_NAME }),
};
