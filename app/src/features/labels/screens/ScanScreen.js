import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Scale from 'lucide-react-native/icons/scale';
import ScanText from 'lucide-react-native/icons/scan-text';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row } from '@/shared/components/Stack';
import { useRecords } from '@/storage';
import { AllergenNote } from '../components/AllergenNote';
import { Findings } from '../components/Findings';
import { HistoryButton } from '../components/HistoryButton';
import { ProductCard } from '../components/ProductCard';
import { ReadText } from '../components/ReadText';
import { VerdictCard } from '../components/VerdictCard';
import { deleteScan } from '../deleteScan';
import { useScan } from '../hooks/useScan';

export function ScanScreen({ navigation, route }) {
  const { t } = useTranslation('labels');
  const { scan, judged, gone } = useScan(route.params.scan);
  const hasAnother = useRecords('scans', { latest: 2 }).records.length === 2;
  const isWhole = judged.reading === 'complete';
  // Another photo of words that we don't know would read the same.
  const isForeign = judged.reading === 'foreign';
  const focused = useIsFocused();
  const edit = () => navigation.navigate('ListEditor', { scan, fromResult: true });

  useEffect(() => {
    if (gone && focused) navigation.goBack();
  }, [gone, focused, navigation]);

  const footer = (
    <Row wrap>
      {hasAnother && (
        <Action
          icon={Scale}
          label={t('compare.title')}
          onPress={() => navigation.push('ScanHistory', { compareWith: scan })}
        />
      )}
      <Action
        kind={isWhole ? 'primary' : 'secondary'}
        icon={ScanText}
        label={t('result.again')}
        onPress={() => navigation.popTo('LabelCamera', {})}
      />
    </Row>
  );

  return (
    <Screen title={t('title')} action={<HistoryButton />} footer={footer}>
      <VerdictCard judged={judged}>
        {!isWhole && (
          <Row wrap>
            <Action
              kind={isForeign ? 'secondary' : 'primary'}
              icon={Camera}
              label={t('retake')}
              onPress={() => navigation.popTo('LabelCamera', { retaken: scan })}
            />
            <Action
              kind={isForeign ? 'primary' : 'secondary'}
              icon={Keyboard}
              label={t('result.correct')}
              onPress={edit}
            />
          </Row>
        )}
      </VerdictCard>
      <ProductCard scan={scan} />
      <Findings findings={judged.findings} />
      <SectionTitle title={t('result.read')} action={{ label: t('actions.edit'), onPress: edit }} />
      <ReadText text={scan.text} findings={judged.findings} />
      <AllergenNote />
      <Button
        small
        kind="quiet"
        icon={Trash}
        label={t('result.delete')}
        onPress={() => deleteScan(scan)}
      />
    </Screen>
  );
}

const Action = (props) => <Button small kind="secondary" style={styles.action} {...props} />;

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
