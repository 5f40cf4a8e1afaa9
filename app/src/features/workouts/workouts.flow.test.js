import { dateOf, DAY, MINUTE } from '@demilune/core/dates';
import { MOVES, routineById, ROUTINES, startSession } from '@demilune/core/workouts';
import { act, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp';
import { log } from '../../storage';
import { CLIPS } from './clips';
import { COVER_MOVES } from './covers';
import { currentWorkout } from './currentWorkout';

const mockPlayer = {
  status: 'readyToPlay',
  play: jest.fn(),
  pause: jest.fn(),
  addListener: () => ({ remove() {} }),
};
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: (_source, setUp) => setUp(mockPlayer),
}));

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

it('has a clip for every move, and covers each routine with one of its own', () => {
  expect(Object.keys(CLIPS).sort()).toEqual(Object.keys(MOVES).sort());
  for (const { id, steps } of ROUTINES)
    expect(steps.map(({ moveId }) => moveId)).toContain(COVER_MOVES[id]);
});

it('plays a silent loop for each step, and pauses it with the timer', async () => {
  await renderApp();
  await press('tab', 'Workouts');
  await press('button', /^Desk break/);
  await press('button', 'Start workout');
  expect(await screen.findByText('Step 1 of 9')).toBeOnTheScreen();
  expect(mockPlayer).toMatchObject({ loop: true, muted: true, audioMixingMode: 'mixWithOthers' });
  expect(mockPlayer.play).toHaveBeenCalled();

  await press('button', 'Skip step');
  await press('button', 'Pause');
  expect(screen.getByText('Step 2 of 9')).toBeOnTheScreen();
  expect(mockPlayer.pause).toHaveBeenCalled();
});

it('keeps a workout on the day she did it, when she closes the player days later', async () => {
  const endsBy = Date.now() - 2 * DAY;
  const session = startSession(routineById('desk-break'), endsBy - 5 * MINUTE);
  await renderApp();
  await act(() => currentWorkout.set({ id: 'earlier', routineId: 'desk-break', session, endsBy }));
  await press('tab', 'Workouts');
  await press('button', /^Pick up where you left off/);
  await press('button', 'Close');
  await press('button', 'Check in what I did');
  await screen.findByRole('tab', { name: 'Workouts' });
  expect(await log.read('workoutLogs')).toMatchObject([{ date: dateOf(endsBy), minutes: 5 }]);
});
