import { useCallback, useEffect, useState } from 'react';
import { onReconnect } from '@/services/network';
import { reportUnexpected } from '@/shared/overlays';

/** Runs `load` as a screen opens, on reconnecting and on `retry`. A `problem` stays until it works. */
export function useFetch(load) {
  const [problem, setProblem] = useState(null);
  const retry = useCallback(
    () =>
      load().then(
        () => setProblem(null),
        (error) => {
          reportUnexpected(error);
          setProblem(error);
        },
      ),
    [load],
  );
  useEffect(() => {
    retry();
    return onReconnect(retry);
  }, [retry]);
  return { problem, retry };
}
