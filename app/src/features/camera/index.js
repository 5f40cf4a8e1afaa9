export { BarcodeSheet } from './components/BarcodeSheet';
export { PhotoCapture } from './components/PhotoCapture';
export { PhotoProgress } from './components/PhotoProgress';
export { cameraCopy } from './copy';
export { useUnsavedPhoto } from './hooks/useUnsavedPhoto';
