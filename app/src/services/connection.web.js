// In Chromium netinfo listens only for a change of network type, and misses going offline.
export function watchConnection(listener) {
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
}
