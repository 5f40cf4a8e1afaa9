import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands `bytes` to the share sheet as a file. The app she picks may read it long after. */
export async function shareFile({ name, mimeType, bytes }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
