import { daysBetween } from '@demilune/core/dates';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { Prompt } from '@/shared/components/Prompt';
import { useRecords, useToday } from '@/storage';

const MIN_DAYS_AWAY = 3;
const LATEST = { latest: 1 };

/** The last date on which she logged or changed anything, or null while that is not known. */
function useLastActiveDate() {
  const reads = [
    useRecords('changes'),
    useRecords('periods'),
    useRecords('fasts', LATEST),
    useRecords('weights', LATEST),
    useRecords('meals', LATEST),
    useRecords('water', LATEST),
    useRecords('workoutLogs', LATEST),
  ];
  if (reads.some(({ status, isIncomplete }) => status !== 'ready' || isIncomplete)) return null;
  return reads
    .flatMap(({ records }) => records.at(-1)?.date ?? [])
    .sort()
    .at(-1);
}

/** Greets her after some days away, until she logs something. It never says how many. */
export function WelcomeBackPrompt() {
  const { t } = useTranslation('home');
  const today = useToday(({ date }) => date);
  const lastActive = useLastActiveDate();
  if (!lastActive || daysBetween(lastActive, today) <= MIN_DAYS_AWAY) return null;
  return (
    <Prompt
      name="welcomeBack"
      occasion={lastActive}
      icon={Sunrise}
      color="friendly"
      text={t('welcomeBack.text')}
      dismissLabel={t('welcomeBack.thanks')}
    />
  );
}
