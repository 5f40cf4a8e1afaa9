import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button while `active`. Only the latest handler is called. */
export function useBackButton(onBack, active = true) {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return undefined;
    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => watch.remove();
  }, [active]);
}
