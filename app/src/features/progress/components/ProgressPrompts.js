import { addDays, mondayOf } from '@demilune/core/dates';
import { bigDayInWeek, lastWeeksMonday, wasBigDay } from '@demilune/core/progress';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { Prompt, useDismissal } from '@/shared/components/Prompt';
import { useRecords, useToday } from '@/storage';
import { useLogBetween } from '../hooks/useLogBetween';
import { paragraph } from '../wording';

// Each prompt is in two parts, so that Home reads a week of records only on a day that needs them.

/** On a Monday, offers the review of the week just gone. */
export function WeekReviewPrompt() {
  const date = useToday((today) => today.date);
  const { isDismissed } = useDismissal('weekReview', date);
  return date === mondayOf(date) && !isDismissed && <OfferReview date={date} />;
}

function OfferReview({ date }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { dismiss } = useDismissal('weekReview', date);
  const anyOfWeek = { from: lastWeeksMonday(date), to: addDays(date, -1), latest: 1 };
  const found = [
    useRecords('meals', anyOfWeek),
    useRecords('fasts', anyOfWeek),
    useRecords('workoutLogs', anyOfWeek),
  ];
  if (found.every(({ records }) => records.length === 0)) return null;

  function open() {
    navigation.navigate('WeekReview');
    return dismiss();
  }

  return (
    <Prompt
      name="weekReview"
      occasion={date}
      icon={CalendarCheck}
      color="friendly"
      text={t('prompts.review')}
      actions={[{ label: t('prompts.openReview'), onPress: open }]}
    />
  );
}

/** The morning after a big day, sets it against her week. */
export function BigDayPrompt() {
  const yesterday = addDays(
    useToday((today) => today.date),
    -1,
  );
  const { isDismissed } = useDismissal('bigDay', yesterday);
  const { input } = useLogBetween(
    { from: yesterday, to: yesterday },
    { weights: { to: yesterday, latest: 1 } },
  );
  return !isDismissed && input && wasBigDay(input, yesterday) && <BigDay date={yesterday} />;
}

function BigDay({ date }) {
  const { t } = useTranslation('progress');
  const hideNumbers = useToday(({ profile }) => profile.hideNumbers);
  const gentle = useToday((today) => today.gentle);
  const { input } = useLogBetween({ from: addDays(date, -6), to: date });
  if (!input || gentle) return null;

  const { kind, kcal } = bigDayInWeek(input, date);
  const sentences = [
    t(`prompts.bigDay.${kind}`),
    kcal && !hideNumbers && t('prompts.average', { kcal }),
    t('prompts.asUsual'),
  ];
  return (
    <Prompt
      name="bigDay"
      occasion={date}
      icon={Sun}
      text={paragraph(...sentences)}
      dismissLabel={t('prompts.seen')}
    />
  );
}
