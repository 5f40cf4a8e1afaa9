import { z } from 'zod';
import { yearOf } from '../dates/index.js';
import { RANGES, typedNumber } from '../input/index.js';
import { aimOf, weightWhenTargetSet } from './budget.js';
import { isBelowHealthyWeight, lowestHealthyKg } from './safety.js';

const MAX_AGE = 110;

export const typedName = z.string().trim().max(40, 'tooLong');

export const typedBirthYear = (today) =>
  z
    .string()
    .transform((typed) => typed.normalize('NFKC').trim())
    .refine(
      (year) => /^\d{4}$/.test(year) && year <= yearOf(today) && year >= yearOf(today) - MAX_AGE,
      'notAYear',
    )
    .transform(Number);

export const typedTargetKg = (heightCm) =>
  typedNumber(RANGES.weightKg).refine((kg) => !isBelowHealthyWeight(kg, heightCm), {
    message: 'targetTooLow',
    params: { lowestKg: lowestHealthyKg(heightCm) },
  });

/**
 * The fields of `edited` that differ from her profile, so that another phone's edits to the rest
 * stand. A new height also lifts a target that it would leave below a healthy weight.
 */
export function profileChange(profile, edited) {
  const { heightCm, targetWeightKg } = { ...profile, ...edited };
  const tooLow = targetWeightKg !== null && isBelowHealthyWeight(targetWeightKg, heightCm);
  const wanted = tooLow ? { ...edited, targetWeightKg: lowestHealthyKg(heightCm) } : edited;
  return Object.fromEntries(
    Object.entries(wanted).filter(([field, value]) => value !== profile[field]),
  );
}

/** The profile fields that correct her start weight. A target set at that weight is judged anew. */
export function startWeightFields(profile, startWeightKg) {
  const isReassessed =
    startWeightKg !== profile.startWeightKg &&
    weightWhenTargetSet(profile) === profile.startWeightKg;
  return { startWeightKg, ...(isReassessed && { targetSetAtKg: startWeightKg }) };
}

/**
 * The profile fields for what she chose in Goals, when she weighs `kg`. A new target counts as set
 * today, and so does an old one that she starts heading for again.
 */
export function goalFields(profile, { aim, usesLog, ...fields }, kg) {
  const isSetToday =
    fields.targetWeightKg !== profile.targetWeightKg ||
    (aimOf(profile) === 'maintain' && aim !== 'maintain');
  return {
    ...fields,
    ...startWeightFields(profile, fields.startWeightKg),
    maintaining: aim === 'maintain',
    halfDeficit: aim === 'gentler',
    ...(isSetToday && { targetSetAtKg: kg }),
    ...(!usesLog && { logNeedKcal: null }),
  };
}
