import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { App } from '@/App';
import { openLog, useSyncStatus, useToday } from '@/storage';
import { openMembersLog } from '@/testing/renderApp';

jest.mock('@react-native-community/datetimepicker', () => () => null);

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const adjust = (label, actionName) =>
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });

it('works with a screen reader and the phone’s back button, and lets her stay at her weight', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openMembersLog();
  await openLog('newcomer');
  useSyncStatus.setState({ firstPageLoaded: true });
  render(<App />);

  await screen.findByText('Year of birth');
  type('Year of birth', '1998');
  await press('Continue');
  adjust('Height ruler', 'increment');
  adjust('Height ruler', 'increment');
  expect(screen.getByLabelText('Height ruler')).toHaveAccessibilityValue({ text: '167 cm' });
  await act(async () => listen.mock.lastCall[1]());
  expect(screen.getByDisplayValue('1998')).toBeOnTheScreen();
  await press('Continue');
  type('Current weight', '60,5');
  await press('Continue');
  await press('Skip this question', 'radio');
  await press('Continue');
  await press('Stay at 60.5 kg');
  await press('Continue');
  await press(/^Lightly active/, 'radio');
  for (const name of ['Continue', 'Continue', 'Continue', 'Continue', 'Open Demilune'])
    await press(name);

  expect(await screen.findByRole('button', { name: 'Quick add' })).toBeOnTheScreen();
  expect(useToday.getState()).toMatchObject({
    profile: { heightCm: 167, targetWeightKg: 60.5, maintaining: true },
    offerMaintenance: false,
  });
});
