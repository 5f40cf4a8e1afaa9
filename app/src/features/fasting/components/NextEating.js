import { useTranslation } from 'react-i18next';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDay } from '@/shared/copy';
import { useToday } from '@/storage';
import { useComingDays } from '../hooks/useComingDays';
import { useCountsHours } from '../hooks/useCountsHours';
import { useNextLowDay } from '../hooks/useNextLowDay';
import { eatingTimes } from '../wording';

// One more than the days that she can take off.
const DAYS_AHEAD = 15;

/** What comes next, beside Home's ring. */
export function NextEating() {
  const { t } = useTranslation('fasting');
  const fasting = useToday((today) => today.fasting);
  const countsHours = useCountsHours();
  const times = eatingTimes(fasting);
  if (times) return <Labelled {...times} />;
  if (!countsHours) return <NextLowDay />;
  if (fasting.state !== 'window_closed') return <NextWindowDay />;
  return <Labelled label={t('days.tomorrow')} value={t('day.dayOff.label')} />;
}

function NextLowDay() {
  const { t } = useTranslation('fasting');
  return <Labelled label={t('facts.nextLowDay')} value={useNextLowDay()} />;
}

function NextWindowDay() {
  const { t } = useTranslation('fasting');
  const [today, ...later] = useComingDays(DAYS_AHEAD);
  const next = later.find(({ window }) => window);
  return (
    next && <Labelled label={t('facts.nextWindow')} value={formatDay(next.date, today.date)} />
  );
}

const Labelled = ({ label, value }) => (
  <Stack accessible>
    <Text variant="small" color="secondary" maxFontSizeMultiplier={1.5}>
      {label}
    </Text>
    <Text variant="heading" maxFontSizeMultiplier={1.3}>
      {value}
    </Text>
  </Stack>
);
