import { DAY } from '@demilune/core/dates';
import { aMealItem } from '@demilune/core/testing';
import { act, screen, userEvent } from '@testing-library/react-native';
import { saveMeal } from '@/features/meals';
import { membershipStatus } from '@/features/membership';
import { log } from '@/storage';
import { renderApp } from '@/testing/renderApp';
import { addRequest } from './requests';

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

it('offers an answer again when she undoes replacing her foods, or discarding it', async () => {
  await renderApp();
  await act(() => saveMeal({ id: 'lunch', items: [aMealItem('Toast', 30, 85, 3, 16, 1)] }));
  const [meal] = await log.read('meals');
  await act(() =>
    addRequest({
      id: 'late',
      purpose: 'meal',
      subject: 'mealPhoto/lunch',
      photo: {},
      opens: { screen: 'MealAnswer', params: { meal } },
      answer: { items: [aMealItem('Soup', 300, 150, 6, 20, 5)] },
    }),
  );
  await press(/^Your meal photo/);
  for (const mistake of ['Replace mine', 'Don’t use these foods']) {
    await press(mistake);
    expect(screen.queryByText('Seen in your photo')).toBeNull();
    await press('Undo');
  }
  await press('Add to mine');
  await press('Save changes');
  await screen.findByText('Meal updated');
  expect(await log.read('meals')).toMatchObject([{ items: [{ name: 'Toast' }, { name: 'Soup' }] }]);
});

it('offers no AI recipe while the server has no model', async () => {
  await renderApp();
  await press('Recipes', 'tab');
  await press('Fridge', 'tab');
  expect(screen.getByText(/the AI can’t write a recipe/)).toBeOnTheScreen();
  const allowance = { subscriber: false, used: 0, resetsAt: Date.now() + DAY };
  await act(() => membershipStatus.set({ aiProvider: null, allowance }));
  expect(screen.queryByText(/the AI can’t write a recipe/)).toBeNull();
});
