import { FAST_HOURS } from '@demilune/core/fasting';
import { useTranslation } from 'react-i18next';
import { Chip, ChipChoice } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { OptionCards } from '@/shared/components/OptionCards';
import { Row, Stack } from '@/shared/components/Stack';
import { space } from '@/shared/theme';
import { useToday } from '@/storage';
import { PLAN_KEYS, planName, WEEK_FROM_MONDAY, weekdayName } from '../wording';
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

  const days = WEEK_FROM_MONDAY.map((weekday) => (
    <Chip
      key={weekday}
      label={weekdayName(weekday)}
      selected={lowDays.includes(weekday)}
      onPress={() => swapIn(weekday)}
      style={{ paddingHorizontal: space.sm }}
    />
  ));

  return (
    <>
      <Field label={t('plan.lowDays')} hint={t('plan.lowDaysHint')}>
        <Row wrap gap="xs" role="group" aria-label={t('plan.lowDays')}>
          {days.slice(0, -2)}
          {/* The weekend wraps as one, so that Sunday is never alone on a line. */}
          <Row gap="xs">{days.slice(-2)}</Row>
        </Row>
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
