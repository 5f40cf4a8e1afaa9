import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { removeSharedFiles, shareFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('keeps a shared file for the app that takes it, until it is removed', async () => {
  const fill = async (write) => [7, 8].forEach((byte) => write(Uint8Array.of(byte)));
  await shareFile({ name: 'export.zip', mimeType: 'application/zip', fill });
  const file = new File(shareAsync.mock.lastCall[0]);
  expect([...(await file.bytes())]).toEqual([7, 8]);
  removeSharedFiles();
  expect(file.exists).toBe(false);
});
