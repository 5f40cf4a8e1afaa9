import { isProblem, Problem } from '@demilune/core/problems';
import { useEffect, useRef, useState } from 'react';
import { reportUnexpected } from '@/shared/overlays';

const DRAW_EVERY_MS = 80;

/**
 * `run(name, work)` gives `work` an `onProgress` that lets the screen draw, and that throws once she
 * has pressed Stop or left. It resolves with the result, or with undefined after a stop or a `problem`.
 */
export function useLongTask() {
  const [task, setTask] = useState(null);
  const [problem, setProblem] = useState(null);
  const isStopped = useRef(false);
  const stop = () => {
    isStopped.current = true;
  };
  useEffect(() => stop, []);

  async function run(name, work, { canStop = true } = {}) {
    let drawnAt = 0;
    async function onProgress(progress) {
      if (canStop && isStopped.current) throw new Problem('stopped');
      if (Math.abs(Date.now() - drawnAt) < DRAW_EVERY_MS) return;
      setTask({ name, progress, onStop: canStop && stop });
      await new Promise((resolve) => setTimeout(resolve));
      drawnAt = Date.now();
    }

    isStopped.current = false;
    setProblem(null);
    try {
      await onProgress(0);
      return await work(onProgress);
    } catch (error) {
      reportUnexpected(error);
      if (!isProblem(error, 'stopped')) setProblem(error);
      return undefined;
    } finally {
      setTask(null);
    }
  }

  return { task, problem, run };
}
