import { Directory, File, Paths } from 'expo-file-system';

async function copyInto(file, uri) {
  if (uri.startsWith('data:')) file.write(uri.slice(uri.indexOf(',') + 1), { encoding: 'base64' });
  else await new File(uri).copy(file, { overwrite: true });
}

/** One account's photos, among the app's documents, which the system never clears. */
export function photoFiles(uid) {
  const folder = () => new Directory(Paths.document, 'photos', uid);
  const fileOf = (name) => new File(folder(), `${name}.jpg`);

  return {
    async keep(name, uri) {
      folder().create({ intermediates: true, idempotent: true });
      // It takes its name only when whole, so that half a photo is never shown or uploaded.
      const partial = new File(folder(), `${name}.partial`);
      await copyInto(partial, uri);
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
