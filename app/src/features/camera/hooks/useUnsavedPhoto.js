import { useCallback, useEffect, useRef } from 'react';
import { claimPhoto, releasePhoto } from '@/features/ai';

/** Looks after a photo that no record has yet: it goes when the screen does, unless handed over. */
export function useUnsavedPhoto(initial) {
  const held = useRef(initial);
  const discard = useCallback(() => {
    if (held.current) releasePhoto(held.current);
    held.current = undefined;
  }, []);
  useEffect(() => discard, [discard]);

  function hold(photo) {
    held.current = photo;
  }

  function handOver() {
    if (held.current) claimPhoto(held.current);
    hold(undefined);
  }
  return { hold, discard, handOver };
}
