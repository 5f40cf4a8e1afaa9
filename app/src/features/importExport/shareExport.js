import { dateOf, stampOf } from '@demilune/core/dates';
import { writeExport } from '@demilune/core/export';
import { isProblem, Problem } from '@demilune/core/problems';
import { partOf, withParts } from '@demilune/core/steps';
import { useSession } from '@/features/account';
import { readFileBytes } from '@/services/files';
import { shareFile } from '@/services/shareFile';
import { log, photoUri } from '@/storage';
import { readHeld } from './readHeld';

const RATE_LIMIT_PAUSE_MS = 5000;

async function readEverything(onProgress) {
  const records = {};
  for (const [collection, onPart] of withParts(await log.collections(), () => 1, onProgress)) {
    const held = await readHeld(collection, onPart);
    records[collection] = held.filter(({ deleted }) => !deleted);
  }
  return records;
}

/** Her phone's copy, or else the server's. Null if it has yet to leave another of her phones. */
async function readPhoto(photo) {
  try {
    return await readFileBytes(await photoUri(photo));
  } catch (error) {
    if (isProblem(error, 'offline')) throw new Problem('photosNeedConnection');
    if (isProblem(error, 'photoMissing')) return null;
    if (!isProblem(error, 'tooManyRequests')) throw error;
    await new Promise((resolve) => setTimeout(resolve, RATE_LIMIT_PAUSE_MS));
    return readPhoto(photo);
  }
}

/** Hands her export to the share sheet, and gives the number of `missingPhotos`. */
export async function shareExport({ withPhotos }, onProgress) {
  const now = Date.now();
  const contents = {
    exportedAt: stampOf(now),
    account: { address: useSession.getState().contact },
    records: await readEverything(partOf(onProgress, 0, 0.3)),
  };
  return shareFile({
    name: `demilune-${dateOf(now)}.zip`,
    mimeType: 'application/zip',
    fill: (write) =>
      writeExport(contents, {
        write,
        onProgress: partOf(onProgress, 0.3, 1),
        readPhoto: withPhotos && readPhoto,
      }),
  });
}
