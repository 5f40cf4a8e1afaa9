// A believable past: four meals of three items, water and a weigh-in a day, fasts and periods.
import { addDays, atClock, dateOf, HOUR, instantOf, MINUTE, stampOf } from '@demilune/core/dates';
import { nextRevision } from '@demilune/core/records';
import { aFast, anOnboarding, aPeriod, aWeight, aWorkoutLog } from '@demilune/core/testing';
import { roundToTenth } from '@demilune/core/units';
import { estimateKcal, ROUTINES } from '@demilune/core/workouts';
import { MENU } from './menu.js';

const MEAL_CLOCKS = { breakfast: '12:05', lunch: '14:20', snack: '16:45', dinner: '19:10' };
const WATER_CLOCKS = ['07:30', '09:15', '11:00', '13:10', '15:30', '18:00', '20:40'];
const CYCLE_LENGTHS = [29, 27, 28, 30];
const START_KG = 62;
const LOST_KG = 2.1;

/** Deterministic noise, from -1 to 1. */
const wobble = (seed) => Math.sin(seed * 12.9898);

/** Her records by collection, for the `days` up to `now`. */
export function sampleHistory({ days, now, profile, plan }) {
  const today = dateOf(now);
  const firstDay = addDays(today, -days);
  const onboarding = anOnboarding({
    date: firstDay,
    profile: { startWeightKg: START_KG, cycleTracking: true, ...profile },
    plan: { cycleAdjust: true, ...plan },
  });
  const history = {
    changes: [onboarding],
    periods: [],
    fasts: [],
    weights: [],
    measurements: [],
    workoutLogs: [],
    meals: [],
    water: [],
  };

  for (let ago = 12, cycle = 0; ago <= days; ago += CYCLE_LENGTHS[cycle++ % CYCLE_LENGTHS.length])
    history.periods.unshift(aPeriod(addDays(today, -ago), addDays(today, 4 - ago)));

  for (let day = 0; day <= days; day += 1)
    for (const [collection, happenedAt, record] of eventsOf(
      addDays(firstDay, day),
      day,
      day / days,
    ))
      if (instantOf(happenedAt) <= now) history[collection].push(record);
  return history;
}

function* eventsOf(date, day, progress) {
  const at = (clock) => stampOf(atClock(date, clock) + Math.round(10 + 10 * wobble(day)) * MINUTE);
  const envelope = (name) => ({
    id: `${name}-${date}`,
    date,
    rev: nextRevision({ now: atClock(date), nonce: 'sampling' }),
  });

  const morning = at('07:00');
  const kg = roundToTenth(START_KG - LOST_KG * progress + 0.3 * wobble(day * 3));
  yield ['weights', morning, aWeight(date, kg, { createdAt: morning })];

  if (day % 14 === 0) {
    const sizes = {
      waistCm: roundToTenth(73 - 3 * progress),
      hipCm: roundToTenth(97 - 2 * progress),
      thighCm: roundToTenth(55 - progress),
      armCm: 27,
    };
    yield ['measurements', morning, { ...envelope('sizes'), createdAt: morning, ...sizes }];
  }

  for (const [type, clock] of Object.entries(MEAL_CLOCKS)) {
    const items = MENU[type][day % MENU[type].length];
    yield [
      'meals',
      at(clock),
      { ...envelope(type), eatenAt: at(clock), type, source: 'text', items },
    ];
  }

  for (const [cup, clock] of WATER_CLOCKS.slice(0, 5 + (day % 3)).entries())
    yield ['water', at(clock), { ...envelope(`cup${cup}`), at: at(clock), ml: 250 }];

  if (day % 3 === 1) {
    const routine = ROUTINES[day % ROUTINES.length];
    const done = { workoutId: routine.id, minutes: routine.minutes };
    yield ['workoutLogs', at('18:15'), aWorkoutLog(at('18:15'), estimateKcal(routine, kg), done)];
  }

  const hours = day % 9 === 4 ? 12.5 : 16.2 + 0.15 * wobble(day * 7);
  const end = stampOf(instantOf(at('19:40')) + hours * HOUR);
  yield ['fasts', end, aFast(at('19:40'), end)];
}
