import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';

const mockRequest = jest.fn(() => Promise.reject(new Error('No activity')));
const mockRecheck = jest.fn();
jest.mock('expo-camera', () => ({ useCameraPermissions: () => [null, mockRequest, mockRecheck] }));

const button = (name) => screen.findByRole('button', { name });

it('keeps the library open to her while the phone cannot even ask for the camera', async () => {
  await renderApp({ profile: { aiConsent: true } });
  for (const name of ['Quick add', 'Meal camera', 'Try again'])
    await userEvent.press(await button(name));

  await button('Try again');
  expect(mockRequest).toHaveBeenCalledTimes(2);
  expect(await button('Photo library')).toBeEnabled();
});
