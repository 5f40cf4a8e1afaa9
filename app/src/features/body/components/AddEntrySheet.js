import { useTranslation } from 'react-i18next';
import { Sheet } from '@/shared/components/Sheet';
import { BodyShortcuts } from './BodyShortcuts';

export function AddEntrySheet({ close }) {
  const { t } = useTranslation('body');
  return (
    <Sheet title={t('add')}>
      <BodyShortcuts close={close} />
    </Sheet>
  );
}
