import { PLATES } from '@assets/plates/index.generated';
import { quickItem } from '@demilune/core/meals';
import { filterRecipes, RECIPES } from '@demilune/core/recipes';
import { FlashList } from '@shopify/flash-list';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { saveMeal } from '@/features/meals';
import { AboveKeyboard, ScrollViewWithFooter } from '@/shared/components/keyboard';
import { saveSettings, useToday } from '@/storage';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

it('has a rendered plate for every library recipe', () => {
  expect(Object.keys(PLATES)).toEqual(RECIPES.map(({ id }) => id));
  for (const load of Object.values(PLATES)) expect(load()).toBeDefined();
});

it('drops a kcal filter when she hides her numbers, and keeps the others', async () => {
  await renderApp();
  await press('Recipes', 'tab');
  await press('High protein', 'checkbox');
  await press('Under 250 kcal', 'checkbox');
  const listed = () => screen.UNSAFE_getByType(FlashList).props.data;
  expect(listed()).toEqual(filterRecipes(RECIPES, { highProtein: true, maxKcal: 249 }));
  await act(() => saveSettings({ profile: { hideNumbers: true } }));
  await waitFor(() => expect(listed()).toEqual(filterRecipes(RECIPES, { highProtein: true })));
});

it('keeps the screen awake on the recipe that Home suggests, and logs it by servings', async () => {
  await renderApp();
  expect(useKeepAwake).not.toHaveBeenCalled();
  await userEvent.press(screen.getByTestId('meal-tip'));
  expect(useKeepAwake).toHaveBeenCalled();
  await press('Log as meal');
  await press('Other', 'radio');
  await userEvent.paste(await screen.findByLabelText('Servings'), '0.75');
  expect(screen.queryByText('Grams')).toBeNull();
  await press('Done');
  expect(await screen.findByRole('radio', { name: '0.75' })).toBeChecked();
  await press(/^Log \d+ kcal$/);
  await waitFor(() => expect(useToday.getState().eaten.kcal).toBeGreaterThan(0));
});

it('still welcomes her to eat when no recipe fits what is left', async () => {
  await renderApp();
  await act(() => saveMeal({ items: [quickItem({ name: 'Feast', kcal: 2000 })] }));
  await press('Recipes', 'tab');
  await press('Fits today', 'checkbox');
  expect(await screen.findByText('Still hungry? Do eat')).toBeOnTheScreen();
});

it('offers library recipes for her chips while offline, with no kcal if she hides them', async () => {
  await renderApp({ profile: { hideNumbers: true } });
  await press('Recipes', 'tab');
  await press('Fridge', 'tab');
  await userEvent.paste(screen.getByLabelText('Ingredients'), 'lentils, spinach, avocado');
  await press('Add ingredients');
  await press(/Uses lentils, spinach, avocado/);
  expect(await screen.findByText('Cooked lentils')).toBeOnTheScreen();
  expect(screen.queryByText(/kcal/, { includeHiddenElements: true })).toBeNull();
});

it('makes room for the keyboard once around the fridge’s field', async () => {
  await renderApp();
  await press('Recipes', 'tab');
  await press('Fridge', 'tab');
  const around = [];
  for (let view = screen.getByLabelText('Ingredients'); view; view = view.parent)
    if ([AboveKeyboard, ScrollViewWithFooter].includes(view.type)) around.push(view.type);
  expect(around).toEqual([AboveKeyboard]);
});
