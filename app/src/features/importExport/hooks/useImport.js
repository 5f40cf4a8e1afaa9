import { planImport, questionsOf, readFiles, withAnswer } from '@demilune/core/imports';
import { partOf } from '@demilune/core/steps';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { pickFiles, removePickedFiles } from '@/services/files';
import { doneFeedback } from '@/services/haptics';
import { confirm, showToast } from '@/shared/overlays';
import { syncNow } from '@/storage';
import { importer } from '../importer';
import { readHeld } from '../readHeld';
import { totalOf } from '../wording';
import { useLongTask } from './useLongTask';

/** The next question about what was read, or with none left, the preview. */
async function stepAfter(reading, onProgress) {
  const [question] = questionsOf(reading);
  if (question) return { name: 'question', reading, question };
  // Records left by a failed import must not count as duplicates of this one's.
  await importer.recover();
  const plan = await planImport(reading, { readHeld, now: Date.now(), onProgress });
  return { name: 'preview', plan };
}

/** The steps of an import: start, any number of questions, preview and done. */
export function useImport() {
  const { task, problem, run } = useLongTask();
  const [steps, setSteps] = useState([]);
  const step = steps.at(-1) ?? { name: 'start' };
  useEffect(() => removePickedFiles, []);

  async function pick() {
    const files = await pickFiles();
    if (files.length === 0) return;
    await run('reading', async (onProgress) => {
      const reading = await readFiles(files, {
        now: Date.now(),
        onProgress: partOf(onProgress, 0, 0.4),
      });
      setSteps([await stepAfter(reading, partOf(onProgress, 0.4, 1))]);
    });
  }

  const answer = (value) =>
    run('reading', async (onProgress) => {
      const reading = withAnswer(step.reading, step.question, value);
      setSteps([...steps, await stepAfter(reading, onProgress)]);
    });

  const store = () =>
    run('storing', async (onProgress) => {
      // A plan serves once: after a stop or a failure, her log may no longer be as it was.
      setSteps([]);
      const outcome = await importer.store(step.plan, onProgress);
      setSteps([{ name: 'done', summary: step.plan.summary, ...outcome }]);
      doneFeedback();
      syncNow();
    });

  async function undo(summary) {
    const isSure = await confirm({
      title: t('importExport:undo.title'),
      body: t('importExport:undo.body', { count: totalOf(summary.added) }),
      confirmLabel: t('importExport:undo.confirm'),
    });
    if (!isSure) return;
    async function remove(onProgress) {
      await importer.undo(summary, onProgress);
      setSteps([]);
      showToast(t('importExport:undo.done'));
    }
    await run('undoing', remove, { canStop: false });
  }

  const back = () => setSteps(steps.slice(0, -1));
  return { step, task, problem, pick, answer, store, undo, back };
}
