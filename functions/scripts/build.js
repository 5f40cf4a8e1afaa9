// Builds functions/dist, the folder that is deployed. Google installs it with no workspace around
// it, so core is bundled in and every other dependency is pinned to the version that was tested.
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { build } from 'esbuild';
import { configuredSignIn } from '../src/accounts/configuredSignIn.js';
import { configuredModel } from '../src/ai/configuredModel.js';

const NODE_RUNTIME = '22';

const readJson = async (path) => JSON.parse(await readFile(path, 'utf8'));

process.chdir(join(import.meta.dirname, '..'));

// A port throws when one of its settings is missing: better here than in a deployed function.
const dotEnv = existsSync('.env') ? await readFile('.env', 'utf8') : '';
const model = configuredModel(parseEnv(dotEnv));
const signIn = configuredSignIn(parseEnv(dotEnv));
if (!model.isSet) console.warn('AI_BASE_URL is not in functions/.env: meal photos will be off.');
if (!signIn.methods.email) console.warn('MAIL_FROM is not in functions/.env: codes will be off.');

const [lock, own] = await Promise.all(['../package-lock.json', 'package.json'].map(readJson));
const external = Object.keys(own.dependencies).filter((name) => name !== '@demilune/core');
const versionOf = (name) =>
  (lock.packages[`functions/node_modules/${name}`] ?? lock.packages[`node_modules/${name}`])
    .version;

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['index.js'],
  outdir: 'dist',
  bundle: true,
  // Keeps each function's code in a chunk that only that function loads.
  splitting: true,
  format: 'esm',
  platform: 'node',
  mainFields: ['module', 'main'],
  external,
});

const manifest = {
  name: 'demilune-functions',
  private: true,
  type: 'module',
  main: 'index.js',
  engines: { node: NODE_RUNTIME },
  dependencies: Object.fromEntries(external.map((name) => [name, versionOf(name)])),
};
await writeFile('dist/package.json', JSON.stringify(manifest, null, 2));
// `npm install` prunes this to what the functions need, and keeps indirect dependencies as tested.
await writeFile('dist/package-lock.json', JSON.stringify(lock));
await writeFile('dist/.npmrc', 'ignore-scripts=true\nomit-lockfile-registry-resolved=true\n');
await writeFile('dist/.env', dotEnv);
