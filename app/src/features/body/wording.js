import { t } from 'i18next';
import { formatShortDate } from '@/shared/copy';

/** When her next period is or was expected, with its likely range while that still lies ahead. */
export function predictionSentence({ date, cycle: { nextPeriod, likelyRange, timing } }) {
  const key = timing === 'due' && date === nextPeriod ? 'today' : timing;
  return t(`body:period.prediction.${key}`, {
    date: formatShortDate(nextPeriod),
    from: formatShortDate(likelyRange.from),
    to: formatShortDate(likelyRange.to),
  });
}

/** Light flow · Cramps, Tired */
export const noteSummary = ({ flow, symptoms }) =>
  [
    flow && t(`body:note.flowNamed.${flow}`),
    symptoms.map((symptom) => t(`body:note.symptomNames.${symptom}`)).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
