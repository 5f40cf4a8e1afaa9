import { ROUTINES } from '@demilune/core/workouts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/shared/components/Chip';
import { ChipStrip } from '@/shared/components/ChipStrip';
import { Segmented } from '@/shared/components/Segmented';
import { Row } from '@/shared/components/Stack';
import { space } from '@/shared/theme';
import { RoutineCard } from './RoutineCard';

const SHORT_MINUTES = 10;
const LENGTHS = {
  any: () => true,
  short: ({ minutes }) => minutes <= SHORT_MINUTES,
  long: ({ minutes }) => minutes > SHORT_MINUTES,
};
const EFFORTS = ['any', 'gentle', 'moderate', 'brisk'];

export function RoutineLibrary() {
  const { t } = useTranslation('workouts');
  const [length, setLength] = useState('any');
  const [effort, setEffort] = useState('any');
  const shown = ROUTINES.filter(
    (routine) => LENGTHS[length](routine) && ['any', routine.effort].includes(effort),
  );
  const optionsOf = (values, group) =>
    values.map((value) => ({ value, label: t(`${group}.${value}`) }));
  return (
    <>
      <Segmented
        label={t('filters.length')}
        options={optionsOf(Object.keys(LENGTHS), 'filters')}
        value={length}
        onChange={setLength}
      />
      <ChipChoice
        as={ChipStrip}
        label={t('filters.effort')}
        options={optionsOf(EFFORTS, 'efforts')}
        value={effort}
        onChange={setEffort}
      />
      <Row wrap spread gap="none" align="stretch" style={{ rowGap: space.gap }}>
        {shown.map((routine) => (
          <RoutineCard key={routine.id} routine={routine} />
        ))}
      </Row>
    </>
  );
}
