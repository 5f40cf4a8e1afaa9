const app = 'MyFitnessPal';

// Its weights are a plain table with no unit. The heading of `bodyUnit` shows which she uses.
export const MY_FITNESS_PAL = [
  {
    app,
    collection: 'meals',
    columns: { date: 'Date', meal: 'Meal', energy: ['Calories', 'Kilojoules'] },
    optional: {
      time: 'Time',
      proteinG: 'Protein',
      carbsG: ['Carbohydrates', 'Carbs'],
      fatG: 'Fat',
      note: 'Note',
    },
  },
  {
    app,
    collection: 'workoutLogs',
    columns: { date: 'Date', name: 'Exercise', minutes: 'Exercise Minutes' },
    optional: {
      energy: ['Exercise Calories', 'Exercise Kilojoules'],
      bodyUnit: ['Kilograms', 'Pounds'],
    },
  },
  { app, columns: { date: 'Date', meal: 'Meal', fatG: 'Fat' }, refusalOf: () => 'noNutrients' },
];
