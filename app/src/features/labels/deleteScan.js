import { t } from 'i18next';
import { removeWithUndo } from '@/shared/overlays';

export const deleteScan = (scan) => removeWithUndo('scans', scan, t('labels:result.deleted'));
