import { startPeriod } from '@demilune/core/cycle';
import Droplet from 'lucide-react-native/icons/droplet';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Chip } from '@/shared/components/Chip';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { formatShortDate } from '@/shared/copy';
import { showToast, showUndo } from '@/shared/overlays';
import { accountValue, log, saveSettings, todayInput, useToday } from '@/storage';
import { openPeriodSheet } from '../sheets';

const dismissed = accountValue('dismissedPrompts');

const questionsOf = ({ date, cycle, offerMaintenance, profile, kg }) => ({
  date,
  prompt: cycle.prompt,
  nextPeriod: cycle.nextPeriod,
  reachedKg: offerMaintenance ? profile.targetWeightKg : null,
  wantsToGain: profile.targetWeightKg > Math.max(kg, profile.startWeightKg),
});

/** What Home asks about her period and her target. */
export function BodyNotices() {
  const { t } = useTranslation('body');
  const { date, prompt, nextPeriod, reachedKg, wantsToGain } = useToday(useShallow(questionsOf));
  const aboutPeriod = {
    name: 'period',
    occasion: date,
    icon: Droplet,
    color: 'cycle',
    no: t('prompts.notYet'),
  };

  async function logStart() {
    const period = await log.add('periods', startPeriod(todayInput()));
    showUndo(t('period.saved'), () => log.remove('periods', period));
  }

  async function maintain() {
    await saveSettings({ profile: { maintaining: true } });
    showToast(t('prompts.maintaining'));
  }

  return (
    <>
      {prompt === 'periodStarted' && (
        <Prompt
          {...aboutPeriod}
          text={t('prompts.due', { date: formatShortDate(nextPeriod) })}
          yes={t('prompts.started')}
          onYes={logStart}
        />
      )}
      {prompt === 'periodEnded' && (
        <Prompt
          {...aboutPeriod}
          text={t('prompts.ended')}
          yes={t('period.end')}
          onYes={openPeriodSheet}
        />
      )}
      {reachedKg && (
        <Prompt
          name="maintenance"
          occasion={reachedKg}
          icon={Sparkles}
          color="friendly"
          text={t(wantsToGain ? 'prompts.wantsToGain' : 'prompts.reached')}
          yes={t('prompts.maintain')}
          no={t('actions.notNow')}
          onYes={maintain}
        />
      )}
    </>
  );
}

/** A question that, once she says no, stays away until its `occasion` changes. */
function Prompt({ name, occasion, yes, no, onYes, ...notice }) {
  const answered = dismissed.use();
  if (answered[name] === occasion) return null;
  return (
    <Notice {...notice}>
      <Row wrap>
        <Chip label={yes} onPress={onYes} />
        <Chip label={no} onPress={() => dismissed.set({ ...answered, [name]: occasion })} />
      </Row>
    </Notice>
  );
}
