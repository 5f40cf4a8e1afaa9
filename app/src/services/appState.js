import { AppState } from 'react-native';
import { rereadTimeZone } from './timeZone';

/** Calls `listener` with each new state, once `Date` is in the zone that the phone is now in. */
export function onAppStateChange(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    rereadTimeZone();
    return listener(state);
  });
  return () => subscription.remove();
}

export const onForeground = (listener) =>
  onAppStateChange((state) => state === 'active' && listener());
