import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'shared');

/** Hands `bytes` to the share sheet as a file. The app she picks may read it long after. */
export async function shareFile({ name, mimeType, bytes }) {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

/** Removes the copies that sharing left on the phone. */
export function removeSharedFiles() {
  if (folder().exists) folder().delete();
}
