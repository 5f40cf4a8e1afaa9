import { del, get, keys, set } from 'idb-keyval';

const objectUrls = new Map();

const blobOf = async (source) =>
  typeof source === 'string'
    ? (await fetch(source)).blob()
    : new Blob([source], { type: 'image/jpeg' });

async function removeKey(key) {
  await del(key);
  URL.revokeObjectURL(objectUrls.get(key));
  objectUrls.delete(key);
}

/** One account's photos, in the browser's IndexedDB. */
export function photoFiles(uid) {
  const prefix = `photos/${uid}/`;

  return {
    keep: async (name, source) => set(prefix + name, await blobOf(source)),
    async uriOf(name) {
      const key = prefix + name;
      const photo = await get(key);
      if (photo && !objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(photo));
      return objectUrls.get(key);
    },
    remove: (name) => removeKey(prefix + name),
    async removeAll() {
      await Promise.all((await keys()).filter((key) => key.startsWith(prefix)).map(removeKey));
    },
  };
}
