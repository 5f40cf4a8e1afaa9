import { stampOf } from '@demilune/core/dates';
import { sessionSummary, sessionView, startSession } from '@demilune/core/workouts';
import { newId } from '../../services/ids';
import { accountValue, log, useToday } from '../../storage';

/** The workout under way, `{ id, routineId, session, endsBy }`, stored so that it outlasts a kill. */
export const currentWorkout = accountValue('workoutSession');

function keep(workout, session) {
  const now = Date.now();
  const endsBy = session.pausedAt ?? now + sessionView(session, now).totalSecondsLeft * 1000;
  return currentWorkout.set({ ...workout, session, endsBy });
}

export const startWorkout = (routine) =>
  keep({ id: newId(), routineId: routine.id }, startSession(routine, Date.now()));

/** Applies one of core's session moves, such as `skipStep`, as of now. */
export function steerWorkout(move) {
  const workout = currentWorkout.get();
  return keep(workout, move(workout.session, Date.now()));
}

export const dropWorkout = () => currentWorkout.set(null);

export const doneSoFar = ({ session }) =>
  sessionSummary(session, Date.now(), useToday.getState().kg);

/** The log takes the workout's own id, so however often she taps there is one. */
export const logWorkout = (workout) =>
  log.add('workoutLogs', {
    id: workout.id,
    workoutId: workout.routineId,
    // Checked in the next morning, it still belongs to the evening on which she did it.
    completedAt: stampOf(Math.min(Date.now(), workout.endsBy)),
    ...doneSoFar(workout),
  });
