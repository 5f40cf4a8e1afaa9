import { aMeal, anOnboarding, aWeight } from '@demilune/core/testing';
import { parse } from 'papaparse';
import { exportFiles } from './exportFiles';

const AT = '2027-01-07T12:00:00+01:00';

function filesWith(...names) {
  const [item] = aMeal(AT, 100).items;
  const meals = [aMeal(AT, 0, { items: names.map((name) => ({ ...item, name })) })];
  return exportFiles(
    { changes: [anOnboarding()], meals, weights: [aWeight('2027-01-07', 60.5)], water: [] },
    AT,
  );
}
const rowsOf = (csv) => parse(csv, { header: true, skipEmptyLines: true }).data;

it('holds everything as JSON, and each kind as a CSV', () => {
  const files = filesWith('Rice');
  expect(Object.keys(files)).toEqual([
    'demilune.json',
    'changes.csv',
    'meals.csv',
    'weights.csv',
    'water.csv',
  ]);
  expect(JSON.parse(files['demilune.json'])).toMatchObject({
    profile: { heightCm: 165 },
    meals: [{ eatenAt: AT, items: [{ name: 'Rice' }] }],
  });
  expect(rowsOf(files['weights.csv'])).toMatchObject([{ date: '2027-01-07', kg: '60.5' }]);
});

it('keeps a name with commas, quotes and other scripts in one cell', () => {
  const name = 'Tofu, "silken" 豆腐';
  expect(rowsOf(filesWith(name)['meals.csv'])).toMatchObject([{ name, kcal: '100' }]);
});

it('keeps what looks like a formula as text', () => {
  const names = ['=SUM(A1)', '+1', '-2', '@x', '=A1\n+B1'];
  const rows = rowsOf(filesWith(...names)['meals.csv']);
  expect(rows.map(({ name }) => name)).toEqual(names.map((name) => `'${name}`));
});
