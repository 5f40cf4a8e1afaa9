import { useTranslation } from 'react-i18next';
import { PhotoCapture, PhotoProgress } from '@/features/camera';
import { Screen } from '@/shared/components/Screen';
import { HistoryButton } from '../components/HistoryButton';
import { ReadingFailed } from '../components/ReadingFailed';
import { useLabelReading } from '../hooks/useLabelReading';

export function LabelCameraScreen({ route: { params = {} } }) {
  return <LabelCamera key={params.addTo?.id} params={params} />;
}

function LabelCamera({ params }) {
  const { t } = useTranslation('labels');
  const { scanId, request, saving, read, showResult, retake, typeInstead } =
    useLabelReading(params);

  if (saving) return <Screen bare />;
  if (request?.isActive)
    return (
      <PhotoProgress request={request} message={t('reading')} manualLabel={t('typeInstead')} />
    );
  if (request) {
    return (
      <ReadingFailed
        request={request}
        onRetry={() => read(request.photo)}
        onShowResult={() => showResult(request)}
        onRetake={retake}
        onType={() => typeInstead(request.photo)}
      />
    );
  }
  return (
    <PhotoCapture
      purpose="label"
      scanId={scanId}
      title={t('title')}
      hint={t(params.addTo ? 'hintForMore' : 'hint')}
      headerAction={<HistoryButton />}
      manualLabel={t('type')}
      onManual={() => typeInstead()}
      onPhoto={read}
    />
  );
}
