import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useScanFood } from '@/features/packaged';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Row } from '@/shared/components/Stack';
import { useRecords } from '@/storage';
import { isWhole } from '../scans';

const Action = ({ leads, ...props }) => (
  <Button small kind={leads ? 'primary' : 'secondary'} style={styles.action} {...props} />
);

/** What she can do next with a scan. */
export function ScanActions({ scan, judged }) {
  const { t } = useTranslation('labels');
  const navigation = useNavigation();
  const hasAnother = useRecords('scans', { latest: 2 }).records.length === 2;
  const { logScan } = useScanFood();
  return (
    <Row wrap>
      {hasAnother && (
        <IconButton
          icon={Scale}
          label={t('compare.title')}
          onPress={() => navigation.push('ScanHistory', { compareWith: scan })}
        />
      )}
      <Action label={t('result.again')} onPress={() => navigation.popTo('LabelCamera', {})} />
      <Action
        leads={isWhole(judged)}
        label={t('packaged:logThis')}
        onPress={() => logScan({ ...scan, verdict: judged.verdict })}
      />
    </Row>
  );
}

/** The ways to mend a reading that no answer can settle. */
export function RepairActions({ judged, onAddPhoto, onEdit }) {
  const { t } = useTranslation('labels');
  // Another photo of words that we don't know would read the same.
  const isForeign = judged.reading === 'foreign';
  return (
    <Row wrap>
      <Action leads={!isForeign} icon={Camera} label={t('result.addPhoto')} onPress={onAddPhoto} />
      <Action leads={isForeign} icon={Keyboard} label={t('result.correct')} onPress={onEdit} />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
