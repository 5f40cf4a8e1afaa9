import { TEXT_LIMITS } from '../../input/index.js';
import { workoutLogFields } from '../../records/index.js';
import { isBlank, lineOf } from '../cells/text.js';
import { kcalOf } from '../cells/units.js';
import { Skip } from '../Skip.js';

const USUAL_CLOCK = '12:00';
// What a watch adds for her whole day, which her budget already allows for.
const DAILY_ALLOWANCE = /adjustment|daily activity|active energy|^(fitbit|garmin|oura) activity/i;
const ACTIVITY_NAMES = Object.entries({
  other: /elliptical|stair|rowing|crunch|lunge/i,
  hike: /\bhik/i,
  walk: /walk/i,
  run: /\b(run|jog)/i,
  ride: /cycl|\bbik|\bspin/i,
  swim: /swim/i,
  pilates: /pilates|barre/i,
  yoga: /yoga|stretch/i,
  dance: /danc|zumba|ballet/i,
  climb: /climb|boulder/i,
  racket: /tennis|badminton|squash|padel|pickleball/i,
  team: /(foot|basket|volley|net|hand)ball|soccer|hockey|rugby/i,
  gym: /strength|weight|lifting|calisthenics|gym\b/i,
  class: /aerobic|class|circuit|hiit|interval|crossfit/i,
});

function read(row, cells) {
  const moment = cells.moment(row.date, row.time);
  if (DAILY_ALLOWANCE.test(row.name)) throw new Skip('notAWorkout', row.name);
  const minutes = Math.round(cells.quantity(row.minutes)?.value ?? 0);
  if (minutes <= 0) throw new Skip('noMinutes', row.name);
  if (minutes > workoutLogFields.minutes.maxValue) throw new Skip('impossibleFigure', row.minutes);
  // Cronometer writes what she burned as a negative figure.
  const estKcal = Math.round(
    Math.abs(kcalOf(cells.quantity(row.energy, 'energy') ?? { value: 0 })),
  );
  if (estKcal > workoutLogFields.estKcal.maxValue) throw new Skip('impossibleFigure', row.energy);

  const workoutId = ACTIVITY_NAMES.find(([, name]) => name.test(row.name))?.[0] ?? 'other';
  const fields = {
    workoutId,
    ...(!isBlank(row.name) && { name: lineOf(row.name, TEXT_LIMITS.name) }),
    completedAt: cells.stamp(moment, USUAL_CLOCK),
    minutes,
    estKcal,
  };
  return { row: row.row, day: moment.date, key: `${workoutId}/${minutes}`, fields };
}

const clashes = (held, { fields }) =>
  held.workoutId === fields.workoutId || held.minutes === fields.minutes;

export const workoutLogs = { read, combine: (found) => found, clashes };
