import { goalFields, weighInsOf, weightOn } from '@demilune/core/profile';
import { todayInput, useToday } from '@/storage';

/** The `fields` that saving `goals` would store, and her `profile` and `kg` on this `date` after it. */
export function previewGoals(goals) {
  const { date, profile } = useToday.getState();
  // Until she adds a later weigh-in, the start weight that she is typing is her weight.
  const kg = weightOn({ weighIns: weighInsOf(todayInput()), profile: goals }, date);
  const fields = goalFields(profile, goals, kg);
  return { fields, profile: { ...profile, ...fields }, kg, date };
}
