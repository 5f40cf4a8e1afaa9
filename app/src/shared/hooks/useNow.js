import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const secondOf = (instant) => Math.floor(instant / 1000);

/** The time, redrawing only its caller every `everyMs`, and resting while the screen is hidden. */
export function useNow(everyMs = 1000) {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const tickLater = () => setTimeout(tick, everyMs - (Date.now() % everyMs));
      function tick() {
        setNow(Date.now());
        timer = tickLater();
      }
      // A screen that has only just been drawn is not drawn again.
      setNow((shown) => (secondOf(shown) === secondOf(Date.now()) ? shown : Date.now()));
      let timer = tickLater();
      return () => clearTimeout(timer);
    }, [everyMs]),
  );
  return now;
}
