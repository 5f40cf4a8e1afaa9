import { stampOf } from '@demilune/core/dates';
import { pausePlayback, playbackSummary, beginPlayback } from '@demilune/core/workouts';
import { newId } from '@/services/ids';
import { accountValue, log, useToday } from '@/storage';

/**
 * The workout under way, `{ id, routineId, session, seenAt }`, stored so that it outlasts a kill.
 * `seenAt` is the last instant at which it is known to have been playing in front of her.
 */
export const currentWorkout = accountValue('workoutSession');

const keep = (workout, session) =>
  currentWorkout.set({ ...workout, session, seenAt: session.pausedAt ?? Date.now() });

export const startWorkout = (routine) =>
  keep({ id: newId(), routineId: routine.id }, beginPlayback(routine, Date.now()));

/** Applies one of core's session moves, such as `skipStep`, as of now. */
export function updateWorkout(move) {
  const workout = currentWorkout.get();
  return keep(workout, move(workout.session, Date.now()));
}

async function updateIfPlaying(move) {
  if (currentWorkout.get()?.session.pausedAt === null) await updateWorkout(move);
}

export const pauseWorkout = () => updateIfPlaying(pausePlayback);

export const markWorkoutSeen = () => updateIfPlaying((session) => session);

/** A workout that was playing when the app was killed earns nothing for the time since. */
export const pauseWhereLastSeen = () =>
  updateIfPlaying((session) => pausePlayback(session, currentWorkout.get().seenAt));

export const discardWorkout = () => currentWorkout.set(null);

export const doneSoFar = ({ session }) =>
  playbackSummary(session, Date.now(), useToday.getState().kg);

/** The log takes the workout's own id, so however often she taps there is one. */
export const logWorkout = (workout) =>
  log.add('workoutLogs', {
    id: workout.id,
    workoutId: workout.routineId,
    // Checked in the next morning, it still belongs to the evening on which she did it.
    completedAt: stampOf(Math.min(Date.now(), workout.seenAt)),
    ...doneSoFar(workout),
  });
