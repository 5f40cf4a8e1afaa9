import { readBarcode } from '@demilune/core/meals';
import { scanFromURLAsync } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { prepareBarcodeReader } from './barcodeReader';

const BARCODE_TYPES = ['ean13', 'ean8', 'upc_a', 'upc_e'];

/** The barcode on a photo, if one can be read. iOS reads these only from the live camera. */
export async function barcodeOn(uri) {
  prepareBarcodeReader();
  const found = await scanFromURLAsync(uri, BARCODE_TYPES).catch(() => []);
  return found.map(({ data }) => readBarcode(data ?? '')).find(Boolean);
}

/**
 * The props that make a CameraView call `onBarcode`, if given, for each new code that comes into
 * view. It is given undefined for one that is misread, and returns false to be given a code again.
 */
export function useBarcodeScanner(onBarcode) {
  // In a browser the camera goes on calling the first handler that it was given.
  const handler = useRef();
  const lastSeen = useRef();
  useEffect(() => {
    handler.current = onBarcode;
  });
  useEffect(() => void prepareBarcodeReader(), []);

  function onBarcodeScanned({ data }) {
    if (data !== lastSeen.current && handler.current(readBarcode(data)) !== false)
      lastSeen.current = data;
  }
  return onBarcode && { barcodeScannerSettings: { barcodeTypes: BARCODE_TYPES }, onBarcodeScanned };
}
