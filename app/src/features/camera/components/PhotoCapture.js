import { Problem } from '@demilune/core/problems';
import { useNavigation } from '@react-navigation/native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import Keyboard from 'lucide-react-native/icons/keyboard';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AllowanceLine } from '@/features/membership';
import { useOnline } from '@/services/network';
import { Button } from '@/shared/components/Button';
import { Notice, ProblemNotice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { reportUnexpected } from '@/shared/overlays';
import { space } from '@/shared/theme';
import { discardPhoto } from '@/storage';
import { barcodeOn } from '../barcodes';
import { useAiGate } from '../hooks/useAiGate';
import { useCamera } from '../hooks/useCamera';
import { preparePhoto } from '../preparePhoto';
import { CameraControls } from './CameraControls';
import { NoCamera } from './NoCamera';
import { Viewfinder } from './Viewfinder';

async function chooseLibraryPhoto() {
  try {
    return (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0].uri;
  } catch (cause) {
    throw new Problem('notAnImage', {}, { cause });
  }
}

/**
 * The camera screen, for a `purpose` of meal, label or panel. `onPhoto({ photoId })` is given a kept
 * photo that is ready to upload. `scanId` names the scan that it belongs to, whose use may cover it,
 * and `attachOnly` says that the AI will not be asked. With `onBarcode` it reads barcodes too, gives
 * `onPhoto` any that is on the photo, and leaves consent and the Paywall to `askAi`, since barcodes
 * are free. Children go under the viewfinder.
 */
export function PhotoCapture({
  purpose,
  scanId,
  attachOnly,
  title,
  hint,
  headerAction,
  manualLabel,
  onBack,
  onManual,
  onBarcode,
  onPhoto,
  children,
}) {
  const { t } = useTranslation('camera');
  const navigation = useNavigation();
  const online = useOnline();
  const gate = useAiGate({ purpose, scanId, skipped: attachOnly || Boolean(onBarcode), onManual });
  const camera = useCamera(gate.passed, onBarcode);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);
  const noCamera = camera.denied || camera.broken;
  // A refusal replaces the controls, and a press that had begun on one of them would be lost.
  const undecided = gate.passed === null || camera.asking;

  async function capture(source) {
    setProblem(null);
    try {
      const uri = (await gate.pass()) && (await source());
      if (!uri) return;
      setBusy(true);
      const barcode = onBarcode && (await barcodeOn(uri));
      const photo = { photoId: await preparePhoto(uri, purpose) };
      // She may have gone back while a large photo was being resized.
      await (navigation.isFocused() ? onPhoto(photo, barcode) : discardPhoto(photo));
    } catch (error) {
      reportUnexpected(error);
      setProblem(error);
    }
    setBusy(false);
  }
  const pick = () => capture(chooseLibraryPhoto);

  const footer = (
    <>
      {!noCamera && (
        <CameraControls
          camera={camera}
          busy={busy || undecided}
          onShoot={() => capture(camera.shoot)}
          onPick={pick}
        />
      )}
      {manualLabel && (
        <Button small kind="quiet" icon={Keyboard} label={manualLabel} onPress={onManual} />
      )}
    </>
  );

  return (
    <Screen
      title={title}
      action={headerAction}
      onBack={onBack}
      footer={footer}
      contentStyle={styles.content}
    >
      {!online && !attachOnly && <Notice icon={WifiOff} text={t(`offline.${purpose}`)} />}
      <ProblemNotice problem={problem} />
      {noCamera ? (
        <NoCamera camera={camera} purpose={purpose} onPick={pick} />
      ) : (
        <Viewfinder camera={camera} hint={hint} busy={busy} />
      )}
      {children}
      {!attachOnly && <AllowanceLine scanId={scanId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.xs } });
