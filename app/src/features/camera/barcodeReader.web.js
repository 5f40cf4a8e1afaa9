import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import readerFile from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => Asset.fromModule(readerFile).uri };

/** expo-camera's reader in a browser would fetch its WebAssembly from a CDN. This serves it from the app. */
export const prepareBarcodeReader = () => prepareZXingModule({ overrides });
