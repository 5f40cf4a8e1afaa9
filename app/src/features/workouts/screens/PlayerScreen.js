import { routineById, playbackSummary, playbackView } from '@demilune/core/workouts';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { doneFeedback } from '@/services/haptics';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { useNow } from '@/shared/hooks/useNow';
import { deviceValue, useToday } from '@/storage';
import { CurrentStep } from '../components/CurrentStep';
import { PlayerControls } from '../components/PlayerControls';
import { WorkoutFinish } from '../components/WorkoutFinish';
import { currentWorkout } from '../currentWorkout';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { usePauseWhenAway } from '../hooks/usePauseWhenAway';

// A step starts between two seconds of the clock, so once a second would show its numbers late.
const TICK_MS = 250;

const voiceMuted = deviceValue('workoutVoiceMuted');

export function PlayerScreen() {
  const workout = currentWorkout.use();
  const checkIn = useLeaveGuard();
  return workout && <Player workout={workout} checkIn={checkIn} />;
}

function Player({ workout: { routineId, session }, checkIn }) {
  const { t } = useTranslation('workouts');
  const kg = useToday((today) => today.kg);
  const now = useNow(TICK_MS);
  const view = playbackView(session, now);
  const { title } = routineById(routineId);
  const muted = voiceMuted.use();
  usePauseWhenAway(!view.paused && !view.finished);
  useAnnouncements(view, muted);

  useEffect(() => {
    if (view.index > 0) doneFeedback();
  }, [view.index]);

  if (view.finished) {
    return (
      <Screen
        closes
        title={title}
        footer={<Button label={t('finish.checkIn')} onPress={checkIn} />}
      >
        <WorkoutFinish {...playbackSummary(session, now, kg)} />
      </Screen>
    );
  }
  return (
    <Screen
      closes
      title={title}
      action={
        <IconButton
          icon={muted ? VolumeX : Volume2}
          label={t(muted ? 'player.unmute' : 'player.mute')}
          onPress={() => voiceMuted.set(!muted)}
        />
      }
      footer={<PlayerControls paused={view.paused} />}
    >
      <CurrentStep view={view} steps={session.steps.length} muted={muted} />
    </Screen>
  );
}
