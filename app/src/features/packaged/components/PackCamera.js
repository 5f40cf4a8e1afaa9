import { foodWithBarcode } from '@demilune/core/meals';
import { Problem } from '@demilune/core/problems';
import ImageIcon from 'lucide-react-native/icons/image';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { releasePhoto } from '@/features/ai';
import { BarcodeSheet, PhotoCapture } from '@/features/camera';
import { tapFeedback } from '@/services/haptics';
import { Chip } from '@/shared/components/Chip';
import { Notice, ProblemNotice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { openSheet } from '@/shared/overlays';
import { log } from '@/storage';
import { LogFoodSheet } from './LogFoodSheet';

/**
 * One camera for a pack. A barcode that she has saved offers its food, for `onLog(item)`, unless she
 * came because she `wantsPanel`. Any other goes to `onBarcode`, and the shutter is for the panel.
 */
export function PackCamera({
  scanId,
  barcode,
  wantsPanel,
  isNotOnScan,
  logLabel,
  onLog,
  onBarcode,
  onPhoto,
  onScanPhoto,
  onManual,
  onBack,
}) {
  const { t } = useTranslation('packaged');
  const [known, setKnown] = useState();
  const [problem, setProblem] = useState();
  const hasSheet = useRef(false);
  useBackButton(() => onBack(), Boolean(onBack));

  async function open(Sheet, props) {
    hasSheet.current = true;
    const answer = await openSheet(Sheet, props);
    hasSheet.current = false;
    return answer;
  }
  const offer = (food) => void open(LogFoodSheet, { food, label: logLabel, onLog });

  /** Resolves with her food, if the code is one that she has saved. */
  async function take(code) {
    const food = wantsPanel ? undefined : foodWithBarcode(await log.read('ownFoods'), code);
    tapFeedback();
    setProblem(undefined);
    setKnown(food);
    onBarcode(food ? '' : code);
    if (food) offer(food);
    return food;
  }

  function scanned(code) {
    if (hasSheet.current) return false;
    if (code) take(code).catch(setProblem);
    else setProblem(new Problem('unreadableBarcode'));
    return true;
  }

  async function typeBarcode() {
    const code = await open(BarcodeSheet);
    if (code) await take(code);
  }

  async function photographed(photo, code) {
    // Having turned its food down, she is reading this pack's panel afresh.
    if (code && code === known?.barcode) onBarcode(code);
    else if (code && (await take(code))) return releasePhoto(photo);
    return onPhoto(photo);
  }

  const isForPanel = wantsPanel || Boolean(barcode);
  return (
    <PhotoCapture
      purpose="panel"
      scanId={scanId}
      title={t(isForPanel ? 'review.title' : 'camera.title')}
      hint={t(isForPanel ? 'camera.panelHint' : 'camera.hint')}
      manualLabel={t('manual')}
      onBack={onBack}
      onManual={onManual}
      onBarcode={scanned}
      onPhoto={photographed}
    >
      <ProblemNotice problem={problem} />
      {isNotOnScan && <Notice text={t('camera.notOnScan')} />}
      {isForPanel && !wantsPanel && (
        <Notice role="status" icon={ScanBarcode} text={t('camera.newBarcode')} />
      )}
      {onScanPhoto && (
        <Row justify="center">
          <Chip icon={ImageIcon} label={t('camera.useScanPhoto')} onPress={onScanPhoto} />
        </Row>
      )}
      {!isForPanel && (
        <Row wrap justify="center">
          {known && <Chip icon={ScanBarcode} label={known.name} onPress={() => offer(known)} />}
          <Chip label={t('camera.wontScan')} onPress={typeBarcode} />
        </Row>
      )}
    </PhotoCapture>
  );
}
