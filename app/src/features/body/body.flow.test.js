import { addDays, atClock } from '@demilune/core/dates';
import { aPeriod, aWeight } from '@demilune/core/testing';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { log, useToday } from '@/storage';
import { renderApp } from '@/testing/renderApp';
import { openWeightSheet } from './sheets';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const press = (name, role = 'button') => userEvent.press(screen.getByRole(role, { name }));

async function pickDate(date) {
  if (Platform.OS === 'android') await press(/^Date/);
  const picker =
    DateTimePickerAndroid.open.mock.lastCall?.[0] ?? screen.UNSAFE_getByType(DateTimePicker).props;
  await act(() => picker.onValueChange({}, new Date(atClock(date, '12:00'))));
}

it('backdates a weigh-in with the phone’s own picker, to before her start weight', async () => {
  await renderApp();
  const today = useToday.getState().date;
  await press('Quick add');
  await press('Weight');
  fireEvent.changeText(screen.getByDisplayValue('60'), '58,5');

  await pickDate(addDays(today, 1));
  await press('Save');
  expect(screen.getByText('That date hasn’t come yet.')).toBeOnTheScreen();
  await pickDate(addDays(today, -1));
  await press('Save');
  expect(await log.read('weights')).toMatchObject([{ kg: 58.5, date: addDays(today, -1) }]);

  await press('Body', 'tab');
  expect(screen.getByLabelText('60 kg, 0% of the way from 60 to 55 kg')).toBeOnTheScreen();
  expect(await screen.findByText(/Early days/)).toBeOnTheScreen();
});

it('ends a long period no sooner than she said, and then offers only to edit it', async () => {
  await renderApp({ profile: { cycleTracking: true } });
  const today = useToday.getState().date;
  await act(() => log.add('periods', aPeriod(addDays(today, -7))));
  await press('Not yet');
  for (const answer of ['End period', 'Save']) {
    await press('Quick add');
    await press('Period');
    await press(answer);
    expect(await log.read('periods')).toMatchObject([{ endDate: today }]);
  }
});

it('lets her correct a weigh-in that a flight west has left dated tomorrow', async () => {
  await renderApp();
  const date = addDays(useToday.getState().date, 1);
  const record = await act(() => log.add('weights', aWeight(date, 95)));
  await act(async () => openWeightSheet({ record }));
  fireEvent.changeText(screen.getByDisplayValue('95'), '59');
  await press('Save');
  expect(await log.read('weights')).toMatchObject([{ kg: 59, date }]);
});

it('asks before a weigh-in turns gentle mode on, and then says why it is on', async () => {
  await renderApp();
  await act(async () => openWeightSheet());
  fireEvent.changeText(screen.getByDisplayValue('60'), '46');
  await press('Save');
  await press('Change it');
  expect(await log.read('weights')).toEqual([]);

  await press('Save');
  await press('Yes, that’s right');
  await press('Body', 'tab');
  expect(await screen.findByText(/^Gentle mode is on, because your weight/)).toBeOnTheScreen();
});
