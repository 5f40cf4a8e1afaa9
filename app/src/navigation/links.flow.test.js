import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/App';
import { FASTING_URL } from '@/features/widgets';
import { openMembersLog } from '@/testing/renderApp';

it('opens Fasting from a widget, however slowly the phone starts', async () => {
  Linking.getInitialURL.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 500, FASTING_URL)),
  );
  await openMembersLog();
  render(<App />);
  expect(await screen.findByRole('tab', { name: 'Fasting' })).toBeSelected();
});
