// The app and its whole backend on this computer, with the data kept between runs.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { PORTS, SHARED_HOST } from '../addresses.js';
import { ROOT, runWithBackend } from './backend.js';
import { relay } from './relay.js';

// The servers stay on loopback, and a phone is let through to the three that the app calls.
if (SHARED_HOST)
  for (const port of [PORTS.auth, PORTS.functions, PORTS.standIns])
    await relay({ host: SHARED_HOST, port }, port).catch(({ message }) => {
      console.error(`EXPO_PUBLIC_DEV_HOST must be a free address of this computer. ${message}`);
      process.exit(1);
    });

const dataFolder = join(ROOT, 'dev/.data');
await mkdir(dataFolder, { recursive: true });
await runWithBackend(['node', 'dev/scripts/serveApp.js'], {
  dataFolder,
  emulatorFlags: ['--import', join(dataFolder, 'emulators'), '--export-on-exit'],
});
