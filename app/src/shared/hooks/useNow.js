import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { onForeground } from '@/services/appState';

const secondOf = (instant) => Math.floor(instant / 1000);

/** The time, redrawing only its caller every `everyMs`, and resting while the screen is hidden. */
export function useNow(everyMs = 1000) {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const tickLater = () => setTimeout(tick, everyMs - (Date.now() % everyMs));
      function tick() {
        clearTimeout(timer);
        setNow(Date.now());
        timer = tickLater();
      }
      // A screen that has only just been drawn is not drawn again.
      setNow((shown) => (secondOf(shown) === secondOf(Date.now()) ? shown : Date.now()));
      let timer = tickLater();
      // A timer may not count the time that the phone was asleep.
      const stopListening = onForeground(tick);
      return () => {
        clearTimeout(timer);
        stopListening();
      };
    }, [everyMs]),
  );
  return now;
}
