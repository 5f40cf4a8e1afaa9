import { greatest } from 'd3-array';
import { daysBetween } from '../dates/index.js';

/** The stretches that each hold their own water, in days from a period's first, and a first guess. */
export const WATER_STAGES = [
  { from: -6, to: -4, usualKg: 0.1, sdKg: 0.2 },
  { from: -3, to: -1, usualKg: 0.4, sdKg: 0.4 },
  { from: 0, to: 2, usualKg: 0.45, sdKg: 0.4 },
  { from: 3, to: 5, usualKg: 0.1, sdKg: 0.2 },
];

const MIN_CYCLES = 3;
const MIN_PATTERN_KG = 0.3;
// How many standard deviations from none the water must be before we tell her of it.
const MIN_Z_SCORE = 2.5;

/** Gives, for a day counted from `firstDate`, `{ stage, startDate }` if it is near a period's start. */
export function stagesAround(startDates, firstDate) {
  const byDay = new Map();
  for (const startDate of startDates) {
    const start = daysBetween(firstDate, startDate);
    WATER_STAGES.forEach(({ from, to }, stage) => {
      for (let day = Math.max(0, start + from); day <= start + to; day += 1)
        byDay.set(day, { stage, startDate });
    });
  }
  return (day) => byDay.get(day);
}

/**
 * Her own pattern as `{ kg, daysBefore, goneByDay }`, or null until three cycles show one.
 * `stages` holds the `{ kg, sdKg }` that was found for each of `WATER_STAGES`.
 */
export function waterPattern({ stages, periodsWeighed }) {
  const peak = greatest(stages, ({ kg }) => kg);
  if (periodsWeighed < MIN_CYCLES) return null;
  if (peak.kg < Math.max(MIN_PATTERN_KG, MIN_Z_SCORE * peak.sdKg)) return null;
  const held = WATER_STAGES.filter((_, stage) => stages[stage].kg >= peak.kg / 2);
  return { kg: peak.kg, daysBefore: Math.max(0, -held[0].from), goneByDay: held.at(-1).to + 2 };
}
