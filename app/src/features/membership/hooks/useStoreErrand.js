import { useState } from 'react';
import { reportIfFault } from '../../../shared/overlays';

/** Runs one thing that she asks of the store, and holds its `outcome` or `problem` to show in place. */
export function useStoreErrand() {
  const [state, setState] = useState({});

  async function run(errand) {
    setState({ busy: true });
    try {
      setState({ outcome: await errand() });
    } catch (problem) {
      reportIfFault(problem);
      setState({ problem });
    }
  }

  return { ...state, run };
}
