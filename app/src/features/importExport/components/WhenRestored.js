import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components/Notice';
import { useSyncStatus } from '@/storage';

/** With part of her log missing, an export would look whole and an import could double it. */
export function WhenRestored({ children }) {
  const { t } = useTranslation('importExport');
  const isRestored = useSyncStatus(({ restoring }) => restoring === null);
  return isRestored ? children : <Notice text={t('problems.stillRestoring')} />;
}
