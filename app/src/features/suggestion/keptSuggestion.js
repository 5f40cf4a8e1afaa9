import { planSuggestion } from '@demilune/core/suggestion';
import { accountValue, todayInput, useToday } from '@/storage';

/** `{ date, refreshes }`, with the AI's `choice` if the last refresh brought one. */
export const keptSuggestion = accountValue('suggestion');

const refreshesOn = (date, kept) => (kept?.date === date ? kept.refreshes : 0);

export const picksOn = (date, kept) =>
  planSuggestion(todayInput(), refreshesOn(date, kept), kept?.choice);

/** Moves the card on: to the AI's `choice` if there is one, and else to the planner's next picks. */
export function showNext(choice) {
  const { date } = useToday.getState();
  return keptSuggestion.set({
    date,
    refreshes: refreshesOn(date, keptSuggestion.get()) + 1,
    choice,
  });
}
