import { MINUTE } from '@demilune/core/dates';
import { isProblem } from '@demilune/core/problems';
import { planSuggestion, wordPicks } from '@demilune/core/suggestion';
import { t } from 'i18next';
import { useState } from 'react';
import { askToUseAi, callAi } from '@/features/membership';
import { isOnline } from '@/services/network';
import { useNow } from '@/shared/hooks/useNow';
import { showToast } from '@/shared/overlays';
import { accountValue, todayInput, useToday } from '@/storage';
import { useSettledToday } from './useSettledToday';

/** `{ date, refreshes }`, and with the AI's tips the picks that they were `writtenFor`. */
const stored = accountValue('suggestion');

const refreshesOn = (date, kept) => (kept?.date === date ? kept.refreshes : 0);
const askFirst = () => askToUseAi({ purpose: 'suggestion' });

function nextTurn() {
  const { date } = useToday.getState();
  return { date, refreshes: refreshesOn(date, stored.get()) + 1 };
}

async function fetchTips() {
  const turn = nextTurn();
  const picks = planSuggestion(todayInput(), turn.refreshes);
  // The turn names the request, so that trying again after a lost answer costs no second use.
  const request = { picks, requestId: `${turn.date}-${turn.refreshes}` };
  const { source, mealTip, exerciseTip, generatedAt } = await callAi('suggestion', request);
  const tips = { mealTip, exerciseTip, generatedAt, writtenFor: JSON.stringify(picks) };
  await stored.set({ ...turn, ...(source === 'model' && tips) });
  if (source !== 'model') showToast(t('suggestion:modelFailed'));
}

/** Only `refresh` asks the AI, so no use is ever spent unasked. */
export function useRefresh() {
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    if (!isOnline()) {
      await stored.set(nextTurn());
      return showToast(t('suggestion:offline'));
    }
    if ((await askFirst()) !== 'granted') return;
    setRefreshing(true);
    try {
      await fetchTips().finally(() => setRefreshing(false));
    } catch (error) {
      if (!isProblem(error, 'freeLimit', 'fairUse')) throw error;
      await askFirst();
    }
  }

  return { refresh, refreshing };
}

/** The planner's picks for this minute, in the AI's words for as long as those are still true. */
export function useSuggestion() {
  const { date } = useSettledToday();
  const kept = stored.use();
  useNow(MINUTE);

  const picks = planSuggestion(todayInput(), refreshesOn(date, kept));
  const byAi = kept?.writtenFor === JSON.stringify(picks);
  return { picks, tips: byAi ? kept : wordPicks(picks), byAi };
}
