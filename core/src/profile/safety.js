import { yearOf } from '../dates/index.js';

const MIN_HEALTHY_BMI = 18.5;
const ADULT_AGE = 18;

export const ageOn = (date, birthYear) => yearOf(date) - birthYear;

/** A birth year alone cannot tell whether she has turned 18 yet this year, so then she confirms. */
export function adulthoodOn(date, birthYear) {
  const age = ageOn(date, birthYear);
  if (age === ADULT_AGE) return 'unsure';
  return age > ADULT_AGE ? 'adult' : 'minor';
}

const weightAtLowestBmi = (heightCm) => (MIN_HEALTHY_BMI * heightCm ** 2) / 10_000;

export const isBelowHealthyWeight = (kg, heightCm) => kg < weightAtLowestBmi(heightCm);

export const lowestHealthyKg = (heightCm) => Math.ceil(weightAtLowestBmi(heightCm) * 10) / 10;

/** Gentle mode: no deficit, no fasting and no weight target. */
export const isGentle = (profile, kg) =>
  profile.gentleMode || isBelowHealthyWeight(kg, profile.heightCm);
