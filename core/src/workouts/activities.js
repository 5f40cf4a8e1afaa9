import { EFFORTS } from '../records/index.js';
import { METS } from './compendium.js';
import { estimateKcal } from './energy.js';

// The most that a WorkoutLog can hold.
const MAX_KCAL = 5000;

/** Each activity's Compendium code at the three efforts. */
const ROWS = [
  ['walk', 'Walk', ['17152', '17190', '17200']],
  ['run', 'Run', ['12010', '12020', '12050']],
  ['ride', 'Ride', ['01015', '01016', '01017']],
  ['swim', 'Swim', ['18255', '18240', '18290']],
  ['pilates', 'Pilates', ['02103', '02105', '02022']],
  ['yoga', 'Yoga', ['02150', '02185', '02160']],
  ['gym', 'Gym', ['02054', '02061', '02050']],
  ['dance', 'Dance', ['03040', '03010', '03012']],
  ['class', 'Fitness class', ['02005', '02032', '02006']],
  ['hike', 'Hike', ['17081', '17082', '17080']],
  ['racket', 'Racket sport', ['15660', '15030', '15690']],
  ['team', 'Team sport', ['15710', '15610', '15605']],
  ['climb', 'Climbing', ['15537', '15535', '15534']],
  ['other', 'Other exercise', ['02024', '02022', '02032']],
];

/** What she can log of her own. Each is stored as a WorkoutLog with its `id` as the `workoutId`. */
export const ACTIVITIES = ROWS.map(([id, title, codes]) => ({
  id,
  title,
  mets: Object.fromEntries(EFFORTS.map((effort, index) => [effort, METS[codes[index]]])),
}));

export const activityById = (id) => ACTIVITIES.find((activity) => activity.id === id);

export function activityKcal({ workoutId, effort, minutes }, kg) {
  const steps = [{ met: activityById(workoutId).mets[effort], seconds: minutes * 60 }];
  return Math.min(MAX_KCAL, estimateKcal({ steps }, kg));
}

/** The activity of a WorkoutLog, as `{ workoutId, effort, minutes }`. An import may have no effort. */
export const activityOf = ({ workoutId, effort = 'moderate', minutes }) => ({
  workoutId,
  effort,
  minutes,
});

/** The different activities in `workoutLogs` (oldest first), each as she last did it, latest first. */
export function recentActivities(workoutLogs) {
  const latest = new Map();
  for (const workoutLog of [...workoutLogs].reverse()) {
    const { workoutId, minutes } = workoutLog;
    if (activityById(workoutId) && minutes > 0 && !latest.has(workoutId))
      latest.set(workoutId, activityOf(workoutLog));
  }
  return [...latest.values()];
}
