import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { TrendCard } from '@/features/progress';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SourcesLink } from '@/shared/components/SourcesLink';
import { openSheet } from '@/shared/overlays';
import { useToday } from '@/storage';
import { AddEntrySheet } from '../components/AddEntrySheet';
import { MaintenanceOffer } from '../components/MaintenanceOffer';
import { MeasurementsCard } from '../components/MeasurementsCard';
import { PeriodCard } from '../components/PeriodCard';
import { WaterCard } from '../components/WaterCard';
import { WeightCard } from '../components/WeightCard';

const openChoices = () => openSheet(AddEntrySheet);

export function BodyScreen() {
  const { t } = useTranslation('body');
  const day = useToday(({ profile, cycle }) => profile.cycleTracking && cycle.cycleDay);
  return (
    <Screen
      tab
      title={t('title')}
      eyebrow={day ? t('period.cycleDay', { day }) : t('eyebrow')}
      action={<IconButton icon={Plus} label={t('add')} onPress={openChoices} />}
    >
      <WeightCard />
      <MaintenanceOffer />
      <TrendCard />
      <MeasurementsCard />
      <PeriodCard />
      <WaterCard />
      {Boolean(day) && <SourcesLink topic="cycle" />}
    </Screen>
  );
}
