import { aMealItem } from '@demilune/core/testing';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { accountValue, log } from '@/storage';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  const permission = [{ granted: true }, async () => {}, async () => {}];
  return {
    useCameraPermissions: () => permission,
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const fill = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);
const expectNoKcal = () => expect(screen.queryByText(/kcal|calories/i)).toBeNull();

async function scan(type, data) {
  const camera = await screen.findByTestId('camera');
  await act(async () => fireEvent(camera, 'barcodeScanned', { type, data }));
}

it('explains a misread barcode, and knows a saved one in the form that another phone reports', async () => {
  await renderApp();
  await act(() =>
    log.add('ownFoods', { ...aMealItem('Mints', 10, 40, 0, 10, 0), barcode: '0042100005264' }),
  );
  await press('Quick add');
  await press('Scan a pack');
  await scan('upc_e', '04252615');
  expect(await screen.findByText(/barcode didn’t read properly/)).toBeOnTheScreen();
  await scan('upc_e', '04252614');
  await press('Log it');
  expect(await screen.findByText('Eaten 40')).toBeOnTheScreen();
});

it('takes up a late answer from Home, and has her confirm it without showing hidden kcal', async () => {
  await renderApp({ profile: { hideNumbers: true } });
  const figures = { kcal: 275, proteinG: 11, carbsG: 60, fatG: 8 };
  const request = {
    id: 'late',
    askedAt: Date.now(),
    purpose: 'panel',
    subject: 'panel/pack',
    photo: { photoId: 'photo' },
    opens: { screen: 'Pack', params: { scanId: 'pack', barcode: '9520123456788' } },
    answer: { figures, basis: '100g', unit: 'g', addsUp: false, doubts: Object.keys(figures) },
  };
  await act(() => accountValue('aiRequests').set([request]));
  await press(/^Your nutrition panel/);
  await fill('Name', 'Oats');
  await press('Log it');
  expect(await screen.findByText('Check the figures, then tap this.')).toBeOnTheScreen();
  expectNoKcal();
  expect(await log.read('ownFoods')).toEqual([]);

  await press('They match the pack', 'checkbox');
  await press('Log it');
  await screen.findByText(/logged: 100\sg Oats/);
  expect(await log.read('ownFoods')).toMatchObject([{ kcal: 356, barcode: '9520123456788' }]);
  expect(accountValue('aiRequests').get()).toEqual([]);
});
