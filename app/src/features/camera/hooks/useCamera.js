import { Problem } from '@demilune/core/problems';
import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { onForeground } from '@/services/appState';
import { useBarcodeScanner } from '../barcodes';
import { onFirstFrame } from '../firstFrame';

// About twice as close. Zoom is a share of the camera's range: a power on iOS, a fraction elsewhere.
const CLOSE_UP = Platform.select({ ios: 0.14, default: 0.22 });

/**
 * The camera's permission, torch, zoom and shutter. It asks only once it is `wanted`, and is `running`
 * only while its screen is in front. `view` holds the props for a CameraView, which looks for
 * barcodes if given `onBarcode`.
 */
export function useCamera(wanted, onBarcode) {
  const focused = useIsFocused();
  const [permission, request, recheck] = useCameraPermissions({ get: false });
  const [phase, setPhase] = useState('starting');
  const [torch, setTorch] = useState(false);
  const [zoomed, setZoomed] = useState(false);
  const view = useRef(null);
  const scanner = useBarcodeScanner(onBarcode);

  const ask = useCallback(() => request().catch(() => setPhase('broken')), [request]);

  useEffect(() => {
    if (!wanted) return undefined;
    ask();
    // She may be coming back from Settings.
    return onForeground(recheck);
  }, [wanted, ask, recheck]);

  const attach = useCallback((mounted) => {
    view.current = mounted;
    if (mounted) return;
    setTorch(false);
    setPhase((was) => (was === 'broken' ? was : 'starting'));
  }, []);

  function becomeReady() {
    if (view.current) setPhase((was) => (was === 'broken' ? was : 'ready'));
  }

  async function restart() {
    setPhase('starting');
    if (!permission) await ask();
  }

  async function shoot() {
    try {
      return (await view.current.takePictureAsync({ imageType: 'jpg', shutterSound: false })).uri;
    } catch (cause) {
      throw new Problem('photoNotTaken', {}, { cause });
    }
  }

  return {
    asking: Boolean(wanted) && !permission,
    denied: permission?.granted === false,
    canAskAgain: permission?.canAskAgain,
    broken: phase === 'broken',
    running: focused && Boolean(permission?.granted),
    ready: phase === 'ready',
    torch,
    zoomed,
    ask,
    shoot,
    restart,
    toggleTorch: () => setTorch(!torch),
    toggleZoom: () => setZoomed(!zoomed),
    view: {
      ...scanner,
      ref: attach,
      enableTorch: torch,
      zoom: zoomed ? CLOSE_UP : 0,
      responsiveOrientationWhenOrientationLocked: true,
      onCameraReady: () => onFirstFrame(becomeReady),
      onMountError: () => setPhase('broken'),
    },
  };
}
