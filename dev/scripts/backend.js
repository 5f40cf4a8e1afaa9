import { join } from 'node:path';
import { execa } from 'execa';
import { PROJECT_ID } from '../addresses.js';

export const ROOT = join(import.meta.dirname, '../..');

const MISSING_CLI = 'The Firebase CLI is not on your PATH. The README names what to install first.';

/** Runs `command`, a list of words, while the emulators and the stand-ins are up. */
export async function runWithBackend(command, { dataFolder, emulatorFlags, stdout = 'inherit' }) {
  // Ctrl-C reaches the emulators by itself. Wait for them to save their data and free their ports.
  process.on('SIGINT', () => {});

  const script = 'node dev/scripts/besideEmulators.js';
  const flags = ['--config', 'firebase.dev.json', '--project', PROJECT_ID, ...emulatorFlags];
  const { code, exitCode } = await execa(
    'firebase',
    ['emulators:exec', script, '--only', 'auth,firestore,functions', ...flags],
    {
      cwd: ROOT,
      stdio: ['inherit', stdout, 'inherit'],
      reject: false,
      // A second signal would make the CLI quit without stopping the Firestore emulator.
      cleanup: false,
      env: {
        // The CLI runs its script in a shell, so the arguments go by the environment and need no
        // quoting.
        DEMILUNE_COMMAND: JSON.stringify(command),
        DEMILUNE_DATA: dataFolder,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        // On a busy machine the CLI's 10 s run out, and it then starts with no functions.
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // Otherwise firebase-admin looks for Google's metadata server.
        METADATA_SERVER_DETECTION: 'none',
      },
    },
  );
  if (code === 'ENOENT') console.error(MISSING_CLI);
  process.exitCode = exitCode ?? 1;
}
