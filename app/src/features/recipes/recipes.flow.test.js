import { quickItem } from '@demilune/core/meals';
import { ownRecipe, RECIPES } from '@demilune/core/recipes';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { saveMeal } from '@/features/meals';
import { useToday } from '@/storage';
import { renderApp } from '@/testing/renderApp';
import { ART } from './art';

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

it('has a picture for every recipe', () => {
  for (const {
    art: [dish, garnish],
  } of [...RECIPES, ...RECIPES.map(ownRecipe)]) {
    expect(ART).toHaveProperty([dish, 'tint']);
    expect(ART).toHaveProperty(garnish);
  }
});

it('logs the recipe that Home suggests', async () => {
  await renderApp();
  await userEvent.press(screen.getByTestId('meal-tip'));
  await press('Log as meal');
  await press(/^Log \d+ kcal$/);
  await waitFor(() => expect(useToday.getState().eaten.kcal).toBeGreaterThan(0));
});

it('still welcomes her to eat when no recipe fits what is left', async () => {
  await renderApp();
  await act(() => saveMeal({ items: [quickItem({ name: 'Feast', kcal: 2000 })] }));
  await press('Recipes', 'tab');
  await press('Fits what I have left', 'checkbox');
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
