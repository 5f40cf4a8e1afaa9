import { createContext, use, useLayoutEffect, useMemo, useState } from 'react';

const QueueContext = createContext(null);

/** Of the `QueuedPrompt`s anywhere inside it, shows only the one whose name is first in `order`. */
export function PromptQueue({ order, children }) {
  const [waiting, setWaiting] = useState([]);
  const shown = order.find((name) => waiting.includes(name)) ?? waiting[0];
  const queue = useMemo(() => ({ shown, setWaiting }), [shown]);
  return <QueueContext value={queue}>{children}</QueueContext>;
}

/** Draws its children when it is their turn, which outside a `PromptQueue` is always. */
export function QueuedPrompt({ name, children }) {
  const { shown, setWaiting } = use(QueueContext) ?? { shown: name };
  useLayoutEffect(() => {
    setWaiting?.((names) => [...names, name]);
    return () => setWaiting?.((names) => names.filter((other) => other !== name));
  }, [name, setWaiting]);
  return shown === name ? children : null;
}
