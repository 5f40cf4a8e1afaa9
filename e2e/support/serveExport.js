import { PORTS } from '../../dev/addresses.js';
import { serveExportedApp } from './exportedApp.js';

await serveExportedApp(PORTS.app);
