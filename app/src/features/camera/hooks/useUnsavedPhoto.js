import { useCallback, useEffect, useRef } from 'react';
import { markPhotoOwned, releasePhoto } from '@/features/ai';

/** Holds a photo that no record has yet, and discards it on unmount unless it was handed over. */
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
    if (held.current) markPhotoOwned(held.current);
    hold(undefined);
  }
  return { hold, discard, handOver };
}
