import { useCallback, useEffect, useRef } from 'react';
import { reportUnexpected } from '@/shared/overlays';
import { discardPhoto } from '@/storage';

/** Looks after a photo that no record has yet: it goes when the screen does, unless handed over. */
export function useUnsavedPhoto(initial) {
  const held = useRef(initial);
  const discard = useCallback(() => {
    if (held.current) discardPhoto(held.current).catch(reportUnexpected);
    held.current = undefined;
  }, []);
  useEffect(() => discard, [discard]);

  function hold(photo) {
    held.current = photo;
  }
  return { hold, discard, handOver: () => hold(undefined) };
}
