import { Directory, File, Paths } from 'expo-file-system';

/** `source` is a photo's bytes or its uri. */
async function copyInto(file, source) {
  if (typeof source !== 'string') file.write(source);
  else if (source.startsWith('data:'))
    file.write(source.slice(source.indexOf(',') + 1), { encoding: 'base64' });
  else await new File(source).copy(file, { overwrite: true });
}

/**
 * One account's photos, among the app's documents, which the system never clears.
 * plugins/withPhotosOutOfBackup.cjs keeps the folder out of the iCloud backup.
 */
export function photoFiles(uid) {
  const folder = () => new Directory(Paths.document, 'photos', uid);
  const fileOf = (name) => new File(folder(), `${name}.jpg`);

  return {
    async keep(name, source) {
      folder().create({ intermediates: true, idempotent: true });
      // It takes its name only when whole, so that half a photo is never shown or uploaded.
      const partial = new File(folder(), `${name}.partial`);
      await copyInto(partial, source);
      await partial.move(fileOf(name), { overwrite: true });
    },
    uriOf: async (name) => (fileOf(name).exists ? fileOf(name).uri : undefined),
    async remove(name) {
      if (fileOf(name).exists) fileOf(name).delete();
    },
    async removeAll() {
      if (folder().exists) folder().delete();
    },
  };
}
