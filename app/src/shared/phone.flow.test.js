// What only a phone shows: its keyboard, its screen reader and its own dialogs.
import { Problem } from '@demilune/core/problems';
import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, Keyboard, ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { deviceValue } from '@/storage';
import { ProblemNotice } from './components/Notice';
import { Screen } from './components/Screen';
import { Sheet } from './components/Sheet';
import { TextField } from './components/TextField';
import { setUpCopy } from './copy';
import { closeSheets, openSheet, showToast } from './overlays';
import { SheetHost } from './overlays/SheetHost';
import { useSheets } from './overlays/sheets';
import { ThemeProvider } from './theme';

setUpCopy({});
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  useSheets.setState({ sheets: [] });
});

const draw = (view) => render(<SheetHost>{view}</SheetHost>, { wrapper: ThemeProvider });
const openASheet = () => act(() => void openSheet(Sheet, { title: 'Weight' }));

/** Raises the keyboard under a view scrolled by 20 that ends at 400, and gives where it scrolls. */
async function raiseKeyboard(box, { isInside = true } = {}) {
  const scroller = Object.assign(screen.UNSAFE_getByType(ScrollView).instance, {
    scrollTop: 20,
    scrollTo: jest.fn(),
    contains: () => isInside,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
  });
  TextInput.State = { currentlyFocusedInput: () => ({ getBoundingClientRect: () => box }) };
  for (const [, listener] of KeyboardEvents.addListener.mock.calls) listener();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return scroller.scrollTo.mock.lastCall?.[0].y;
}

it.each([
  ['a covered field and its error come into view', { top: 500, bottom: 550 }, 202],
  ['a field in view stays where it is', { top: 150, bottom: 200 }, undefined],
  ['a very tall field keeps its top in view', { top: 200, bottom: 900 }, 120],
])('in a sheet with the keyboard up, %s', async (_, box, scrolledTo) => {
  draw();
  openASheet();
  expect(await raiseKeyboard(box)).toBe(scrolledTo);
});

it('leaves a sheet alone while she types in another over it', async () => {
  draw();
  openASheet();
  expect(await raiseKeyboard({ top: 500, bottom: 550 }, { isInside: false })).toBeUndefined();
});

it('fits a sheet above the keyboard, and scrolls to its field', async () => {
  const snap = jest.spyOn(BottomSheet.prototype, 'snapToIndex');
  draw();
  openASheet();
  expect(await raiseKeyboard({ top: 500, bottom: 550 })).toBe(202);
  expect(snap).toHaveBeenCalledWith(0);
});

it('leaves the keyboard to the next field when a closed sheet ends its slide', () => {
  draw();
  openASheet();
  act(closeSheets);
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  act(screen.UNSAFE_getByType(BottomSheet).props.onClose);
  expect(dismiss).not.toHaveBeenCalled();
});

it('keeps a screen’s field and its error clear of the footer that rides on the keyboard', () => {
  draw(<Screen bare footer={<TextField label="Note" />} />);
  fireEvent(screen.getByText('Note'), 'layout', { nativeEvent: { layout: { height: 80 } } });
  expect(screen.UNSAFE_getByType(ScrollView).props.bottomOffset).toBe(112);
});

it('shows a toast once, on the top layer, and keeps it when its sheet closes', () => {
  draw(<Screen bare />);
  openASheet();
  act(() => showToast('Saved'));
  expect(screen.getAllByText('Saved', { includeHiddenElements: true })).toHaveLength(1);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(closeSheets);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

it('speaks a field’s error and a failed save', () => {
  draw(
    <>
      <TextField label="Weight" error="Fill this in to go on." />
      <ProblemNotice problem={new Problem('offline')} />
    </>,
  );
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Fill this in to go on.',
    'You’re offline. Connect and try again.',
  ]);
});

it('gives the system’s dialogs her chosen appearance, and hands it back', async () => {
  const tint = jest.spyOn(Appearance, 'setColorScheme');
  draw();
  await act(() => deviceValue('appearance').set('dark'));
  expect(tint).toHaveBeenLastCalledWith('dark');
  await act(() => deviceValue('appearance').set('system'));
  expect(tint).toHaveBeenLastCalledWith('unspecified');
});

it('hides a toast on time, though she has moved to another screen', async () => {
  draw(<Screen bare key="first" />);
  act(() => showToast('Saved'));
  await act(() => jest.advanceTimersByTimeAsync(4000));
  screen.rerender(
    <SheetHost>
      <Screen bare key="second" />
    </SheetHost>,
  );
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.queryByText('Saved')).toBeNull();
});
