import { daysBetween } from '../dates/index.js';

export const RECENT_DAYS = 7;
export const MAX_RECENT = { foods: 40, workouts: 14 };

/** What she has lately eaten and done, from her records up to `today`, oldest first. */
export function recentHistory(today, { meals, workoutLogs }) {
  const daysAgo = ({ date }) => daysBetween(date, today);
  return {
    foods: meals
      .flatMap((meal) => meal.items.map(({ name }) => ({ name, daysAgo: daysAgo(meal) })))
      .slice(-MAX_RECENT.foods),
    workouts: workoutLogs
      .map((log) => ({ workoutId: log.workoutId, minutes: log.minutes, daysAgo: daysAgo(log) }))
      .slice(-MAX_RECENT.workouts),
  };
}
