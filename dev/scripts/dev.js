// The app and its whole backend on this computer, with the data kept between runs.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT, runWithBackend } from './backend.js';

const dataFolder = join(ROOT, 'dev/.data');
await mkdir(dataFolder, { recursive: true });
await runWithBackend(['node', 'dev/scripts/serveApp.js'], {
  dataFolder,
  emulatorFlags: ['--import', join(dataFolder, 'emulators'), '--export-on-exit'],
});
