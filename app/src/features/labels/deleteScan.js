import { t } from 'i18next';
import { showUndo } from '../../shared/overlays';
import { log } from '../../storage';

export async function deleteScan(scan) {
  await log.remove('scans', scan);
  showUndo(t('labels:result.deleted'), () => log.restore('scans', scan));
}
