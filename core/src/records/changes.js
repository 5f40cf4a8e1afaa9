import { z } from 'zod';
import { numberIn, RANGES } from '../input/index.js';
import { dateField } from './fields.js';

export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'active'];
export const PLAN_TYPES = ['14:10', '16:8', '5:2'];
/** What she can say that she does not eat. `meat` covers pork, beef and poultry. */
export const EXCLUSIONS = [
  'meat',
  'pork',
  'beef',
  'fish',
  'shellfish',
  'eggs',
  'dairy',
  'gluten',
  'nuts',
  'soy',
  'sesame',
  'honey',
];

const profile = z.strictObject({
  displayName: z.string().max(40),
  heightCm: numberIn(RANGES.heightCm),
  startWeightKg: numberIn(RANGES.weightKg),
  targetWeightKg: numberIn(RANGES.weightKg).nullable(),
  targetSetAtKg: numberIn(RANGES.weightKg),
  birthYear: z.int().min(1900).max(2200),
  activity: z.enum(ACTIVITY_LEVELS),
  cycleTracking: z.boolean(),
  avgCycleDays: numberIn(RANGES.cycleDays),
  avgPeriodDays: numberIn(RANGES.periodDays),
  waterGoalMl: numberIn(RANGES.waterGoalMl),
  exclusions: z.array(z.enum(EXCLUSIONS)).max(EXCLUSIONS.length),
  gentleMode: z.boolean(),
  maintaining: z.boolean(),
  halfDeficit: z.boolean(),
  // The daily need that she accepted from her log in place of the formula's, and when.
  logNeedKcal: z.int().min(300).max(20_000).nullable(),
  logNeedDate: dateField.nullable(),
  proteinGoalG: numberIn(RANGES.proteinGoalG).nullable(),
  showArrival: z.boolean(),
  hideNumbers: z.boolean(),
  aiConsent: z.boolean(),
  aiProvider: z.string().max(80).nullable(),
});

const clockField = z.iso.time({ precision: -1 });

const plan = z.strictObject({
  type: z.enum(PLAN_TYPES),
  eatWindowStart: clockField,
  weekendWindowStart: clockField.nullable(),
  lowDays: z
    .array(z.int().min(0).max(6))
    .length(2)
    .refine(([first, second]) => first !== second),
  lowDayKcal: numberIn(RANGES.lowDayKcal),
  cycleAdjust: z.boolean(),
  remindWindowOpens: z.boolean(),
  remindClosingSoon: z.boolean(),
  remindWindowCloses: z.boolean(),
  remindTargetReached: z.boolean(),
  remindWeighIn: z.boolean(),
  weighInClock: clockField,
  weighInDays: z.array(z.int().min(0).max(6)).min(1).max(7),
  remindWater: z.boolean(),
  remindLogMeal: z.boolean(),
});

/** How one date, past or to come, departs from her plan. False or null takes a departure back. */
const exception = z.strictObject({
  date: dateField,
  // A 5:2 low day becomes a normal one.
  normalDay: z.boolean().optional(),
  eased: z.boolean().optional(),
  dayOff: z.boolean().optional(),
  eatWindowStart: clockField.nullable().optional(),
});

/** One dated change to her profile or plan, holding only the fields that she changed. */
export const changeFields = {
  order: z.int().min(0),
  profile: profile.partial().optional(),
  plan: plan.partial().optional(),
  // Each food that she ticked or unticked, so that ticks on two phones add up.
  exclusions: z.partialRecord(z.enum(EXCLUSIONS), z.boolean()).optional(),
  exception: exception.optional(),
  // How format 1 stored an exception, for the change's own date.
  normalDay: z.boolean().optional(),
};
