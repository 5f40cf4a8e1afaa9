/** Files laid out as each app exports them, with invented values. */
const lines = (...rows) => `${rows.join('\n')}\n`;

export const MY_FITNESS_PAL = {
  'Nutrition-Summary.csv': lines(
    '\uFEFFDate,Meal,Time,Calories,Fat (g),Saturated Fat,Carbohydrates (g),Fiber,Protein (g),Note',
    '2024-03-01,Lunch,,612.4,21.5,4.0,70.2,8.0,31.0,',
    '2024-03-01,Breakfast,8:15 AM,355.0,12.0,3.1,44.5,5.0,16.5,"Oats, again"',
    '2024-03-14,Dinner,,1204.5,48.0,15.2,130.0,9.0,55.5,',
    '2024-03-14,Snacks,,180.0,9.0,1.0,20.0,2.0,4.0,',
  ),
  'Measurement-Summary.csv': lines(
    '\uFEFFDate,Fitbit steps,Weight',
    '2024-03-01,8123,141.0',
    '2024-03-02,5002,',
    '2024-03-14,,139.6',
  ),
  'Exercise-Summary.csv': lines(
    '\uFEFFDate,Exercise,Type,Exercise Calories,Exercise Minutes,Sets,Reps Per Set,Pounds,Steps',
    '2024-03-01,"Walking, 3.0 mph, mod. pace",Cardio,120.0,35,,,,',
    '2024-03-01,Fitbit calorie adjustment,Cardio,88.0,1,,,,8123',
    '2024-03-14,Leg Press,Strength,,,3,10,90.0,',
  ),
};

export const CRONOMETER = {
  'servings.csv': lines(
    'Day,Time,Group,Food Name,Amount,Energy (kcal),B12 (Cobalamin) (µg),Net Carbs (g),Carbs (g),Fat (g),Protein (g),Category',
    '2024-04-02,7:51 AM,"Breakfast","Eggs, Cooked","2.00 large",155.00,1.11,1.00,1.12,10.61,12.58,"Dairy and Egg Products"',
    '2024-04-02,,"Breakfast","Crème fraîche","30.00 g",87.60,,0.80,0.84,9.00,0.72,""',
    '2024-04-02,3:30 PM,"Drinks","Latte","1.00 x 0.75 cup",95.20,,9.00,9.10,3.60,6.40,"Beverages"',
    '2024-04-13,,"Uncategorized","Pizza, 12"" crust","450.00 g",1197.00,2.00,140.00,149.85,43.65,51.30,""',
    '2024-04-13,,"Uncategorized","Vitamin D","1.00 tablet",,,,,,,"Supplements"',
  ),
  'dailysummary.csv': lines(
    'Date,Energy (kcal),Carbs (g),Fat (g),Protein (g),Completed',
    '2024-04-02,337.80,11.06,23.21,19.70,false',
    '2024-04-13,1197.00,149.85,43.65,51.30,true',
  ),
  'biometrics.csv': lines(
    'Day,Group,Metric,Unit,Amount',
    '2024-04-02,Uncategorized,"Weight",kg,63.2',
    '2024-04-02,Uncategorized,"Heart Rate",bpm,64.0',
    '2024-04-13,Uncategorized,"Weight (Google Fit)",lbs,138.5',
  ),
  'exercises.csv': lines(
    'Day,Group,Exercise,Minutes,Calories Burned',
    '2024-04-13,Uncategorized,"biking (Google Fit)",23.0,-118.33',
    '2024-04-13,Uncategorized,"biking (Google Fit)",23.0,-118.33',
  ),
};

const zeroFast = (StartDTM, EndDTM, GoalHours = 16) => ({
  FastID: StartDTM,
  StartDTM,
  EndDTM,
  GoalHours,
  IsEnded: EndDTM !== null,
});

export const ZERO = {
  'biodata.json': JSON.stringify({
    fast_data: [
      zeroFast('2024-05-01T23:30:00Z', '2024-05-02T16:00:00Z'),
      zeroFast('2024-05-01T23:31:00Z', '2024-05-01T23:35:00Z'),
      zeroFast('2024-05-03T18:00:00Z', '2024-05-04T08:00:00Z'),
      zeroFast('2024-05-10T18:00:00Z', '2024-05-12T07:00:00Z', 36),
      zeroFast('2024-05-20T18:00:00Z', null),
    ],
    weight_data: [
      { log_dtm: '2024-05-02T06:10:20.123456Z', weightKG: 62.825 },
      { log_dtm: '2024-05-02T06:10:20Z', weightKG: 62.82501 },
      { log_dtm: '2024-05-03T06:00:00Z', weightKG: 15.4 },
    ],
    sleep_data: [],
  }),
};

export const OLD_ZERO = {
  'zero.csv':
    'Date,Start,End,Hours,Night Eating\r\n3/19/21,14:10,9:30,43,0\r\n3/2/21,20:15,9:40,13,2\r\n',
};

const clueDay = (date, option) => ({ type: 'period', id: date, date, value: { option } });

export const CLUE = {
  'measurements.json': JSON.stringify([
    clueDay('2024-02-01', 'heavy'),
    clueDay('2024-01-03', 'medium'),
    clueDay('2024-01-07', 'light'),
    clueDay('2024-01-04', 'very_heavy'),
    clueDay('2024-01-08', 'none'),
    { type: 'spotting', date: '2024-01-17', value: [{ option: 'red' }] },
    { type: 'pain', date: '2024-01-18', value: [{ option: 'headache' }] },
    { type: 'weight', date: '2024-01-20', value: { kilograms: 64.1 } },
    clueDay('2024-02-02', 'medium'),
  ]),
};

export const OLD_CLUE = {
  'ClueBackup.cluedata': JSON.stringify({
    data: [
      { day: '2021-01-01T00:00:00Z', period: 'heavy' },
      { day: '2021-01-02T00:00:00Z', period: 'light' },
      { day: '2021-01-15T00:00:00Z', period: 'spotting' },
      { day: '2021-01-20T00:00:00Z', mood: ['happy'] },
    ],
    version: 1,
  }),
};

const floCycle = (start, end, pregnant = false) => ({
  period_start_date: `${start} 00:00:00.0`,
  period_end_date: `${end} 00:00:00.0`,
  pregnant,
});

export const FLO = {
  'flo.json': JSON.stringify({
    operationalData: {
      cycles: [
        floCycle('2023-07-02', '2023-07-06'),
        floCycle('2023-06-04', '2023-06-08'),
        floCycle('2023-08-01', '2023-08-01', true),
        floCycle('2099-03-04', '2099-03-08'),
      ],
    },
  }),
};

export const DRIP = {
  'drip-data.csv': lines(
    'date,temperature.value,bleeding.value,bleeding.exclude,note.value,mood.note',
    '2022-09-14,,0,false,,',
    '2022-09-15,,3,false,""awful"" cramps,',
    '2022-09-16,36.5,2,false,"two\nlines",a ""good"" day',
    '2022-09-17,,,,,',
    '2022-09-18,,1,false,,',
    '2022-09-30,,2,true,,',
  ),
};

export const WITHINGS = {
  'weight.csv': lines(
    'Date,"Weight (kg)","Fat mass (kg)","Bone mass (kg)",Comments',
    '"2025-03-30 21:09:03",61.9,,,',
    '"2025-03-30 07:12:44",61.25,16.1,2.4,"After a run"',
    '"2025-03-02 07:30:00",61.8,16.4,2.4,',
  ),
};

export const FORMAT_1_EXPORT = {
  'demilune.json': `{
    "format": 1, "exportedAt": "2026-12-01T09:00:00+01:00", "profile": {}, "plan": {},
    "changes": [
      { "id": "c1", "date": "2026-11-02", "order": 1793610000000, "plan": { "type": "5:2" },
        "profile": { "heightCm": 170, "startWeightKg": 66, "birthYear": 1996, "activity": "light" } },
      { "id": "c2", "date": "2026-11-05", "order": 1793870000000, "normalDay": true }
    ],
    "weights": [{ "id": "w1", "date": "2026-11-20", "createdAt": "2026-11-20T07:00:00+01:00", "kg": 65.2 }],
    "meals": [
      { "id": "m1", "date": "2026-11-20", "eatenAt": "2026-11-20T16:00:00+01:00", "type": "snack", "source": "text",
        "items": [{ "name": "Cake", "grams": 100, "kcal": 300, "proteinG": 0, "carbsG": 0, "fatG": 0, "unweighed": true }] }
    ],
    "water": []
  }`,
  'weights.csv': lines('id,date,createdAt,kg', 'w1,2026-11-20,2026-11-20T07:00:00+01:00,65.2'),
  'water.csv': lines('id,date'),
};
