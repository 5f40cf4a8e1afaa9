import { closingClock } from '@demilune/core/fasting';
import { useTranslation } from 'react-i18next';
import { TimeField } from '@/shared/components/DateField';

/** Picks the time at which the window of a plan `type` opens, and says when it then closes. */
export function OpeningField({ type, value: opens, ...field }) {
  const { t } = useTranslation('fasting');
  const closes = closingClock({ type, eatWindowStart: opens });
  return (
    <TimeField
      label={t('plan.opensAt')}
      hint={t(closes < opens ? 'plan.windowOvernight' : 'plan.window', { opens, closes })}
      value={opens}
      {...field}
    />
  );
}
