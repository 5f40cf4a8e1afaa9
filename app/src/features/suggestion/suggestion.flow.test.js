import { atClock, stampOf } from '@demilune/core/dates';
import { aMealItem } from '@demilune/core/testing';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { log, useToday } from '@/storage';
import { renderApp } from '@/testing/renderApp';

jest.mock('../../../../core/src/nutrition/data/foods.generated.js', () => {
  throw new Error('The suggestion loaded the food table');
});

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

it('suggests in each mode, and logs a usual in one tap, without loading the food table', async () => {
  jest.useFakeTimers({ now: atClock('2027-01-05', '12:30'), advanceTimers: true });
  await renderApp();
  const items = [aMealItem('Poke bowl', 420, 449, 37, 50, 11)];
  const eatenAt = stampOf(atClock('2027-01-04', '13:00'));
  await act(() => log.add('meals', { eatenAt, type: 'lunch', source: 'text', items }));

  await press('radio', 'Buying');
  expect(await screen.findByText(/^[^·]+, about \d+ kcal$/)).toBeOnTheScreen();
  await press('radio', 'My usuals');
  await press('button', 'Log Poke bowl');
  await waitFor(() => expect(useToday.getState().eaten.kcal).toBe(449));
});
