import { useEffect, useEffectEvent } from 'react';

const handlers = [];

/** In a browser, Escape plays the part of the back button. */
export function useBackButton(onBack, active = true) {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return undefined;
    const listen = ({ key }) => key === 'Escape' && handlers.at(-1) === listen && handle();
    handlers.push(listen);
    document.addEventListener('keyup', listen);
    return () => {
      handlers.splice(handlers.indexOf(listen), 1);
      document.removeEventListener('keyup', listen);
    };
  }, [active]);
}
