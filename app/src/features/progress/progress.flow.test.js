import { addDays } from '@demilune/core/dates';
import { aWeight } from '@demilune/core/testing';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { log, useToday } from '@/storage';
import { renderApp } from '@/testing/renderApp';

it('gives her pace over a chart with a kg scale, and a forecast only when she asks', async () => {
  await renderApp();
  const today = useToday.getState().date;
  const weights = [1, 2, 3, 4, 5, 6].map((week) =>
    aWeight(addDays(today, -7 * week), 60 + week / 2),
  );
  await act(() => log.addAll('weights', weights));

  await userEvent.press(screen.getByRole('button', { name: /^Progress/ }));
  expect(
    await screen.findByText(/^Down about 0.5 kg a week over the last 4\sweeks.$/),
  ).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'When might I arrive?' }));
  expect(await screen.findByText(/At this pace you would arrive/)).toBeOnTheScreen();

  const chart = screen.getByLabelText(/^Weight without water swings/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(screen.getByText('64 kg')).toBeOnTheScreen();
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 40 } });
  expect(screen.getByText('63.0 kg')).toBeOnTheScreen();
});
