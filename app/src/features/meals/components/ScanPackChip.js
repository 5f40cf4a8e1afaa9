import { useNavigation, useRoute } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components/Chip';
import { showProblem } from '@/shared/overlays';

/** Opens the pack camera, which comes back to this screen with a `scannedItem` for `onItem`. */
export function ScanPackChip({ onItem }) {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const scannedItem = params?.scannedItem;

  const take = useEffectEvent(async (item) => {
    navigation.setParams({ scannedItem: undefined });
    onItem(item);
  });
  useEffect(() => {
    if (scannedItem) take(scannedItem).catch(showProblem);
  }, [scannedItem]);

  return (
    <Chip
      icon={ScanBarcode}
      label={t('shortcuts.scan')}
      onPress={() => navigation.navigate('Pack', { addsTo: name })}
    />
  );
}
