import { ROUTINES } from '@demilune/core/workouts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { ChipStrip } from '../../../shared/components/ChipStrip';
import { Segmented } from '../../../shared/components/Segmented';
import { Row } from '../../../shared/components/Stack';
import { space } from '../../../shared/theme';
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
  return (
    <>
      <Segmented
        label={t('filters.length')}
        options={Object.keys(LENGTHS).map((value) => ({ value, label: t(`filters.${value}`) }))}
        value={length}
        onChange={setLength}
      />
      <ChipStrip role="radiogroup" aria-label={t('filters.effort')}>
        {EFFORTS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`efforts.${value}`)}
            selected={value === effort}
            onPress={() => setEffort(value)}
          />
        ))}
      </ChipStrip>
      <Row wrap spread gap="none" align="stretch" style={{ rowGap: space.gap }}>
        {shown.map((routine) => (
          <RoutineCard key={routine.id} routine={routine} />
        ))}
      </Row>
    </>
  );
}
