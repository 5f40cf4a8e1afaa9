import { exists } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { setUpCopy } from '@/shared/copy';
import { featureCopy } from './featureCopy';

const ROOT = join(__dirname, '../../..');

function* matchesIn(folder, pattern) {
  for (const file of readdirSync(join(ROOT, folder), { recursive: true })) {
    if (!file.endsWith('.js') || /\.test\.js$|testing/.test(file)) continue;
    const source = readFileSync(join(ROOT, folder, file), 'utf8');
    for (const [, found] of source.matchAll(pattern)) yield { file, found };
  }
}

beforeAll(() => setUpCopy(featureCopy));

it('has words for every key that the app asks for', () => {
  const asked = [...matchesIn('app/src', /\bt\(\s*'([^']+)'/g)];
  const isWorded = ({ file, found }) =>
    [found, `${found}_other`, `${found}_ordinal_other`].some((key) =>
      exists(key, { ns: [file.split(sep)[1] ?? 'common', 'common'] }),
    );
  expect(asked.length).toBeGreaterThan(10);
  expect(asked.filter((key) => !isWorded(key))).toEqual([]);
});

it('has words for every kind of problem', () => {
  const thrown = ['app/src', 'core/src', 'functions/src'].flatMap((folder) => [
    ...matchesIn(folder, /new Problem\(\s*'(\w+)'/g),
  ]);
  const ns = ['common', ...Object.keys(featureCopy)];
  expect(thrown.length).toBeGreaterThan(10);
  expect(thrown.filter(({ found }) => !exists(`problems.${found}`, { ns, count: 2 }))).toEqual([]);
});
