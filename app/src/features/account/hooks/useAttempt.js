import { useCallback, useState } from 'react';
import { reportIfFault } from '../../../shared/overlays';

/** `attempt(work)` runs something that needs the server, and keeps its failure to show in place. */
export function useAttempt() {
  const [state, setState] = useState({ working: false, problem: null });
  const attempt = useCallback(async (work) => {
    setState({ working: true, problem: null });
    try {
      await work();
      setState({ working: false, problem: null });
    } catch (problem) {
      reportIfFault(problem);
      setState({ working: false, problem });
    }
  }, []);
  return { ...state, attempt };
}
