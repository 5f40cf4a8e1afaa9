import { useDeferredValue } from 'react';

/** Mounts its children just after the rest of the screen has been drawn. */
export const Deferred = ({ children }) => useDeferredValue(true, false) && children;
