import { z } from 'zod';
import { closingClock } from '../fasting/index.js';
import { RANGES, typedNumber } from '../input/index.js';
import {
  DEFAULT_PLAN,
  isGentle,
  PROFILE_DEFAULTS,
  typedBirthYear,
  typedName,
  typedTargetKg,
} from '../profile/index.js';
import { ACTIVITY_LEVELS, EXCLUSIONS } from '../records/index.js';

const STEPS = ['about', 'body', 'care', 'goal', 'activity', 'food', 'plan', 'cycle', 'budget'];
const NOT_IN_GENTLE_MODE = ['goal', 'plan'];

export const isGentleFor = ({ needsCare, heightCm, startWeightKg }) =>
  isGentle({ gentleMode: needsCare === 'yes', heightCm }, startWeightKg);

export const stepsFor = (answers) =>
  STEPS.filter((step) => !(isGentleFor(answers) && NOT_IN_GENTLE_MODE.includes(step)));

/** The forms as she first sees them. */
export function blankAnswers() {
  const { type, eatWindowStart, lowDays, lowDayKcal } = DEFAULT_PLAN;
  return {
    displayName: '',
    birthYear: '',
    heightCm: '',
    startWeightKg: '',
    needsCare: '',
    targetWeightKg: '',
    activity: '',
    exclusions: [],
    dinnerEnds: closingClock(DEFAULT_PLAN),
    plan: { type, eatWindowStart, lowDays, lowDayKcal },
    cycleTracking: false,
    lastStart: null,
    avgCycleDays: String(PROFILE_DEFAULTS.avgCycleDays),
  };
}

const cycleSchema = z.discriminatedUnion('cycleTracking', [
  z.object({ cycleTracking: z.literal(false) }),
  z.object({
    cycleTracking: z.literal(true),
    avgCycleDays: typedNumber(RANGES.cycleDays),
    lastStart: z.iso.date().nullable(),
  }),
]);

/** The schema of one step's form, given what she has answered so far. */
export const schemaOfStep = (step, { heightCm }, today) =>
  ({
    about: z.object({ displayName: typedName, birthYear: typedBirthYear(today) }),
    body: z.object({
      heightCm: typedNumber(RANGES.heightCm),
      startWeightKg: typedNumber(RANGES.weightKg),
    }),
    // Skipping is a choice of its own, so that nobody passes this question without seeing it.
    care: z.object({ needsCare: z.enum(['yes', 'no', 'skip'], 'chooseOne') }),
    goal: z.object({ targetWeightKg: typedTargetKg(heightCm) }),
    activity: z.object({ activity: z.enum(ACTIVITY_LEVELS, 'chooseOne') }),
    food: z.object({ exclusions: z.array(z.enum(EXCLUSIONS)) }),
    plan: z.object({ plan: z.looseObject({}) }),
    cycle: cycleSchema,
  })[step];
