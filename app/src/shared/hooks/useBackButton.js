import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button while `active`. The latest taker is the one that hears it. */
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
