import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice, NoticeButton, ProblemNotice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { saveSettings, useToday } from '@/storage';
import { formatSpans, totalOf } from '../wording';

export function DoneStep({ flow: { step, problem, undo }, ...screen }) {
  const { t } = useTranslation('importExport');
  const navigation = useNavigation();
  const tracksCycle = useToday((today) => today.profile.cycleTracking);
  const { summary, damagedPhotos } = step;
  const hasPeriods = summary.added.some(({ collection }) => collection === 'periods');
  const records = t('counts.records', { count: totalOf(summary.added) });
  useAnnouncement(t('done.title'));

  const footer = (
    <>
      <ProblemNotice problem={problem} />
      <Button label={t('actions.done')} onPress={() => navigation.popToTop()} />
      <Button kind="quiet" label={t('undo.open')} onPress={() => void undo(summary)} />
    </>
  );
  return (
    <Screen footer={footer} {...screen}>
      <EmptyState
        icon={Check}
        color="friendly"
        title={t('done.title')}
        body={`${records}\n${formatSpans(summary.added)}`}
      />
      {damagedPhotos > 0 && (
        <Notice color="caution" text={t('done.damagedPhotos', { count: damagedPhotos })} />
      )}
      {hasPeriods && !tracksCycle && (
        <Notice icon={Droplet} color="cycle" text={t('done.cycleOff')}>
          <NoticeButton
            label={t('done.trackCycle')}
            onPress={() =>
              saveSettings({ profile: { cycleTracking: true }, plan: { cycleAdjust: true } })
            }
          />
        </Notice>
      )}
    </Screen>
  );
}
