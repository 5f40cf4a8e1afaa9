import { addDays } from '@demilune/core/dates';
import {
  RECENT_DAYS,
  recentHistory,
  shortlistFor,
  shortlistToSend,
} from '@demilune/core/suggestion';
import { t } from 'i18next';
import { useEffect } from 'react';
import { askAi, closeAiRequest, useAiProvider, useAiRequests } from '@/features/ai';
import { isOnline } from '@/services/network';
import { reportUnexpected, showProblem, showToast } from '@/shared/overlays';
import { log, todayInput, useToday } from '@/storage';
import { picksOn, showNext, storedSuggestion } from '../storedSuggestion';

async function newQuestion(habits) {
  const { date } = useToday.getState();
  const days = { from: addDays(date, -RECENT_DAYS), to: date };
  const [meals, workoutLogs] = await Promise.all([
    log.read('meals', days),
    log.read('workoutLogs', days),
  ]);
  const shown = picksOn(date, habits, storedSuggestion.get());
  return {
    functionName: 'suggestion',
    purpose: 'suggestion',
    subject: 'suggestion',
    input: {
      shortlist: shortlistToSend(shortlistFor(todayInput(), habits), shown),
      recent: recentHistory(date, { meals, workoutLogs }),
    },
  };
}

/** Only `refresh` asks the AI, so no use is ever spent unasked. Its choice shows whenever it comes. */
export function useRefresh(habits) {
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
      request?.status === 'late' ? request : await newQuestion(habits),
    );
    if (!problem) return;
    if (sentAt) return showProblem(problem);
    await showNext();
    showToast(t('suggestion:modelFailed'));
  }

  return { refresh, refreshing: request?.status === 'waiting' };
}
