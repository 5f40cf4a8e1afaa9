import { atClock, stampOf } from '../../dates/index.js';
import { describeDay } from '../../day/index.js';
import { aDayInput } from '../../testing/index.js';
import { describePicks, planSuggestion, shortlistFor } from '../index.js';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';

export const stamp = (clock, date = TUESDAY) => stampOf(atClock(date, clock));

/** The `modes` of someone who has chosen one mode for every meal of the week. */
export const everyMealIn = (mode) => new Proxy({}, { get: () => mode });

/** The planner's picks and tips, beside the day that they are for. */
export function suggested(input, options = {}) {
  const picks = planSuggestion(input, options);
  return {
    input,
    day: describeDay(input),
    picks,
    dish: picks.meal.dish,
    move: picks.move,
    ...describePicks(picks),
    shortlist: () => shortlistFor(input, options.habits),
  };
}

export const suggestedAt = (clock, { date, habits, ...fields } = {}) =>
  suggested(aDayInput(stamp(clock, date), fields), { habits });
