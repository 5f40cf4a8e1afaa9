export { Photo } from './components/Photo';
export { PhotoCapture } from './components/PhotoCapture';
export { PhotoProgress } from './components/PhotoProgress';
export { cameraCopy } from './copy';
export { usePhotoAnalysis } from './hooks/usePhotoAnalysis';
export { useUnsavedPhoto } from './hooks/useUnsavedPhoto';
