import { MY_FITNESS_PAL, zipOf } from '@demilune/core/imports/testing';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

it('imports a zip from the phone’s picker, removes its copy, and exports to the share sheet', async () => {
  const picked = new File(Paths.cache, 'DocumentPicker', 'copy.zip');
  picked.create({ intermediates: true });
  picked.write(zipOf(MY_FITNESS_PAL));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'export.zip', uri: picked.uri }] });

  await renderApp();
  for (const name of ['Settings', /^Import my history/, 'Choose files', 'Add 7 records', 'Done'])
    await press(name);
  await waitFor(() => expect(picked.exists).toBe(false));

  for (const name of ['Settings', /^Export my records/, 'Export']) await press(name);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Export' });
  const files = unzipSync(await new File(shareAsync.mock.lastCall[0]).bytes());
  expect(JSON.parse(strFromU8(files['demilune.json'])).meals).toHaveLength(4);
});
