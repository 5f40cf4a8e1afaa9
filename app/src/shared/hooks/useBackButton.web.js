import { useEffect, useEffectEvent } from 'react';

const takers = [];

/** In a browser, Escape plays the part of the back button. */
export function useBackButton(onBack, active = true) {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return undefined;
    const listen = ({ key }) => key === 'Escape' && takers.at(-1) === listen && handle();
    takers.push(listen);
    document.addEventListener('keyup', listen);
    return () => {
      takers.splice(takers.indexOf(listen), 1);
      document.removeEventListener('keyup', listen);
    };
  }, [active]);
}
