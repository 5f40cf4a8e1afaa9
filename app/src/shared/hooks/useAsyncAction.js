import { useCallback, useState } from 'react';
import { reportUnexpected } from '../overlays';

/** `run(work)` tracks whether it is `busy`, and keeps its `result` or `problem` to show in place. */
export function useAsyncAction() {
  const [state, setState] = useState({ busy: false });
  const run = useCallback(async (work) => {
    setState({ busy: true });
    try {
      setState({ busy: false, result: await work() });
    } catch (problem) {
      reportUnexpected(problem);
      setState({ busy: false, problem });
    }
  }, []);
  return { ...state, run };
}
