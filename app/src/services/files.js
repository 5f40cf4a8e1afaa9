import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

export const readFileBytes = (uri) => new File(uri).bytes();

async function readRange(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** The files that she picks, as `{ name, size, read(offset, length) }`; none if she cancels. */
export async function pickFiles() {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, size: file.size, read: (offset, length) => readRange(file, offset, length) };
  });
}

/** Removes the copies that the picker made. */
export function removePickedFiles() {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  if (folder.exists) folder.delete();
}
