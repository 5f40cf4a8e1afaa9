import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp';
import { log } from '../../storage';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const SEARCH = 'Search or describe a meal';

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const fill = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

it('logs a typed meal and corrects it in the food log, with no kcal if she hides them', async () => {
  const expectNoKcal = () =>
    expect(screen.queryByText(/kcal/, { includeHiddenElements: true })).toBeNull();
  await renderApp({ profile: { hideNumbers: true } });
  await press('Quick add');
  await press(SEARCH);
  await fill(SEARCH, '2 eggs and 150 g rice');
  expectNoKcal();
  await press('Add these 2 foods');
  await press('Save meal');

  await press('Food log');
  await press(/^Egg/);
  await press(/^Egg, 100 g, Protein/);
  await press('More');
  expectNoKcal();
  await press('Done');
  await press('Change time');
  await press('Done');
  await press('Save changes');
  expect(await screen.findByText('Meal updated')).toBeOnTheScreen();
  expect(await log.read('meals')).toMatchObject([{ items: [{ grams: 125 }, { grams: 150 }] }]);
});

it('shows a failed save and loses nothing', async () => {
  await renderApp();
  await press('Quick calories');
  await fill('Calories', '450');
  const fullDisk = () => Promise.reject(new Error('database or disk is full'));
  await AsyncStorage.multiSet.withImplementation(fullDisk, async () => {
    await press('Save');
    expect(await screen.findByText(/this phone is full/)).toBeOnTheScreen();
  });

  await press('Save');
  expect(await screen.findByText('Eaten 450')).toBeOnTheScreen();
});
