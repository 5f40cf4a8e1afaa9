import { z } from 'zod';
import { numberIn, RANGES } from '../input/index.js';
import { dateField, idField, nameField, stampField } from './fields.js';

export const MEASUREMENT_SITES = ['waistCm', 'hipCm', 'thighCm', 'armCm'];
export const EFFORTS = ['gentle', 'moderate', 'brisk'];
export const FLOWS = ['spotting', 'light', 'medium', 'heavy'];
export const SYMPTOMS = [
  'cramps',
  'bloating',
  'headache',
  'backache',
  'tenderBreasts',
  'tired',
  'lowMood',
  'cravings',
];

export const weightFields = { createdAt: stampField, kg: numberIn(RANGES.weightKg) };

export const measurementFields = {
  createdAt: stampField,
  ...Object.fromEntries(
    MEASUREMENT_SITES.map((site) => [site, numberIn(RANGES.measurementCm).optional()]),
  ),
};

export const waterFields = { at: stampField, ml: numberIn(RANGES.waterMl) };

export const periodFields = { startDate: dateField, endDate: dateField.nullable() };

export const cycleNoteFields = {
  flow: z.enum(FLOWS).nullable(),
  symptoms: z.array(z.enum(SYMPTOMS)).max(SYMPTOMS.length),
};

export const fastFields = {
  start: stampField,
  end: stampField.nullable(),
  targetHours: z.number().min(1).max(24),
  state: z.enum(['fasting', 'completed', 'broken_early']),
};

export const workoutLogFields = {
  // A routine, or an activity of her own, which also has an effort.
  workoutId: idField,
  effort: z.enum(EFFORTS).optional(),
  // What another app called it.
  name: nameField.optional(),
  completedAt: stampField,
  minutes: z.int().min(0).max(600),
  estKcal: z.int().min(0).max(5000),
};
