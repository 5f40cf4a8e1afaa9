/** What each number may be. Forms, storage and the server all check against this one list. */
export const RANGES = {
  weightKg: { min: 30, max: 250, unit: 'kg' },
  heightCm: { min: 120, max: 220, unit: 'cm' },
  grams: { min: 1, max: 3000, unit: 'g' },
  alcoholPercent: { min: 0, max: 80, unit: '% vol' },
  waterMl: { min: 50, max: 2000, unit: 'ml', whole: true },
  waterGoalMl: { min: 1000, max: 4000, unit: 'ml', whole: true },
  measurementCm: { min: 20, max: 200, unit: 'cm' },
  lowDayKcal: { min: 500, max: 800, unit: 'kcal', whole: true },
  proteinGoalG: { min: 30, max: 250, unit: 'g', whole: true },
  activityMinutes: { min: 1, max: 600, unit: 'min', whole: true },
  cycleDays: { min: 15, max: 90, unit: 'days', whole: true },
  periodDays: { min: 1, max: 10, unit: 'days', whole: true },
};

/** The most characters that each kind of text may hold. */
export const TEXT_LIMITS = { name: 120, note: 500, mealText: 1000, labelText: 6000 };

/** The largest JPEG that can be uploaded. A Firestore document holds 1 MiB. */
export const MAX_PHOTO_BYTES = 900 * 1024;
