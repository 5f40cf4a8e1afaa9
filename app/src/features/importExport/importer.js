import { t } from 'i18next';
import { reportUnexpected, showToast } from '@/shared/overlays';
import { accountValue, keepPhoto, log, withSyncPaused } from '@/storage';
import { createImporter } from './createImporter';

export const importer = createImporter({
  log,
  keepPhoto,
  withSyncPaused,
  unfinished: accountValue('unfinishedImport'),
});

/** For start-up. Closing the log ends it, so there is nothing to stop. */
export function undoInterruptedImport() {
  importer.recover().then((interrupted) => {
    if (interrupted && !interrupted.isUndo) showToast(t('importExport:interrupted'));
  }, reportUnexpected);
  return () => {};
}
