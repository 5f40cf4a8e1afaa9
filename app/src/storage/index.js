export { closeLog, openLog, todayInput, useSyncStatus, useToday, wipeAccount } from './openLog';
export { discardPhoto, keepPhoto, photoUri, uploadPhoto, usePhotoUri } from './photos';
export {
  answerOrphanedEdit,
  dismissLosses,
  log,
  onLogChange,
  saveSettings,
  useRecords,
} from './records';
export { createRetrier } from './sync/createRetrier';
export { sendSettings, startSync, syncNow, withSyncPaused } from './sync/startSync';
export { accountValue, deviceValue, loadDeviceValues } from './values';
