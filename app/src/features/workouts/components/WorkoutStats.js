import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Row } from '@/shared/components/Stack';
import { Stat } from '@/shared/components/Stat';
import { useToday } from '@/storage';

export function WorkoutStats({ minutes, moves, estKcal }) {
  const { t } = useTranslation('workouts');
  const hideNumbers = useToday((today) => today.profile.hideNumbers);
  return (
    <Card>
      <Row align="flex-start">
        <Stat value={minutes} unit="min" label={t('stats.time')} />
        <Stat value={moves} label={t('stats.moves')} />
        {!hideNumbers && <Stat value={estKcal} unit="kcal" label={t('stats.energy')} />}
      </Row>
    </Card>
  );
}
