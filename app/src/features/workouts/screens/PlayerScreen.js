import { routineById, playbackSummary, playbackView } from '@demilune/core/workouts';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { doneFeedback } from '@/services/haptics';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { useNow } from '@/shared/hooks/useNow';
import { useToday } from '@/storage';
import { CurrentStep } from '../components/CurrentStep';
import { PlayerControls } from '../components/PlayerControls';
import { WorkoutStats } from '../components/WorkoutStats';
import { currentWorkout } from '../currentWorkout';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { usePauseWhenAway } from '../hooks/usePauseWhenAway';

// A step starts between two seconds of the clock, so once a second would show its numbers late.
const TICK_MS = 250;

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
  usePauseWhenAway(!view.paused && !view.finished);

  useEffect(() => {
    if (view.index > 0) doneFeedback();
  }, [view.index]);

  if (!view.finished) {
    return (
      <Screen closes title={title} footer={<PlayerControls paused={view.paused} />}>
        <CurrentStep view={view} steps={session.steps.length} />
      </Screen>
    );
  }
  const done = playbackSummary(session, now, kg);
  const ending = done.minutes > 0 ? 'done' : 'skipped';
  return (
    <Screen closes title={title} footer={<Button label={t('finish.checkIn')} onPress={checkIn} />}>
      <EmptyState
        icon={Check}
        color="friendly"
        title={t(`finish.${ending}Title`)}
        body={t(`finish.${ending}Body`)}
      >
        <WorkoutStats {...done} />
      </EmptyState>
    </Screen>
  );
}
