import { addDays, atClock, datesBetween } from '@demilune/core/dates';
import { aMeal, anOnboarding, aPeriod, aWeight } from '@demilune/core/testing';

const MONDAY = '2027-01-04';
const MEALS = { breakfast: 400, lunch: 550, dinner: 650 };

/** A member on a Monday, after 70 days at 80 kg on 1,600 kcal, under her budget of 1,697. */
export function memberOnAPlateau(profile) {
  const dates = datesBetween(addDays(MONDAY, -70), addDays(MONDAY, -1));
  const waist = (date, waistCm) => ({ ...aWeight(date), kg: undefined, waistCm });
  return {
    at: atClock(MONDAY, '13:00'),
    onboarded: false,
    records: {
      changes: [
        anOnboarding({
          date: dates[0],
          profile: { startWeightKg: 80, targetWeightKg: 70, cycleTracking: true, ...profile },
        }),
      ],
      weights: dates.map((date, day) =>
        aWeight(date, 80 + Math.round(4 * Math.sin((69 - day) * 2.3)) / 10),
      ),
      periods: [dates[2], dates[30], dates[58]].map((date) => aPeriod(date, addDays(date, 4))),
      measurements: [waist(dates[5], 88), waist(dates[66], 86.5)],
      meals: [
        ...dates.flatMap((date) =>
          Object.entries(MEALS).map(([type, kcal]) => aMeal(`${date}T12:00:00Z`, kcal, { type })),
        ),
        aMeal(`${dates.at(-1)}T21:00:00Z`, 800, { type: 'snack' }),
      ],
    },
  };
}
