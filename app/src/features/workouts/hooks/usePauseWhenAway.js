import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { reportUnexpected, showProblem } from '@/shared/overlays';
import { markWorkoutSeen, pauseWhereLastSeen, pauseWorkout } from '../currentWorkout';

// A crash or a flat battery gives no warning, so this is the most that she can lose to one.
const MARK_EVERY_MS = 5000;
const AWAY = ['inactive', 'background'];

/** Lets a workout that is `playing` run only while the player is in front of her. */
export function usePauseWhenAway(playing) {
  useFocusEffect(
    useCallback(() => {
      if (!playing) return undefined;
      const pause = () => pauseWorkout().catch(showProblem);
      const pauseIfAway = (state) => AWAY.includes(state) && pause();
      // She is away with it still playing only if the pause could not be stored.
      const mark = () =>
        AWAY.includes(AppState.currentState) ? pauseWhereLastSeen() : markWorkoutSeen();
      const marking = setInterval(() => mark().catch(reportUnexpected), MARK_EVERY_MS);
      const watch = AppState.addEventListener('change', pauseIfAway);
      return () => {
        clearInterval(marking);
        watch.remove();
        // Another screen has covered the player, or she has seen the workout to its end.
        pause();
      };
    }, [playing]),
  );
}
