import { deviceValue } from '@/storage';
import { snapshotOf } from './faces';
import { homeScreen } from './homeScreen';

const stored = deviceValue('widgetSnapshot');

/** `input` is that of `describeDay`, or null when nobody is signed in. */
export async function updateWidgets(input) {
  const snapshot = input && snapshotOf(input);
  const isNew = JSON.stringify(snapshot) !== JSON.stringify(stored.get());
  await Promise.all([isNew && stored.set(snapshot), homeScreen.show(snapshot)]);
}

/** Runs `refresh` first whenever the system asks the app to draw a widget. */
export const handleWidgetRequests = (refresh) =>
  homeScreen.drawWhenAsked?.(() => refresh().then(stored.get));
