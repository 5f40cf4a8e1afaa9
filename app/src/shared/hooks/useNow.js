import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** The time, redrawing only its caller every `everyMs`, and resting while the screen is hidden. */
export function useNow(everyMs = 1000) {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      let timer;
      const tick = () => {
        setNow(Date.now());
        timer = setTimeout(tick, everyMs - (Date.now() % everyMs));
      };
      tick();
      return () => clearTimeout(timer);
    }, [everyMs]),
  );
  return now;
}
