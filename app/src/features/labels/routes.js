export const labelRoutes = {
  LabelCamera: () => require('./screens/LabelCameraScreen').LabelCameraScreen,
  Scan: () => require('./screens/ScanScreen').ScanScreen,
  ListEditor: () => require('./screens/ListEditorScreen').ListEditorScreen,
  LabelPhoto: () => require('./screens/LabelPhotoScreen').LabelPhotoScreen,
  ScanHistory: () => require('./screens/ScanHistoryScreen').ScanHistoryScreen,
  CompareScans: () => require('./screens/CompareScansScreen').CompareScansScreen,
};
