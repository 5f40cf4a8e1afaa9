import { File, Paths } from 'expo-file-system';
import { photoFiles } from './photoFiles';

const FETCHED = `data:image/jpeg;base64,${btoa('from the server')}`;

const contentOf = async (files, name) => new File(await files.uriOf(name)).text();

test('a photo from the camera outlives its cache file, and a fetched one is kept too', async () => {
  const files = photoFiles('ana');
  const cached = new File(Paths.cache, 'shot.jpg');
  cached.write('from the camera');
  await files.keep('taken', cached.uri);
  await files.keep('fetched', FETCHED);
  cached.delete();

  expect(await contentOf(files, 'taken')).toBe('from the camera');
  expect(await contentOf(files, 'fetched')).toBe('from the server');
});

test('removing can be repeated, and spares another account', async () => {
  const [ana, bea] = [photoFiles('ana'), photoFiles('bea')];
  await ana.keep('lunch', FETCHED);
  await bea.keep('lunch', FETCHED);
  await ana.removeAll();
  await ana.removeAll();
  await ana.remove('lunch');

  expect(await ana.uriOf('lunch')).toBeUndefined();
  expect(await contentOf(bea, 'lunch')).toBe('from the server');
});
