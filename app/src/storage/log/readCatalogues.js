import { parseJson } from '../json.js';
import { catalogueOf, parseCatalogue } from './catalogue.js';

/**
 * The catalogue of each of `names` and of every other collection on this phone, by name.
 * `texts` are the keys that have been read already. A missing catalogue is rebuilt from the keys.
 */
export async function readCatalogues(names, { disk, keys, texts = new Map() }) {
  const textOf = async (key) => (texts.has(key) ? texts : await disk.read([key])).get(key);
  const stored = parseJson(await textOf(keys.collections));
  const listed = Array.isArray(stored) ? stored : [];
  const catalogues = new Map();
  for (const name of new Set([...names, ...listed]))
    catalogues.set(name, parseCatalogue(await textOf(keys.catalogue(name))));

  const missing = [...catalogues.keys()].filter((name) => !catalogues.get(name));
  const partitionKeys = missing.length > 0 ? await disk.keysUnder(keys.partitions) : [];
  for (const name of missing) {
    const prefix = keys.partition(name, '');
    const own = partitionKeys.filter((key) => key.startsWith(prefix));
    const slots = own.map((key) => key.slice(prefix.length));
    // One that was lost, rather than never made, counts as behind until the server says otherwise.
    catalogues.set(name, catalogueOf(slots, listed.includes(name) ? 1 : 0));
  }
  await disk.writeOrDefer(
    missing.map((name) => [keys.catalogue(name), JSON.stringify(catalogues.get(name))]),
    catalogues.size > listed.length
      ? [[keys.collections, JSON.stringify([...catalogues.keys()])]]
      : [],
  );
  return catalogues;
}
