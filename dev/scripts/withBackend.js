// node dev/scripts/withBackend.js COMMAND…  runs it against an empty backend that is then thrown away.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runWithBackend } from './backend.js';

// Tests count on loopback and the stand-in model, even in a shell that names others.
delete process.env.EXPO_PUBLIC_DEV_HOST;
delete process.env.AI_BASE_URL;
delete process.env.AI_MODEL;

// Firebase logs a line for every call, which would bury the results.
function* withoutDebugLogs(line) {
  if (!line.includes('"severity":"DEBUG"')) yield line;
}

const dataFolder = await mkdtemp(join(tmpdir(), 'demilune-'));
await runWithBackend(process.argv.slice(2), {
  dataFolder,
  emulatorFlags: ['--log-verbosity', 'QUIET'],
  stdout: [withoutDebugLogs, 'inherit'],
});
await rm(dataFolder, { recursive: true });
