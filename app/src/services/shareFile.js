import { Problem } from '@demilune/core/problems';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'shared');

function write(handle, bytes) {
  try {
    handle.writeBytes(bytes);
  } catch (cause) {
    throw new Problem('fileNotWritten', {}, { cause });
  }
}

/**
 * Has `fill(write)` write a file's bytes, hands the file to the share sheet, and gives what `fill`
 * gave. The app that she picks may read the file long after.
 */
export async function shareFile({ name, mimeType, fill }) {
  removeSharedFiles();
  const file = new File(folder(), name);
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  const result = await fill((bytes) => write(handle, bytes))
    .finally(() => handle.close())
    .catch((error) => {
      file.delete();
      throw error;
    });
  await shareAsync(file.uri, { mimeType });
  return result;
}

/** Removes the copies that sharing left on the phone. */
export function removeSharedFiles() {
  if (folder().exists) folder().delete();
}
