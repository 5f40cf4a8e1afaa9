import { useTranslation } from 'react-i18next';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { SourcesLink } from '@/shared/components/SourcesLink';
import { Text } from '@/shared/components/Text';
import { useSyncStatus, useToday } from '@/storage';
import { HabitsCard } from '../components/HabitsCard';
import { LastWeekCard } from '../components/LastWeekCard';
import { PlateauFacts } from '../components/PlateauFacts';
import { StatusCard } from '../components/StatusCard';
import { SteadyCard } from '../components/SteadyCard';
import { WaterPatternCard } from '../components/WaterPatternCard';
import { useProgress } from '../hooks/useProgress';

export function ProgressScreen() {
  const { t } = useTranslation('progress');
  const { input, progress, ...read } = useProgress();
  const showsWeight = !useToday(({ gentle }) => gentle) && progress !== null;
  const isRestored = useSyncStatus(({ restoring }) => restoring === null);
  return (
    <Screen title={t('title')}>
      {!isRestored && <Notice text={t('restoring')} />}
      <Loaded from={read}>
        {showsWeight && <StatusCard input={input} progress={progress} />}
        {showsWeight && progress.status === 'plateau' && <PlateauFacts progress={progress} />}
        <LastWeekCard input={input} />
        {showsWeight && isRestored && <SteadyCard progress={progress} />}
        {showsWeight && progress.water && <WaterPatternCard water={progress.water} />}
        <HabitsCard />
        <Text variant="small" color="secondary" align="center">
          {t('notMedicalAdvice')}
        </Text>
        <SourcesLink topic="budget" />
      </Loaded>
    </Screen>
  );
}
