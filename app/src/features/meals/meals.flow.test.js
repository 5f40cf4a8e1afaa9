import { aMealItem } from '@demilune/core/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { log } from '@/storage';
import { renderApp } from '@/testing/renderApp';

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

it('neither asks for nor shows the kcal of her own food if she hides them', async () => {
  await renderApp({ profile: { hideNumbers: true } });
  const flapjack = { id: 'flapjack', ...aMealItem('Flapjack', 60, 273, 0, 0, 0) };
  await act(() => log.add('ownFoods', flapjack));
  await press('Quick add');
  await press(SEARCH);
  await press('My foods', 'tab');
  await press('Edit Flapjack');
  await fill('Name', 'Oat bar');
  expect(screen.queryByDisplayValue('273')).toBeNull();
  await press('Save');
  await screen.findByRole('button', { name: 'Edit Oat bar' });

  await press('New food');
  await fill('Name', 'Granola');
  expect(screen.queryByLabelText('Calories')).toBeNull();
  await fill('Serving', '45');
  await fill('Protein', '4');
  await fill('Carbs', '28');
  await press('Save');
  expect(await screen.findByText('Needed, even if 0.')).toBeOnTheScreen();
  await fill('Fat', '8');
  await press('Save');
  await screen.findByRole('button', { name: 'Save meal' });
  const foods = await log.read('ownFoods');
  expect(Object.fromEntries(foods.map(({ name, kcal }) => [name, kcal]))).toEqual({
    'Oat bar': 273,
    Granola: 200,
  });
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
