// In a browser, expo-camera says it is ready before it has given the stream to its <video>.
export const onFirstFrame = (callback) =>
  document.addEventListener('canplaythrough', callback, { capture: true, once: true });
