import { planSuggestion } from '@demilune/core/suggestion';
import { accountValue, todayInput, useToday } from '@/storage';

/** `{ date, refreshes }`, with the AI's `choice` if the last refresh brought one. */
export const storedSuggestion = accountValue('suggestion');

/** The mode that she chose for each meal of the week, by the planner's `slot.key`. */
export const mealModes = accountValue('mealModes');

const refreshesOn = (date, stored) => (stored?.date === date ? stored.refreshes : 0);

export const picksOn = (date, habits, stored) =>
  planSuggestion(todayInput(), {
    habits,
    refreshes: refreshesOn(date, stored),
    choice: stored?.choice,
  });

/** Moves the card on: to the AI's `choice` if there is one, and else to the planner's next picks. */
export function showNext(choice) {
  const { date } = useToday.getState();
  return storedSuggestion.set({
    date,
    refreshes: refreshesOn(date, storedSuggestion.get()) + 1,
    choice,
  });
}
