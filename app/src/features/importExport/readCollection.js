import { addDays } from '@demilune/core/dates';

const PAGE_SIZE = 150;
const PAGES_AT_HALFWAY = 30;

/** All that a collection holds, deletion markers too, read in pages so that the app never freezes. */
export async function readCollection(log, collection, onProgress) {
  const pages = [];
  for (let to; ;) {
    const [oldest] = await log.read(collection, { raw: true, to, latest: PAGE_SIZE });
    if (!oldest) return pages.reverse().flat();
    pages.push(await log.read(collection, { raw: true, from: oldest.date, to }));
    to = addDays(oldest.date, -1);
    // How many pages there are is not known, so the bar slows as it goes.
    await onProgress?.(pages.length / (pages.length + PAGES_AT_HALFWAY));
  }
}
