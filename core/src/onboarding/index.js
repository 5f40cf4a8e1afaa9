/** What onboarding asks, in what order, and the records that her answers become. */
import { z } from 'zod';
import { onboardingPeriod } from '../cycle/index.js';
import { addDays, dateOf } from '../dates/index.js';
import { RANGES, typedNumber } from '../input/index.js';
import {
  DEFAULT_PLAN,
  PROFILE_DEFAULTS,
  isGentle,
  normalBudget,
  typedBirthYear,
  typedTargetKg,
} from '../profile/index.js';
import { ACTIVITY_LEVELS } from '../records/index.js';

const STEPS = ['about', 'body', 'care', 'goal', 'activity', 'plan', 'cycle', 'budget'];
const NOT_IN_GENTLE_MODE = ['goal', 'plan'];

const isGentleFor = ({ needsCare, heightCm, startWeightKg }) =>
  isGentle({ gentleMode: needsCare === 'yes', heightCm }, startWeightKg);

export const stepsFor = (answers) =>
  STEPS.filter((step) => !(isGentleFor(answers) && NOT_IN_GENTLE_MODE.includes(step)));

/** The forms as she first sees them. */
export function blankAnswers(today) {
  const { type, eatWindowStart, lowDays, lowDayKcal } = DEFAULT_PLAN;
  return {
    birthYear: '',
    heightCm: '',
    startWeightKg: '',
    needsCare: '',
    targetWeightKg: '',
    askedToStay: false,
    activity: '',
    plan: { type, eatWindowStart, lowDays, lowDayKcal },
    cycleTracking: false,
    knowsLastStart: true,
    lastStart: addDays(today, -14),
    avgCycleDays: String(PROFILE_DEFAULTS.avgCycleDays),
  };
}

const cycleSchema = (today) =>
  z.discriminatedUnion('cycleTracking', [
    z.object({ cycleTracking: z.literal(false) }),
    z
      .object({
        cycleTracking: z.literal(true),
        avgCycleDays: typedNumber(RANGES.cycleDays),
        knowsLastStart: z.boolean(),
        lastStart: z.iso.date(),
      })
      .refine(({ knowsLastStart, lastStart }) => !knowsLastStart || lastStart <= today, {
        message: 'futureStart',
        path: ['lastStart'],
      }),
  ]);

/** The schema of one step's form, given what she has answered so far. */
export const schemaOfStep = (step, { heightCm }, today) =>
  ({
    about: z.object({ birthYear: typedBirthYear(today) }),
    body: z.object({
      heightCm: typedNumber(RANGES.heightCm),
      startWeightKg: typedNumber(RANGES.weightKg),
    }),
    // Skipping is a choice of its own, so that a double tap on Continue cannot pass this question.
    care: z.object({ needsCare: z.enum(['yes', 'no', 'skip'], 'chooseOne') }),
    goal: z.object({ targetWeightKg: typedTargetKg(heightCm), askedToStay: z.boolean() }),
    activity: z.object({ activity: z.enum(ACTIVITY_LEVELS, 'chooseOne') }),
    plan: z.object({ plan: z.looseObject({}) }),
    cycle: cycleSchema(today),
  })[step];

/** Gives `{ profile, plan, period }` to store, with her `budget` and whether she starts `gentle`. */
export function outcomeOf(answers, now) {
  const { birthYear, heightCm, startWeightKg, activity, cycleTracking, avgCycleDays } = answers;
  const gentle = isGentleFor(answers);
  const profile = {
    birthYear,
    heightCm,
    startWeightKg,
    activity,
    cycleTracking,
    ...(cycleTracking && { avgCycleDays }),
    gentleMode: answers.needsCare === 'yes',
    targetWeightKg: gentle ? null : answers.targetWeightKg,
    // With no target there is no deficit, even once gentle mode is over.
    maintaining: gentle || (answers.askedToStay && answers.targetWeightKg === startWeightKg),
  };
  return {
    gentle,
    profile,
    plan: { ...(!gentle && answers.plan), cycleAdjust: cycleTracking },
    period:
      cycleTracking && answers.knowsLastStart
        ? onboardingPeriod({ now }, { startDate: answers.lastStart })
        : null,
    budget: normalBudget(profile, { kg: startWeightKg, date: dateOf(now) }),
  };
}
