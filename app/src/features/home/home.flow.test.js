import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';

it('opens on Home with no network, and offers both cameras under +', async () => {
  await renderApp();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Quick add' }));
  expect(screen.getByRole('button', { name: 'Meal camera' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ingredient scan' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
});
