import { useCallback, useEffect } from 'react';
import { onReconnect } from '../../../services/network';
import { useAttempt } from './useAttempt';

/** Runs `load` as a screen opens, whenever the phone reconnects, and on `retry`. */
export function useFetch(load) {
  const { attempt, problem } = useAttempt();
  const retry = useCallback(() => attempt(load), [attempt, load]);
  useEffect(() => {
    retry();
    return onReconnect(retry);
  }, [retry]);
  return { problem, retry };
}
