import { serveExportedApp } from './exportedApp.js';

await serveExportedApp();
