import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, it } from 'node:test';
import { parseEnv } from 'node:util';
import { execa } from 'execa';

const ROOT = join(import.meta.dirname, '../..');
const APP = join(ROOT, 'app');
const SECRET = 'server-only-value';

const exampleSettings = (workspace) =>
  parseEnv(readFileSync(join(ROOT, workspace, '.env.example'), 'utf8'));
const expo = (words, env) =>
  execa('expo', words, { cwd: APP, env: { EXPO_NO_DOTENV: '1', ...env }, preferLocal: true });

function exported(platform, ending) {
  const folder = join(APP, 'dist/_expo/static/js', platform);
  const [file] = readdirSync(folder).filter((name) => name.endsWith(ending));
  return readFileSync(join(folder, file), 'utf8');
}

before(() => {
  const secrets = { AI_API_KEY: SECRET, SMTP_URL: SECRET };
  const flags = ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--source-maps'];
  return expo(['export', ...flags], { ...exampleSettings('app'), ...secrets });
});

it('names the settings that a release build lacks', async () => {
  const settings = { ...exampleSettings('app'), FIREBASE_API_KEY: '', FUNCTIONS_URL: '' };
  await assert.rejects(
    expo(['config'], settings),
    /Missing settings: FIREBASE_API_KEY, FUNCTIONS_URL/,
  );
});

for (const platform of ['ios', 'android']) {
  it(`the ${platform} bundle holds nothing from dev/, the server, the tests or the web`, () => {
    const ours = JSON.parse(exported(platform, '.map')).sources.filter(
      (path) => !path.includes('node_modules'),
    );
    assert.ok(ours.some((path) => path.endsWith('app/src/App.js')));
    assert.deepEqual(
      ours.filter((path) => /\/(dev|functions|testing|nutrition\/online)\/|\.web\.js$/.test(path)),
      [],
    );

    const bundle = exported(platform, '.js');
    for (const text of [SECRET, 'demo-demilune', 'Test logins'])
      assert.ok(!bundle.includes(text), text);
  });
}
