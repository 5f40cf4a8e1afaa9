import { judgeLabel } from '@demilune/core/labels';
import { compareScans } from './compareScans';
import { highlight } from './highlight';
import { judgedFields, titleOf, upToDate } from './scans';
import { searchScans } from './searchScans';
import { aScan, LISTS } from './testing/scans';

const scanOf = (text, fields) => aScan('2027-01-07T13:00:00Z', text, fields);
const [granola, muesli, sweets] = [LISTS.granola, LISTS.muesli, LISTS.sweets].map((text) =>
  scanOf(text),
);

it.each([
  ['breaks off', 'Oats, almonds, dried fruit (raisins, apple'],
  ['is in another language', LISTS.french],
])('gives a list that %s no verdict, whatever its reader said', (_, text) => {
  expect(judgedFields({ text, complete: true }).verdict).toBeNull();
});

it('shows an earlier judge’s scan with today’s verdict, and finds it by that', () => {
  const old = scanOf('Water, calcium sorbate.', { verdict: 'friendly', findings: [] });
  expect(upToDate(old).verdict).toBe('avoid');
  expect(searchScans([old], { query: 'E203', verdict: 'avoid' })).toEqual([old]);
});

it.each([
  [{ name: 'Granola', text: LISTS.granola }, 'Granola'],
  [{ text: `Crunchy!\nINGREDIENTS:\n${LISTS.granola}` }, 'Rolled oats, brown rice syrup…'],
  [{ text: 'COLA DRINK CONTAINS: WATER, SUGAR(?), …' }, 'WATER, SUGAR'],
  [{ text: 'INGREDIENTS Milk, cream.' }, 'Milk, cream'],
  [{ text: 'IneredIents: Milk, cream.' }, 'Milk, cream'],
])('titles %j', (scan, title) => {
  expect(titleOf(scan)).toBe(title);
});

it('marks each finding in the text, and loses none of the text', () => {
  const runs = highlight(LISTS.granola, judgeLabel(LISTS.granola));
  expect(runs.map(({ text }) => text).join('')).toBe(LISTS.granola);
  expect(runs.filter(({ risk }) => risk)).toEqual([
    { text: 'brown rice syrup', risk: 'medium' },
    { text: 'maltodextrin', risk: 'medium' },
    { text: 'soy lecithin', risk: 'low' },
  ]);
});

it('repeats no text where findings overlap', () => {
  const findings = [
    { risk: 'high', spans: [[0, 10]] },
    { risk: 'low', spans: [[5, 10]] },
  ];
  expect(highlight('cane sugar', { findings })).toEqual([{ text: 'cane sugar', risk: 'high' }]);
});

describe('comparing', () => {
  const partOf = (text) => scanOf(text, { complete: false });

  it.each([
    ['fewer high findings', granola, sweets, { outcome: 'lighter', scan: granola }],
    ['fewer medium findings', muesli, granola, { outcome: 'lighter', scan: muesli }],
    ['a whole list and a worse part', muesli, partOf(LISTS.sweets), { scan: muesli }],
    ['a better part and a whole list', partOf(LISTS.muesli), sweets, { outcome: 'unsure' }],
    ['an equal part and a whole list', partOf(LISTS.muesli), muesli, { outcome: 'unsure' }],
    [
      'fewer low-risk additives',
      muesli,
      scanOf('Water, E330, E415'),
      { outcome: 'simpler', scan: muesli },
    ],
    ['two clear lists', scanOf('Milk, cream.'), muesli, { outcome: 'alike' }],
  ])('%s, in either order', (_, one, other, expected) => {
    expect(compareScans(upToDate(one), upToDate(other))).toMatchObject(expected);
    expect(compareScans(upToDate(other), upToDate(one))).toMatchObject(expected);
  });
});

describe('searching', () => {
  const named = scanOf('Cream, sugar, egg yolk.', { name: 'Nan’s crème brûlée' });

  it.each([
    ["nan's CREME", 'all', [named]],
    ['almonds, oats', 'all', [granola]],
    ['tartrazine', 'all', [sweets]],
    ...['E-171', 'e 171', 'INS No. 171', 'E–102'].map((code) => [code, 'all', [sweets]]),
    ['oats', 'friendly', [muesli]],
    [' (.* ', 'all', []],
  ])('%s among %s', (query, verdict, found) => {
    expect(searchScans([granola, muesli, sweets, named], { query, verdict })).toEqual(found);
  });
});
