import { t } from 'i18next';

/** What can be followed over time, by its field in core's averages. */
export const METRICS = {
  kcal: { color: 'calories', step: 10 },
  proteinG: { color: 'friendly', step: 1 },
  fastHours: { color: 'accent', step: 0.1 },
  minutes: { color: 'water', step: 1 },
};

/** The metrics that she may be shown today. */
export const metricsFor = ({ profile, gentle }) =>
  Object.keys(METRICS).filter(
    (metric) => !(metric === 'kcal' && profile.hideNumbers) && !(metric === 'fastHours' && gentle),
  );

export function formatMetric(metric, exact) {
  const { step } = METRICS[metric];
  const value = Number((Math.round(exact / step) * step).toFixed(1));
  return t(`progress:metrics.${metric}.value`, { value });
}
