export { ImportOffer } from './components/ImportOffer';
export { importExportCopy } from './copy';
export { undoInterruptedImport } from './importer';
export { importExportRoutes } from './routes';
