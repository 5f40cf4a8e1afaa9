import { deviceValue } from '../../storage';
import { repeatInBackground } from './background';
import { snapshotOf } from './faces';
import { followFasting, refreshFollowers } from './following';
import { homeScreen } from './homeScreen';

export { followFasting, refreshFollowers };

const stored = deviceValue('widgetSnapshot');

async function publish(input) {
  const snapshot = input && snapshotOf(input);
  const isNew = JSON.stringify(snapshot) !== JSON.stringify(stored.get());
  await Promise.all([isNew && stored.set(snapshot), homeScreen.show(snapshot)]);
}

/** Keeps the widgets true from now on. It needs no screen, so it works in a background task too. */
export function startWidgets() {
  followFasting(publish);
  repeatInBackground(refreshFollowers);
  homeScreen.drawWhenAsked?.(() => refreshFollowers().then(stored.get));
}
