/**
 * Members whose true energy need is known, to try the estimate on. Their bodies differ from the
 * estimate's model on purpose. The figures are plausible assumptions, not measurements of people.
 */
import { addDays, weekdayOf } from '../../dates/index.js';
import { aMeal, anOnboarding, aPeriod, aWeight, aWorkoutLog } from '../../testing/index.js';

export const TODAY = '2027-06-02';

const THREE_MEALS = { breakfast: 0.22, lunch: 0.32, snack: 0.1, dinner: 0.36 };
const TWO_MEALS = { lunch: 0.45, dinner: 0.55 };
const CLOCKS = { breakfast: '08:30', lunch: '13:00', snack: '16:00', dinner: '19:30' };

/** Each differs from the first in what it names. A number below 1 is a chance on any one day. */
const EVERYDAY = { meals: THREE_MEALS, logs: 0.88, forgets: 0.1, weighs: 0.65, hasCycle: true };
export const LIFESTYLES = {
  everyday: {},
  '5:2': { lowDays: [1, 4] },
  'two meals a day': { meals: TWO_MEALS },
  'some two-meal days': { brunches: 0.3 },
  'often no breakfast': { skipsBreakfast: 0.4 },
  'real light days': { lightDays: 0.12 },
  'often half logged': { forgets: 0.35 },
  holiday: { away: { days: 12, extraKcal: 600 } },
  'a month’s gap': { away: { days: 30, extraKcal: 250 } },
  'no cycle': { hasCycle: false },
  'weekly weigh-ins': { weighs: 0.15 },
  'wild weigh-ins': { mistypes: 0.04 },
  'new scales': { changesScales: true },
  exercise: { exercises: 0.5 },
};

/** The hard case: two months ago she began leaving a sixth more of her food out of the log. */
export const LOOSER_LOGGING = { days: 130, loosensAfter: 70 };

function randomSource(seed) {
  let state = seed;
  const random = () => (state = (state * 16_807) % 2_147_483_647) / 2_147_483_647;
  return {
    chance: (share = 0) => random() < share,
    between: (low, high) => low + (high - low) * random(),
    normal: (sd) => sd * Math.sqrt(-2 * Math.log(random())) * Math.sin(2 * Math.PI * random()),
  };
}

/** Her periods' first days, and the water that builds up to each and then drains. */
function simulateCycle({ between, normal }, days) {
  const [length, peakKg] = [between(24, 36), between(0, 1.3)];
  const [buildDays, drainDays] = [between(3, 8), between(2, 6)];
  const starts = [];
  for (let day = -between(0, length); day < days + 10; day += length + normal(2.5))
    starts.push(Math.round(day));
  const share = (offset) => 1 - (offset < 0 ? -offset / buildDays : offset / drainDays);
  return {
    starts,
    waterOn: (day) => peakKg * Math.max(0, ...starts.map((start) => share(day - start))),
  };
}

/** What she really eats on a day that she means to eat `kcal` on, as `[type, kcal]`. */
function mealsEaten({ chance, normal }, habits, { kcal, isLowDay }) {
  const shares = isLowDay || chance(habits.brunches) ? TWO_MEALS : habits.meals;
  const appetite = (!isLowDay && chance(habits.lightDays) ? 0.5 : 1) * Math.exp(normal(0.1));
  return Object.entries(shares)
    .filter(([type]) => type !== 'breakfast' || !chance(habits.skipsBreakfast))
    .map(([type, share]) => [type, kcal * share * appetite * Math.exp(normal(0.2) - 0.025)]);
}

function simulateMember(source, habits, today) {
  const { chance, between, normal } = source;
  const awayDays = habits.away?.days ?? 0;
  const days = habits.days ?? Math.round(between(45, 160)) + awayDays;
  const dateOf = (day) => addDays(today, day - days);
  const heightCm = Math.round(between(150, 180));
  const startKg = Math.round(between(23.5, 33) * (heightCm / 100) ** 2);
  const formulaKcal = 1.375 * (10 * startKg + 6.25 * heightCm - 306);
  const kcalPerKg = between(7000, 8200);
  let accuracy = between(0.82, 1.02);
  const [deficit, weekendKcal] = [between(-100, 450), between(0, 350)];
  const leaves = Math.floor(between(15, days - awayDays - 5));
  const newScales = { from: between(10, days - 10), kg: chance(0.5) ? 2.5 : -2.5 };
  const cycle = habits.hasCycle ? simulateCycle(source, days) : { starts: [], waterOn: () => 0 };
  const meanWorkoutKcal = 300 * (habits.exercises ?? 0);

  const log = { meals: [], weights: [], workoutLogs: [], fasts: [], measurements: [] };
  let [kg, needKcal, saltKg, glycogenKg] = [startKg, formulaKcal * (1 + normal(0.11)), 0, 0];
  for (let day = 0; day < days; day += 1) {
    const date = dateOf(day);
    if (day === habits.loosensAfter) accuracy *= 0.82;
    const isAway = day >= leaves && day < leaves + awayDays;
    const isLowDay = !isAway && habits.lowDays?.includes(weekdayOf(date));
    const usualKcal = needKcal + meanWorkoutKcal - (habits.lowDays ? 0 : deficit);
    const extraKcal = isAway ? habits.away.extraKcal : weekendKcal * (weekdayOf(date) % 6 === 0);
    const kcal = isLowDay ? 560 : usualKcal + extraKcal;
    const eaten = mealsEaten(source, habits, { kcal, isLowDay });

    if (!isAway && chance(habits.logs)) {
      const forgotten = chance(habits.forgets) ? Math.floor(between(0, eaten.length)) : -1;
      // Half the time she stops logging there for the day.
      const resumesAt = chance(0.5) ? forgotten + 1 : Infinity;
      eaten.forEach(([type, mealKcal], index) => {
        if (forgotten < 0 || index < forgotten || index >= resumesAt)
          log.meals.push(
            aMeal(`${date}T${CLOCKS[type]}:00Z`, Math.round(mealKcal * accuracy), { type }),
          );
      });
    }

    const workoutKcal = chance(habits.exercises) ? Math.round(between(150, 450)) : 0;
    if (workoutKcal > 0) log.workoutLogs.push(aWorkoutLog(`${date}T18:00:00Z`, workoutKcal));

    saltKg = 0.5 * saltKg + normal(0.33);
    const scalesKg = habits.changesScales && day >= newScales.from ? newScales.kg : 0;
    const slipKg = chance(habits.mistypes) ? between(3, 10) * (chance(0.5) ? 1 : -1) : 0;
    const shownKg = kg + saltKg + glycogenKg + cycle.waterOn(day) + scalesKg + slipKg + normal(0.1);
    if (!isAway && chance(habits.weighs))
      log.weights.push(aWeight(date, Math.round(shownKg * 10) / 10));

    const balance = eaten.reduce((sum, [, each]) => sum + each, 0) - needKcal - workoutKcal;
    kg += balance / kcalPerKg;
    glycogenKg += 0.25 * (balance / 1200 - glycogenKg);
    needKcal += (22 * balance) / kcalPerKg + normal(5);
  }

  const onboarding = anOnboarding({
    date: dateOf(0),
    profile: {
      heightCm,
      startWeightKg: startKg,
      targetWeightKg: Math.round(21 * (heightCm / 100) ** 2),
      cycleTracking: habits.hasCycle,
    },
    plan: habits.lowDays
      ? { type: '5:2', lowDays: habits.lowDays }
      : { type: '14:10', eatWindowStart: '08:30' },
  });
  const periods = cycle.starts
    .filter((day) => day <= days)
    .map((day) => aPeriod(dateOf(day), day + 4 <= days ? dateOf(day + 4) : null));
  return {
    input: { date: today, changes: [onboarding], periods, ...log },
    steadyKcal: (needKcal + meanWorkoutKcal) * accuracy,
    formulaKcal: formulaKcal + 13.75 * (kg - startKg),
    trendKg: kg + (habits.changesScales ? newScales.kg : 0),
  };
}

/** `count` members, each as `describeProgress`'s `input` with her true `steadyKcal` and `trendKg`. */
export function simulateMembers(lifestyle, { count, seed, today = TODAY }) {
  const source = randomSource(seed);
  return Array.from({ length: count }, () =>
    simulateMember(source, { ...EVERYDAY, ...lifestyle }, today),
  );
}
