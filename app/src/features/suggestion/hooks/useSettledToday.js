import { useEffect, useState } from 'react';
import { useToday } from '@/storage';

// As long as a sheet takes to slide away.
const SETTLE_MS = 250;

/** `useToday` a moment late, so that her new total or her fast is drawn before any advice on it. */
export function useSettledToday() {
  const [today, setToday] = useState(useToday.getState);
  useEffect(() => {
    let timer;
    function followSoon(latest) {
      clearTimeout(timer);
      timer = setTimeout(() => setToday(latest), SETTLE_MS);
    }
    // It may have changed between the first drawing and now.
    followSoon(useToday.getState());
    const stop = useToday.subscribe(followSoon);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, []);
  return today;
}
