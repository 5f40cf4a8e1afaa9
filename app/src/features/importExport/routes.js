import { ExportScreen } from './screens/ExportScreen';
import { ImportScreen } from './screens/ImportScreen';

export const importExportRoutes = { Import: () => ImportScreen, Export: () => ExportScreen };
