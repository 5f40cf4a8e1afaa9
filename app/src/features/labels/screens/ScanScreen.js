import { useIsFocused } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { SourcesLink } from '@/shared/components/SourcesLink';
import { AllergenNote } from '../components/AllergenNote';
import { Answers } from '../components/Answers';
import { Findings } from '../components/Findings';
import { HistoryButton } from '../components/HistoryButton';
import { ProductCard } from '../components/ProductCard';
import { QuestionCard } from '../components/QuestionCard';
import { ReadPhotos } from '../components/ReadPhotos';
import { ReadText } from '../components/ReadText';
import { RepairActions, ScanActions } from '../components/ScanActions';
import { Unrecognised } from '../components/Unrecognised';
import { VerdictCard } from '../components/VerdictCard';
import { deleteScan } from '../deleteScan';
import { useScan } from '../hooks/useScan';
import { changeReading } from '../saveReading';
import { hasPhoto, judgedFields } from '../scans';

/** A scan's result. While only her answer stands between it and a verdict, the question leads. */
export function ScanScreen({ navigation, route }) {
  const { t } = useTranslation('labels');
  const { scan, judged, gone } = useScan(route.params.scan);
  const focused = useIsFocused();
  const [question] = judged.questions;
  const questionLeads = Boolean(question) && judged.reading === 'unsure' && !judged.verdict;
  const needsRepair = judged.reading !== 'complete' && !(question && judged.reading === 'unsure');

  useEffect(() => {
    if (gone && focused) navigation.goBack();
  }, [gone, focused, navigation]);

  const edit = () => navigation.navigate('ListEditor', { scan, fromResult: true });
  const addPhoto = () => navigation.push('LabelCamera', { addTo: scan, fromResult: true });
  const answers = question && (
    <Answers
      small={!questionLeads}
      question={question}
      text={scan.text}
      onAnswer={(text) =>
        changeReading(scan, judgedFields({ ...scan, text }), t('questions.answered'))
      }
      onAddPhoto={hasPhoto(scan) ? addPhoto : undefined}
      onEdit={edit}
    />
  );
  const readText = (
    <>
      <SectionTitle title={t('result.read')} action={{ label: t('actions.edit'), onPress: edit }} />
      <ReadText text={scan.text} judged={judged} />
    </>
  );

  return (
    <Screen
      title={t('title')}
      action={<HistoryButton />}
      footer={questionLeads ? answers : <ScanActions scan={scan} judged={judged} />}
    >
      {questionLeads ? (
        <>
          <ReadPhotos scan={scan} kind={question.kind} />
          <QuestionCard
            question={question}
            lead={t(scan.outlines?.length ? 'questions.clearInMarked' : 'questions.clearSoFar')}
          />
          {readText}
        </>
      ) : (
        <VerdictCard judged={judged}>
          {needsRepair && <RepairActions judged={judged} onAddPhoto={addPhoto} onEdit={edit} />}
        </VerdictCard>
      )}
      <ProductCard scan={scan} />
      <Findings findings={judged.findings} />
      {question && !questionLeads && (
        <QuestionCard question={question}>
          <ReadPhotos scan={scan} kind={question.kind} />
          {answers}
        </QuestionCard>
      )}
      <Unrecognised judged={judged} />
      {!questionLeads && readText}
      <AllergenNote />
      <SourcesLink topic="additives" />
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
