import { itemOfOwnFood } from '@demilune/core/meals';
import { usePreventRemove } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoProgress } from '@/features/camera';
import { useIsScanCovered } from '@/features/membership';
import { newId } from '@/services/ids';
import { confirmDiscard, showToast } from '@/shared/overlays';
import { PackCamera } from '../components/PackCamera';
import { PanelReview } from '../components/PanelReview';
import { useLogFood } from '../hooks/useLogFood';
import { usePackForm } from '../hooks/usePackForm';
import { usePanelReading } from '../hooks/usePanelReading';

/**
 * From a pack's barcode or nutrition panel to a food of her own. The form outlives each step, so a
 * retake keeps her typing. An ingredient `scan` gives it a name, a verdict and photos to look on.
 */
export function PackScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('packaged');
  const { scan, addsTo, requestId } = params;
  const [scanId] = useState(() => params.scanId ?? scan?.id ?? newId());
  const [barcode, setBarcode] = useState(params.barcode);
  const reading = usePanelReading({
    scanId,
    requestId,
    routeForAnswer: () => ({
      screen: 'Pack',
      params: { scan, scanId, barcode: form.getFieldValue('barcode') },
    }),
  });
  const { form, problem, fill, saveFood } = usePackForm({
    panel: reading.accepted?.answer,
    scan,
    barcode,
  });
  const { logItem, label } = useLogFood(addsTo);

  // Looking on the scan's photos is done unasked only while it costs her nothing.
  const looksOnScan = useIsScanCovered(scanId) && scan?.photos.length > 0;
  const [step, setStep] = useState(reading.request ? 'review' : looksOnScan ? 'reading' : 'camera');
  const [isNotOnScan, setNotOnScan] = useState(false);
  const [isRetake, setRetake] = useState(false);

  const isDone = useRef(false);
  usePreventRemove(
    useStore(form.store, ({ isDirty }) => isDirty),
    async ({ data }) => {
      if (isDone.current || (await confirmDiscard())) navigation.dispatch(data.action);
    },
  );

  function accept(answered) {
    reading.accept(answered);
    fill(answered.answer);
  }

  function show(result) {
    // A retake that read less is only offered.
    const isWorse = result.answer?.doubts.length > reading.accepted?.answer.doubts.length;
    if (result.outcome === 'answered' && !isWorse) accept(result);
    if (result.outcome === 'notFound') setNotOnScan(true);
    setStep(['cancelled', 'notFound'].includes(result.outcome) ? 'camera' : 'review');
  }

  function waitFor(result) {
    setStep('reading');
    return result.then(show);
  }

  const lookOnOpening = useEffectEvent(
    () => step === 'reading' && reading.readScanPhotos(scan.photos).then(show),
  );
  useEffect(() => void lookOnOpening(), []);

  function keepBarcode(code) {
    setBarcode(code);
    form.setFieldValue('barcode', code, { dontUpdateMeta: true });
  }

  async function finish(leave) {
    isDone.current = true;
    await leave();
    reading.finish();
  }

  async function saveAndLog(grams) {
    const food = await saveFood();
    if (food) await finish(() => logItem(itemOfOwnFood(food, grams)));
  }

  async function onlySave() {
    const food = await saveFood();
    if (!food) return;
    showToast(t('saved', { name: food.name }));
    await finish(() => navigation.isFocused() && navigation.goBack());
  }

  function retake() {
    setRetake(true);
    setStep('camera');
  }

  if (step === 'reading')
    return (
      <PhotoProgress
        key={reading.request?.id}
        request={reading.request}
        message={t('reading')}
        manualLabel={t('manual')}
      />
    );
  if (step === 'review') {
    return (
      <PanelReview
        form={form}
        problem={problem}
        reading={reading}
        logLabel={label}
        onAccept={accept}
        onRetry={() => waitFor(reading.retry())}
        onRetake={retake}
        onLog={saveAndLog}
        onSave={onlySave}
      />
    );
  }
  return (
    <PackCamera
      scanId={scanId}
      barcode={barcode}
      wantsPanel={Boolean(scan) || isRetake}
      isNotOnScan={isNotOnScan}
      logLabel={label}
      onLog={(item) => finish(() => logItem(item))}
      onBarcode={keepBarcode}
      onPhoto={(photo) => waitFor(reading.read(photo))}
      onScanPhoto={
        scan?.photos.length > 0 &&
        !isNotOnScan &&
        !isRetake &&
        (() => waitFor(reading.readScanPhotos(scan.photos)))
      }
      onManual={() => setStep('review')}
      onBack={isRetake ? () => setStep('review') : undefined}
    />
  );
}
