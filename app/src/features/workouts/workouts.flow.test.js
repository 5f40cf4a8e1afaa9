import { dateOf, DAY, MINUTE } from '@demilune/core/dates';
import { estimateKcal, MOVES, routineById, ROUTINES, beginPlayback } from '@demilune/core/workouts';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { AppState } from 'react-native';
import { navigationRef } from '@/shared/navigationRef';
import { log } from '@/storage';
import { renderApp } from '@/testing/renderApp';
import { CLIPS } from './clips';
import { COVER_MOVES } from './covers';
import { currentWorkout, doneSoFar } from './currentWorkout';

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

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

const realNow = Date.now;
afterEach(() => {
  Date.now = realNow;
});

function letPass(ms) {
  const earlier = Date.now;
  Date.now = () => earlier() + ms;
}

/** Tells only those who are still listening. */
const appBecomes = (state) =>
  act(async () => {
    const { calls, results } = AppState.addEventListener.mock;
    const listening = calls.filter((_, at) => results[at].value.remove.mock.calls.length === 0);
    await Promise.all(listening.map(([, tell]) => tell(state)));
  });

async function startDeskBreak() {
  await renderApp();
  await press('tab', 'Workouts');
  await press('button', /^Desk break/);
  await press('button', 'Start workout');
  await screen.findByText('Step 1 of 9');
}

async function expectPausedAfterTwoMinutes() {
  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.getByText('Step 4 of 9')).toBeOnTheScreen();
  expect(doneSoFar(currentWorkout.get()).minutes).toBe(2);
}

it('has a clip for every move, and covers each routine with one of its own', () => {
  expect(Object.keys(CLIPS).sort()).toEqual(Object.keys(MOVES).sort());
  for (const { id, steps } of ROUTINES)
    expect(steps.map(({ moveId }) => moveId)).toContain(COVER_MOVES[id]);
});

it('plays a silent loop for each step, and pauses it with the timer', async () => {
  await startDeskBreak();
  expect(mockPlayer).toMatchObject({ loop: true, muted: true, audioMixingMode: 'mixWithOthers' });
  expect(mockPlayer.play).toHaveBeenCalled();

  await press('button', 'Skip step');
  await press('button', 'Pause');
  expect(screen.getByText('Step 2 of 9')).toBeOnTheScreen();
  expect(mockPlayer.pause).toHaveBeenCalled();
});

it('speaks each move over her music, and falls silent when paused or muted', async () => {
  const [first, second, third] = routineById('desk-break').steps.map(
    ({ name, cue }) => `${name}. ${cue}`,
  );
  const lastCallOf = ({ mock }) => mock.invocationCallOrder.at(-1);
  const isSpeaking = () => lastCallOf(Speech.speak) > lastCallOf(Speech.stop);
  const cuesSpoken = () =>
    Speech.speak.mock.calls.map(([words]) => words).filter((words) => !/^\d/.test(words));
  Speech.speak.mockClear();
  await startDeskBreak();
  expect(Speech.speak).toHaveBeenCalledWith(
    first,
    expect.objectContaining({ useApplicationAudioSession: false }),
  );
  await press('button', 'Skip step');
  expect(isSpeaking()).toBe(true);

  await press('button', 'Mute the voice');
  await press('button', 'Skip step');
  expect(isSpeaking()).toBe(false);
  await press('button', 'Turn the voice on');
  await press('button', 'Pause');
  expect(isSpeaking()).toBe(false);
  expect(cuesSpoken()).toEqual([first, second, third]);
});

it.each(['background', 'inactive'])('earns nothing while the app is %s', async (state) => {
  await startDeskBreak();
  letPass(1.75 * MINUTE);
  await appBecomes(state);
  letPass(30 * MINUTE);
  await appBecomes('active');
  await expectPausedAfterTwoMinutes();

  await press('button', 'Resume');
  letPass(3.25 * MINUTE);
  await press('button', 'Check in');
  await screen.findByRole('tab', { name: 'Workouts' });
  expect(await log.read('workoutLogs')).toMatchObject([
    { minutes: 5, estKcal: estimateKcal(routineById('desk-break'), 60) },
  ]);
});

it('earns nothing while another screen covers the player', async () => {
  await startDeskBreak();
  letPass(1.75 * MINUTE);
  await act(async () => navigationRef.navigate('CheckIns'));
  letPass(30 * MINUTE);
  await act(async () => navigationRef.goBack());
  await expectPausedAfterTwoMinutes();
});

it('keeps noting that she is there, in case the app is killed', async () => {
  await startDeskBreak();
  letPass(MINUTE);
  const stillThereAt = Date.now();
  await waitFor(() => expect(currentWorkout.get().seenAt).toBeGreaterThanOrEqual(stillThereAt));
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('waits where she last saw it after a kill, and keeps only that much, on that day', async () => {
  const seenAt = Date.now() - 2 * DAY;
  const session = beginPlayback(routineById('desk-break'), seenAt - 1.75 * MINUTE);
  await renderApp();
  await act(() => currentWorkout.set({ id: 'earlier', routineId: 'desk-break', session, seenAt }));
  await press('tab', 'Workouts');
  await press('button', /^Pick up where you left off/);
  await expectPausedAfterTwoMinutes();
  await press('button', 'Close');
  await press('button', 'Check in what I did');
  await screen.findByRole('tab', { name: 'Workouts' });
  expect(await log.read('workoutLogs')).toMatchObject([{ date: dateOf(seenAt), minutes: 2 }]);
});
