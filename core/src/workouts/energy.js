const SECONDS_PER_HOUR = 3600;
// Her budget already counts what she uses at rest.
const RESTING_MET = 1;

export const minutesOf = (steps) =>
  Math.round(steps.reduce((sum, { seconds }) => sum + seconds, 0) / 60);

export function estimateKcal({ steps }, kg) {
  const metSeconds = steps.reduce(
    (sum, { met, seconds }) => sum + (met - RESTING_MET) * seconds,
    0,
  );
  return Math.round((metSeconds * kg) / SECONDS_PER_HOUR);
}
