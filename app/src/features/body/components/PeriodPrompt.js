import { startPeriod } from '@demilune/core/cycle';
import { mondayOf, monthOf } from '@demilune/core/dates';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Prompt, useDismissal } from '@/shared/components/Prompt';
import { formatShortDate } from '@/shared/copy';
import { showUndo } from '@/shared/overlays';
import { log, saveSettings, todayInput, useToday } from '@/storage';
import { openPeriodSheet } from '../sheets';
import { predictionSentence } from '../wording';

const CyclePrompt = (props) => <Prompt icon={Droplet} color="cycle" {...props} />;

/** The one thing that Home asks about her period. `dueActions` join "Period started". */
export function PeriodPrompt({ dueActions = [] }) {
  const { t } = useTranslation('body');
  const today = useToday(useShallow(({ date, cycle, gentle }) => ({ date, cycle, gentle })));
  const { date, cycle, gentle } = today;
  const missed = { name: 'periodMissed', occasion: cycle.maybeMissed };
  const hasSeenMissed = useDismissal(missed.name, missed.occasion).isDismissed;

  async function logStart() {
    const period = await log.add('periods', startPeriod(todayInput()));
    showUndo(t('period.saved'), () => log.remove('periods', period));
  }

  async function goGentle() {
    await saveSettings({ profile: { gentleMode: true } });
    showUndo(t('prompts.gentleOn'), () => saveSettings({ profile: { gentleMode: false } }));
  }

  const started = { label: t('prompts.started'), onPress: logStart };
  const isDue = cycle.prompt === 'periodStarted';

  if (cycle.timing === 'absent') {
    const actions = [
      started,
      ...(gentle ? [] : [{ label: t('prompts.gentle'), onPress: goGentle }]),
    ];
    return (
      <CyclePrompt
        name="periodAbsent"
        occasion={monthOf(date)}
        text={predictionSentence(today)}
        actions={actions}
      />
    );
  }

  if (cycle.maybeMissed && !hasSeenMissed) {
    const add = () => openPeriodSheet({ startDate: cycle.maybeMissed });
    return (
      <CyclePrompt
        {...missed}
        text={t('prompts.missed', { date: formatShortDate(cycle.maybeMissed) })}
        actions={[{ label: t('prompts.addMissed'), onPress: add }, ...(isDue ? [started] : [])]}
        dismissLabel={t('prompts.noneMissed')}
      />
    );
  }

  if (isDue) {
    return (
      <CyclePrompt
        name="period"
        // Asking every day would only add to the worry of a late period.
        occasion={cycle.timing === 'due' ? date : mondayOf(date)}
        text={predictionSentence(today)}
        actions={[started, ...dueActions]}
        dismissLabel={t('prompts.notYet')}
      />
    );
  }

  if (cycle.prompt !== 'periodEnded') return null;
  const { startDate } = cycle.currentPeriod;
  const question =
    cycle.phase === 'period'
      ? {
          name: 'period',
          occasion: date,
          text: t('prompts.ended'),
          dismissLabel: t('prompts.notYet'),
        }
      : {
          name: 'periodEnd',
          occasion: startDate,
          text: t('prompts.whenEnded', { date: formatShortDate(startDate) }),
        };
  const end = { label: t('period.end'), onPress: () => openPeriodSheet({ step: 'end' }) };
  return <CyclePrompt {...question} actions={[end]} />;
}
