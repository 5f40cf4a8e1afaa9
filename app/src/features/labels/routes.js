import { CompareScansScreen } from './screens/CompareScansScreen';
import { LabelCameraScreen } from './screens/LabelCameraScreen';
import { LabelPhotoScreen } from './screens/LabelPhotoScreen';
import { ListEditorScreen } from './screens/ListEditorScreen';
import { ScanHistoryScreen } from './screens/ScanHistoryScreen';
import { ScanScreen } from './screens/ScanScreen';

export const labelRoutes = {
  LabelCamera: () => LabelCameraScreen,
  Scan: () => ScanScreen,
  ListEditor: () => ListEditorScreen,
  LabelPhoto: () => LabelPhotoScreen,
  ScanHistory: () => ScanHistoryScreen,
  CompareScans: () => CompareScansScreen,
};
