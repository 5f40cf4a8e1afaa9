import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { parseEnv } from 'node:util';
import { createContext, runInContext } from 'node:vm';

const APP = join(__dirname, '../../../..');
const LIBRARY = dirname(require.resolve('expo-widgets/package.json'));

function buildRuntime() {
  const folder = mkdtempSync(join(tmpdir(), 'demilune-widgets-'));
  const bundle = join(folder, 'runtime.js');
  const settings = parseEnv(readFileSync(join(APP, '.env.example'), 'utf8'));
  try {
    execFileSync(
      process.execPath,
      [join(LIBRARY, 'scripts/build-bundle.mjs'), APP, '--bundle-output', bundle],
      { env: { ...settings, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    return readFileSync(bundle, 'utf8');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Builds the widget extension's JavaScript as Xcode does. Gives `(layout, props, environment)` → tree. */
export function loadWidgetRuntime() {
  const runtime = createContext({});
  runInContext(buildRuntime(), runtime);
  return (layout, props, environment) => {
    runtime.__expoWidgetLayout = runInContext(`(${layout})`, runtime);
    return JSON.parse(JSON.stringify(runtime.__expoWidgetRender(props, environment)));
  };
}
