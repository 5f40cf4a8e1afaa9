import { addDays, datesBetween } from '../../dates/index.js';

const MEALS = ['Breakfast', 'Lunch', 'Dinner', 'Snacks'];
const TIMES = ['8:05 AM', '12:40 PM', '7:10 PM', '4:20 PM'];
const FOODS = ['Oats, Rolled', 'Salmon, Atlantic, Farmed', 'Rice, White, Steamed', 'Crème fraîche'];
const SERVINGS_A_DAY = 11;
const OTHER_NUTRIENTS = Array.from({ length: 54 }, (_, at) => `Nutrient ${at} (µg)`);

const figure = (seed, most) => (((seed * 7919) % (most * 100)) / 100).toFixed(2);
const csv = (header, rows) => `${header}\n${rows.join('\n')}\n`;

function serving(date, day, place) {
  const seed = day * SERVINGS_A_DAY + place;
  const meal = Math.floor(place / 3);
  const amount = seed % 3 === 0 ? `${50 + (seed % 200)}.00 g` : '1.00 cup';
  const figures = [300, 40, 15, 25].map((most) => figure(seed, most));
  const others = OTHER_NUTRIENTS.map((_, at) => figure(seed + at, 90));
  return `${date},${TIMES[meal]},"${MEALS[meal]}","${FOODS[seed % 4]}","${amount}",${figures},${others}`;
}

/** The exports of someone who logged everything up to `lastDate`: a little over 5,000 rows a year. */
export function keenYears(years, lastDate) {
  const dates = datesBetween(addDays(lastDate, 1 - Math.round(years * 365.25)), lastDate);
  const servingsOf = (date, day) =>
    Array.from({ length: SERVINGS_A_DAY }, (_, place) => serving(date, day, place));
  return {
    'servings.csv': csv(
      `Day,Time,Group,Food Name,Amount,Energy (kcal),Carbs (g),Fat (g),Protein (g),${OTHER_NUTRIENTS}`,
      dates.flatMap(servingsOf),
    ),
    'exercises.csv': csv(
      'Day,Group,Exercise,Minutes,Calories Burned',
      dates.filter((_, day) => day % 3).map((date) => `${date},Uncategorized,Walking,40.0,-130.5`),
    ),
    'biodata.json': JSON.stringify({
      fast_data: dates.slice(1).map((date, day) => ({
        StartDTM: `${dates[day]}T19:30:00Z`,
        EndDTM: `${date}T07:45:00Z`,
        GoalHours: 12,
      })),
      weight_data: dates.map((date, day) => ({
        log_dtm: `${date}T06:30:00Z`,
        weightKG: 62 + Number(figure(day, 1)),
      })),
    }),
    'measurements.json': JSON.stringify(
      dates
        .filter((_, day) => day % 29 < 5)
        .map((date) => ({ type: 'period', date, value: { option: 'medium' } })),
    ),
  };
}
