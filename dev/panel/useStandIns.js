import { useEffect, useState } from 'react';
import { callStandIns } from '../callStandIns.js';

/** What the stand-ins hold at `path`, and a way to change it. Null while they cannot be reached. */
export function useStandIns(path) {
  const [held, setHeld] = useState(null);
  useEffect(() => {
    callStandIns('GET', path).then(setHeld, () => setHeld(null));
  }, [path]);
  return [held, async (change) => setHeld(await callStandIns('PUT', path, change))];
}
