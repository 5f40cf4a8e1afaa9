import { stampOf } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { COLLECTION_NAMES } from '@demilune/core/records';
import { strToU8, zipSync } from 'fflate';
import { shareFile } from '@/services/shareFile';
import { log, useSyncStatus } from '@/storage';
import { exportFiles } from './exportFiles';

export async function shareExport() {
  if (useSyncStatus.getState().restoring !== null) throw new Problem('stillRestoring');
  const kinds = await Promise.all(
    COLLECTION_NAMES.map(async (name) => [name, await log.read(name)]),
  );
  const files = Object.entries(exportFiles(Object.fromEntries(kinds), stampOf(Date.now())));
  const bytes = zipSync(Object.fromEntries(files.map(([name, text]) => [name, strToU8(text)])), {
    level: 1,
  });
  await shareFile({ name: 'demilune-export.zip', mimeType: 'application/zip', bytes });
}
