import { daysBetween } from '@demilune/core/dates';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { Prompt } from '@/shared/components/Prompt';
import { useRecords, useToday } from '@/storage';

const MIN_DAYS_AWAY = 3;
const LATEST = { latest: 1 };
const NO_RECORDS = { latest: 0 };

/** The last date in any of `reads` if that was some days ago, and null if not or not yet known. */
function awaySince(reads, today) {
  if (reads.some(({ status, isIncomplete }) => status !== 'ready' || isIncomplete)) return null;
  const dates = reads.flatMap(({ records }) => records.at(-1)?.date ?? []);
  const last = dates.sort().at(-1);
  return last && daysBetween(last, today) > MIN_DAYS_AWAY ? last : null;
}

function useAwaySince() {
  const today = useToday(({ date }) => date);
  const inMemory = [
    useRecords('changes'),
    useRecords('periods'),
    useRecords('fasts', LATEST),
    useRecords('weights', LATEST),
  ];
  // These cost a read from storage, which most days is not needed.
  const range = awaySince(inMemory, today) ? LATEST : NO_RECORDS;
  const stored = [
    useRecords('meals', range),
    useRecords('water', range),
    useRecords('workoutLogs', range),
    useRecords('scans', range),
    useRecords('measurements', range),
  ];
  return awaySince([...inMemory, ...stored], today);
}

/** Greets her after some days away, until she logs something. It never says how many. */
export function WelcomeBackPrompt() {
  const { t } = useTranslation('home');
  const lastActive = useAwaySince();
  if (!lastActive) return null;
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
