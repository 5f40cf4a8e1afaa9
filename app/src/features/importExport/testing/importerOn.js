import { planImport, readFiles } from '@demilune/core/imports';
import { NOON } from '../../../storage/testing/phones.js';
import { createImporter } from '../createImporter.js';
import { readCollection } from '../readCollection.js';

/** The importer of one of storage's test phones, with `run(pickedFiles)` for a whole import. */
export function importerOn({ log, values, photos, sync }) {
  const unfinished = {
    get: () => values.get('unfinishedImport'),
    set: (value) => values.set('unfinishedImport', value),
  };
  const importer = createImporter({
    log,
    unfinished,
    keepPhoto: photos.keep,
    withSyncPaused: sync.betweenExchanges,
  });
  const readHeld = (collection, onProgress) => readCollection(log, collection, onProgress);
  return {
    ...importer,
    async run(files, onProgress) {
      await importer.recover();
      const options = { now: NOON, readHeld, onProgress };
      const plan = await planImport(await readFiles(files, options), options);
      if (plan.summary.added.length > 0) await importer.store(plan, onProgress);
      return plan.summary;
    },
  };
}
