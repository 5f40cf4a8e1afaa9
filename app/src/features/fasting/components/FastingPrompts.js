import { clockOf } from '@demilune/core/dates';
import { lengthBetween } from '@demilune/core/fasting';
import Clock from 'lucide-react-native/icons/clock';
import Sun from 'lucide-react-native/icons/sun';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { Notice, NoticeButton } from '@/shared/components/Notice';
import { Prompt } from '@/shared/components/Prompt';
import { QueuedPrompt } from '@/shared/components/PromptQueue';
import { formatDuration, formatShortDate } from '@/shared/copy';
import { useSyncStatus, useToday } from '@/storage';
import { finishFast, recordPastFast } from '../actions';
import { useCountsHours } from '../hooks/useCountsHours';
import { useMissedTaps } from '../hooks/useMissedTaps';
import { openForgottenFast, openUnendedFast } from '../timeSheets';

/** The questions about a Start or an End that she did not tap. */
export function FastingPrompts() {
  const countsHours = useCountsHours();
  return (
    <>
      <ForgottenFastPrompt />
      <FastOnDayOffPrompt />
      {countsHours && <FastBetweenMealsPrompt />}
      <UnendedFastPrompt />
    </>
  );
}

function ForgottenFastPrompt() {
  const { t } = useTranslation('fasting');
  const isForgotten = useToday(({ fasting }) => fasting.isForgotten);
  if (!isForgotten) return null;
  return (
    <QueuedPrompt name="forgottenFast">
      <Notice icon={Clock} text={t('prompts.forgotten')}>
        <NoticeButton label={t('prompts.sayWhen')} onPress={openForgottenFast} />
      </Notice>
    </QueuedPrompt>
  );
}

const ranIntoDayOff = ({ date, dayOff, fasting }) =>
  dayOff && !fasting.isForgotten && fasting.openFast?.date < date;

function FastOnDayOffPrompt() {
  const { t } = useTranslation('fasting');
  const date = useToday((today) => (ranIntoDayOff(today) ? today.date : null));
  if (!date) return null;
  return (
    <Prompt
      name="fastOnDayOff"
      occasion={date}
      icon={Sun}
      color="friendly"
      text={t('prompts.dayOff')}
      actions={[{ label: t('prompts.endNow'), onPress: finishFast }]}
      dismissLabel={t('offer.keep')}
    />
  );
}

function FastBetweenMealsPrompt() {
  const { t } = useTranslation('fasting');
  const times = useMissedTaps().betweenMeals;
  if (!times) return null;
  return (
    <Prompt
      name="fastBetweenMeals"
      occasion={times.start}
      icon={Utensils}
      text={t('prompts.betweenMeals', {
        duration: formatDuration(lengthBetween(times.start, times.end)),
        from: clockOf(times.start),
        to: clockOf(times.end),
      })}
      actions={[{ label: t('prompts.countIt'), onPress: () => recordPastFast(times) }]}
      dismissLabel={t('prompts.noThanks')}
    />
  );
}

function UnendedFastPrompt() {
  const { t } = useTranslation('fasting');
  const today = useToday(({ date }) => date);
  const fast = useToday(({ unendedFast, fasting }) => (fasting.isForgotten ? null : unendedFast));
  // The record that ended it may be among those still to come.
  const hasAllFasts = useSyncStatus(({ incomplete }) => !incomplete.includes('fasts'));
  if (!fast || !hasAllFasts) return null;
  return (
    <Prompt
      name="unendedFast"
      occasion={today}
      icon={Clock}
      text={t('prompts.unended', { date: formatShortDate(fast.date) })}
      actions={[{ label: t('prompts.sayWhen'), onPress: () => openUnendedFast(fast) }]}
    />
  );
}
