import { ACTIVITIES, recentActivities } from '@demilune/core/workouts';
import { useRecords } from '@/storage';

const LOGS_READ = 30;
const FIRST_TIME = { effort: 'moderate', minutes: 30 };

/** Every activity as `{ workoutId, effort, minutes }`: hers first, each as she last did it. */
export function useActivityChoices() {
  const recent = recentActivities(useRecords('workoutLogs', { latest: LOGS_READ }).records);
  const untried = ACTIVITIES.filter(({ id }) => !recent.some(({ workoutId }) => workoutId === id));
  return [...recent, ...untried.map(({ id }) => ({ workoutId: id, ...FIRST_TIME }))];
}
