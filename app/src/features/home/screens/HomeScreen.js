import ScanText from 'lucide-react-native/icons/scan-text';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { WaterCard } from '@/features/body';
import { EasedNotice, FastingCard } from '@/features/fasting';
import { CalorieCard } from '@/features/meals';
import { ProgressLink } from '@/features/progress';
import { SuggestionCard } from '@/features/suggestion';
import { Deferred } from '@/shared/components/Deferred';
import { IconButton } from '@/shared/components/IconButton';
import { PromptQueue } from '@/shared/components/PromptQueue';
import { Screen } from '@/shared/components/Screen';
import { formatLongDate } from '@/shared/copy';
import { useToday } from '@/storage';
import { HomePrompts, PROMPT_ORDER } from '../components/HomePrompts';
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
      <SyncLine />
      <PromptQueue order={PROMPT_ORDER}>
        <FastingCard />
        <EasedNotice />
        <Deferred>
          <HomePrompts />
        </Deferred>
      </PromptQueue>
      <CalorieCard />
      <Deferred>
        <SuggestionCard />
        <WaterCard />
        <ProgressLink />
      </Deferred>
    </Screen>
  );
}
