import { FAST_HOURS } from '@demilune/core/fasting';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { OptionCards } from '@/shared/components/OptionCards';
import { Stack } from '@/shared/components/Stack';
import { WeekdayChips } from '@/shared/components/WeekdayChips';
import { useToday } from '@/storage';
import { PLAN_KEYS, planName } from '../wording';
import { OpeningField } from './OpeningField';

const LOW_DAY_KCAL = [500, 600, 700, 800];

/** Edits `{ type, eatWindowStart, lowDays, lowDayKcal }`. No tap can make the plan invalid. */
export function PlanPicker({ value, onChange }) {
  const { t } = useTranslation('fasting');
  const change = (fields) => onChange({ ...value, ...fields });
  const Details = value.type in FAST_HOURS ? EatingWindow : LowDays;
  return (
    <Stack gap="md">
      <OptionCards
        label={t('plan.title')}
        options={Object.entries(PLAN_KEYS).map(([type, key]) => ({
          value: type,
          label: planName(type),
          detail: t(`plans.${key}.detail`),
        }))}
        value={value.type}
        onChange={(type) => change({ type })}
      />
      <Details plan={value} onChange={change} />
    </Stack>
  );
}

const EatingWindow = ({ plan, onChange }) => (
  <OpeningField
    type={plan.type}
    value={plan.eatWindowStart}
    onChange={(eatWindowStart) => onChange({ eatWindowStart })}
  />
);

function LowDays({ plan: { lowDays, lowDayKcal }, onChange }) {
  const { t } = useTranslation('fasting');
  const hideNumbers = useToday((today) => today?.profile.hideNumbers);

  // The older choice makes way, so two taps reach any pair.
  function swapIn(weekday) {
    const kept = lowDays.findLast((day) => day !== weekday);
    onChange({ lowDays: [kept, weekday] });
  }

  return (
    <>
      <Field label={t('plan.lowDays')} hint={t('plan.lowDaysHint')}>
        <WeekdayChips label={t('plan.lowDays')} selected={lowDays} onPress={swapIn} />
      </Field>
      <Field label={t('plan.lowDayKcal')}>
        <ChipChoice
          label={t('plan.lowDayKcal')}
          options={LOW_DAY_KCAL.map((kcal) => ({
            value: kcal,
            label: hideNumbers ? t(`plan.lowDaySizes.${kcal}`) : t('kcal', { kcal }),
          }))}
          value={lowDayKcal}
          onChange={(kcal) => onChange({ lowDayKcal: kcal })}
        />
      </Field>
    </>
  );
}
