import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The server half of MediaStore, on a local folder. */
export function folderMedia(dataFolder) {
  const folderOf = (uid) => join(dataFolder, 'photos', `of-${encodeURIComponent(uid)}`);
  const fileOf = (uid, key) => join(folderOf(uid), `${key}.jpg`);
  return {
    async write(uid, key, jpeg) {
      await mkdir(folderOf(uid), { recursive: true });
      await writeFile(fileOf(uid, key), jpeg);
    },
    read: (uid, key) =>
      readFile(fileOf(uid, key)).catch((error) => {
        if (error.code !== 'ENOENT') throw error;
      }),
    remove: (uid, key) => rm(fileOf(uid, key), { force: true }),
    removeAll: (uid) => rm(folderOf(uid), { recursive: true, force: true }),
  };
}
