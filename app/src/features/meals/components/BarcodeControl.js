import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { BarcodeSheet } from '@/features/camera';
import { Chip } from '@/shared/components/Chip';
import { IconButton } from '@/shared/components/IconButton';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { openSheet } from '@/shared/overlays';

/** A food's barcode, as a control for FormField. */
export function BarcodeControl({ value, onChange }) {
  const { t } = useTranslation('meals');
  const add = async () => onChange((await openSheet(BarcodeSheet, { withCamera: true })) ?? '');
  return value ? (
    <Row spread>
      <Text variant="small" color="secondary">
        {t('ownFood.barcode', { barcode: value.replace(/^0{5}/, '') })}
      </Text>
      <IconButton plain icon={X} label={t('ownFood.removeBarcode')} onPress={() => onChange('')} />
    </Row>
  ) : (
    <Row>
      <Chip icon={ScanBarcode} label={t('ownFood.addBarcode')} onPress={add} />
    </Row>
  );
}
