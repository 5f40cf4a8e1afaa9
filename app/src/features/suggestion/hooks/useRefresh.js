import { addDays } from '@demilune/core/dates';
import { RECENT_DAYS, recentHistory, shortlistFor, withoutPicks } from '@demilune/core/suggestion';
import { t } from 'i18next';
import { useEffect } from 'react';
import { askAi, closeAiRequest, useAiProvider, useAiRequests } from '@/features/ai';
import { isOnline } from '@/services/network';
import { reportUnexpected, showProblem, showToast } from '@/shared/overlays';
import { log, todayInput, useToday } from '@/storage';
import { keptSuggestion, picksOn, showNext } from '../keptSuggestion';

async function newQuestion() {
  const { date } = useToday.getState();
  const days = { from: addDays(date, -RECENT_DAYS), to: date };
  const [meals, workoutLogs] = await Promise.all([
    log.read('meals', days),
    log.read('workoutLogs', days),
  ]);
  return {
    functionName: 'suggestion',
    purpose: 'suggestion',
    subject: 'suggestion',
    input: {
      shortlist: withoutPicks(shortlistFor(todayInput()), picksOn(date, keptSuggestion.get())),
      recent: recentHistory(date, { meals, workoutLogs }),
    },
  };
}

/** Only `refresh` asks the AI, so no use is ever spent unasked. Its choice shows whenever it comes. */
export function useRefresh() {
  const hasNoModel = useAiProvider() === null;
  const request = useAiRequests('suggestion').at(-1);
  const { id, answer } = request ?? {};

  useEffect(() => {
    if (answer) showNext(answer.choice).then(() => closeAiRequest({ id }), reportUnexpected);
  }, [id, answer]);

  async function refresh() {
    if (hasNoModel || !isOnline()) {
      await showNext();
      if (!hasNoModel) showToast(t('suggestion:offline'));
      return;
    }
    const { problem, sentAt } = await askAi(
      request?.status === 'late' ? request : await newQuestion(),
    );
    if (!problem) return;
    if (sentAt) return showProblem(problem);
    await showNext();
    showToast(t('suggestion:modelFailed'));
  }

  return { refresh, refreshing: request?.status === 'waiting' };
}
