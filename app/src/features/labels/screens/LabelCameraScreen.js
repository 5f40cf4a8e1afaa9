import { useTranslation } from 'react-i18next';
import { PhotoCapture, PhotoProgress } from '@/features/camera';
import { HistoryButton } from '../components/HistoryButton';
import { ReadingFailed } from '../components/ReadingFailed';
import { useLabelReading } from '../hooks/useLabelReading';

export function LabelCameraScreen({ route }) {
  const { t } = useTranslation('labels');
  const { attempt, read, cancel, retake, typeInstead } = useLabelReading(route.params?.retaken);

  if (attempt?.problem) {
    return (
      <ReadingFailed
        {...attempt}
        onRetry={() => read(attempt.photo)}
        onRetake={retake}
        onType={() => typeInstead(attempt.photo)}
      />
    );
  }
  if (attempt) {
    return <PhotoProgress photo={attempt.photo} message={t('reading')} onCancel={cancel} />;
  }
  return (
    <PhotoCapture
      purpose="label"
      title={t('title')}
      hint={t('hint')}
      headerAction={<HistoryButton />}
      manualLabel={t('type')}
      onManual={() => typeInstead()}
      onPhoto={read}
    />
  );
}
