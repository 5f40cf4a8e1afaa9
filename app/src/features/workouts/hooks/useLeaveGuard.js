import { resumePlayback, playbackView } from '@demilune/core/workouts';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openSheet, showProblem, showToast } from '@/shared/overlays';
import { LeaveSheet } from '../components/LeaveSheet';
import {
  currentWorkout,
  discardWorkout,
  doneSoFar,
  logWorkout,
  pauseWorkout,
  updateWorkout,
} from '../currentWorkout';

/** Gives `checkIn`. Leaving the player any other way first offers to keep what she did. */
export function useLeaveGuard() {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();

  async function end(choice) {
    if (choice === 'keep') {
      await logWorkout(currentWorkout.get());
      showToast(t('finish.saved'));
    }
    await discardWorkout();
  }

  async function settle() {
    const workout = currentWorkout.get();
    const { minutes } = doneSoFar(workout);
    if (minutes === 0) return end('discard');
    const { paused, finished } = playbackView(workout.session, Date.now());
    const running = !paused && !finished;
    await pauseWorkout();
    const choice = await openSheet(LeaveSheet, { minutes, finished });
    return choice ? end(choice) : running && updateWorkout(resumePlayback);
  }

  usePreventRemove(true, async ({ data }) => {
    if (currentWorkout.get()) await settle().catch(showProblem);
    if (!currentWorkout.get()) navigation.dispatch(data.action);
  });

  return async function checkIn() {
    await end('keep');
    navigation.goBack();
  };
}
