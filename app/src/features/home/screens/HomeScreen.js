import ScanText from 'lucide-react-native/icons/scan-text';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { SessionNotice } from '@/features/account';
import { AiAnswersCard } from '@/features/ai';
import { MaintenancePrompt, PeriodPrompt, WaterCard } from '@/features/body';
import { FastingCard, FastingNotices } from '@/features/fasting';
import { ImportOffer } from '@/features/importExport';
import { CalorieCard } from '@/features/meals';
import { BigDayPrompt, ProgressLink, WeekReviewPrompt } from '@/features/progress';
import { SuggestionCard } from '@/features/suggestion';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { formatLongDate } from '@/shared/copy';
import { useToday } from '@/storage';
import { QuickAddButton } from '../components/QuickAddButton';
import { SyncLine } from '../components/SyncLine';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const date = useToday((today) => today.date);
  const name = useToday((today) => today.profile.displayName);
  return (
    <Screen
      tab
      title={name ? t('greeting', { name }) : t('title')}
      eyebrow={formatLongDate(date)}
      action={
        <>
          <IconButton
            icon={ScanText}
            label={t('scanHistory')}
            onPress={() => navigation.navigate('ScanHistory')}
          />
          <IconButton
            icon={Settings}
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      floatingButton={<QuickAddButton />}
    >
      <SessionNotice />
      <SyncLine />
      <AiAnswersCard />
      <ImportOffer />
      <FastingCard />
      <FastingNotices />
      <CalorieCard />
      <PeriodPrompt />
      <MaintenancePrompt />
      <BigDayPrompt />
      <WeekReviewPrompt />
      <SuggestionCard />
      <WaterCard />
      <ProgressLink />
    </Screen>
  );
}
