import { HOUR, stampOf } from '@demilune/core/dates';
import { aFast, aMeal } from '@demilune/core/testing';
import { act, screen, userEvent } from '@testing-library/react-native';
import { saveMeal } from '@/features/meals';
import { log, useToday } from '@/storage';
import { renderApp } from '@/testing/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name, disabled: false }));

it('starts earlier, ends, and finds the fast in her history', async () => {
  await renderApp();
  await press('Fasting', 'tab');
  await press('Start earlier');
  await press('Start fast');
  await press('End fast');
  expect(await screen.findByText(/^Fast ended after 1 h/)).toBeOnTheScreen();
  await press(/Ended early/);
  expect(screen.getByRole('heading', { name: 'Edit fast' })).toBeOnTheScreen();
  expect(await log.read('fasts')).toMatchObject([{ state: 'broken_early', targetHours: 16 }]);

  await press('Delete fast');
  await press('See all');
  expect(await screen.findByText(/No fasts this month/)).toBeOnTheScreen();
});

it('lets a meal end a fast only if it was eaten during it, and only if she agrees', async () => {
  const [before, start, during] = [12, 10, 1].map((ago) => stampOf(Date.now() - ago * HOUR));
  const logMeal = (eatenAt) => act(() => saveMeal({ eatenAt, items: aMeal(eatenAt, 300).items }));
  await renderApp();
  await act(() => log.add('fasts', aFast(start)));

  await logMeal(before);
  expect(screen.queryByText('End your fast?')).toBeNull();

  await logMeal(during);
  await press('Keep fasting');
  await press('Undo');
  expect(await log.read('meals')).toMatchObject([{ eatenAt: before }]);
  expect(await log.read('fasts')).toMatchObject([{ end: null }]);

  await logMeal(during);
  await press('End fast');
  expect(await screen.findByText('Fast ended after 9 h')).toBeOnTheScreen();
  expect(await log.read('fasts')).toMatchObject([{ end: during }]);
});

it('always keeps two low days, stores only what changed, and hides kcal if she asked', async () => {
  await renderApp({ profile: { hideNumbers: true } });
  await press('Fasting', 'tab');
  await press('Change plan');
  await press(/^5:2/, 'radio');
  for (const day of ['Mon', 'Mon', 'Sat']) await press(day, 'checkbox');
  expect(screen.queryByText(/kcal/)).toBeNull();
  await press('Save plan');

  expect(await screen.findByText('Mon and Sat')).toBeOnTheScreen();
  expect((await log.read('changes')).at(-1).plan).toEqual({ type: '5:2', lowDays: [1, 6] });
  expect(useToday.getState().fasting.canStart).toBe(false);
});

it('asks when she ate, rather than store days, when she ends a forgotten fast', async () => {
  await renderApp();
  await act(() => log.add('fasts', aFast(stampOf(Date.now() - 120 * HOUR))));
  await press('End fast');
  expect(await screen.findByRole('heading', { name: 'When did you eat?' })).toBeOnTheScreen();
  expect(await log.read('fasts')).toMatchObject([{ end: null }]);
});
