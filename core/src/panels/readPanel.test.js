import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readPanel, termsIn } from './index.js';

const OCR = { fromOcr: true };

/** A transcript from `headings` and rows, each with its columns parted by "|". */
const panel = (headings, rows, serving = '') => ({
  serving,
  headings: headings.split('|'),
  rows: Object.entries(rows).map(([name, cells]) => ({ name, cells: cells.split('|') })),
});

const OATS = { Energy: '1570 kJ / 375 kcal', Fat: '8.0 g', Carbohydrate: '60 g', Protein: '11 g' };
const oats = (changes) => panel('Per 100 g', { ...OATS, ...changes });
const BAR = { Calories: '200', 'Total Fat': '12g', 'Total Carbohydrate': '16g', Protein: '8g' };
const per100g = (...args) => Object.values(readPanel(...args).per100g ?? {});

test('reads energy however it is printed', () => {
  for (const Energy of [
    '375 kcal',
    '1,570kJ (375Cal)',
    '1 570 kJ 375 kcal',
    'kJ 1570 kcal 375',
    '1570/375',
  ])
    assert.deepEqual(per100g([oats({ Energy })]), [375, 11, 60, 8], Energy);
  assert.equal(per100g([oats({ Energy: '1.570 kJ' })])[0], 375.2);
});

test('takes traces for nothing, and millilitres for grams', () => {
  const cola = panel('Per 100 ml', {
    Energy: '42 kcal',
    Fat: 'Trace',
    Carbs: '10,6',
    Protein: '<0.5 g',
  });
  assert.deepEqual([per100g([cola]), readPanel([cola]).unit], [[42, 0, 10.6, 0], 'ml']);
});

test('works out 100 g from a serving in grams or in ounces', () => {
  for (const serving of ['1 bar (40g)', '1.4 oz (40 g)', '1.4 oz', '1/2 cup (125 mL) (40 g)'])
    assert.deepEqual(per100g([panel('Amount per serving', BAR, serving)]), [500, 20, 40, 30]);
});

test('reads a serving in fractions of an ounce or in centilitres, and does not guess at a multipack', () => {
  const servings = {
    '1 1/2 oz': 43,
    '1½ oz': 43,
    '1/2 oz': 14,
    '33 cl': 330,
    '2 x 40 g': undefined,
  };
  for (const [serving, grams] of Object.entries(servings))
    assert.equal(readPanel([panel('Per serving', BAR, serving)]).servingGrams, grams, serving);
});

test('asks for the weight of a serving that has none, and keeps its figures', () => {
  const { figures, basis, doubts, per100g } = readPanel([panel('Per serving', BAR, '1 bar')]);
  assert.deepEqual(
    [figures.kcal, basis, doubts, per100g],
    [200, 'serving', ['servingGrams'], undefined],
  );
});

test('doubts a serving weight that does not fit its measure, or has run into the word before', () => {
  const doubtsWith = (serving) => readPanel([panel('Per serving', BAR, serving)], OCR).doubts;
  for (const serving of ['2 oz (86g)', '2 Tbsp (132g)', '½ cup (440g)', '11 pie40g'])
    assert.deepEqual(doubtsWith(serving), ['servingGrams'], serving);
  for (const serving of [
    '2 oz (56g)',
    '2 Tbsp(40g)',
    '1½ cups (440g)',
    '8 fl oz (240mL)',
    '1barof40g',
  ])
    assert.deepEqual(doubtsWith(serving), [], serving);
});

test('doubts a serving weight that only one look could read, until another reads it', () => {
  const [read, unread] = ['1 bar (40g)', '1 bar'].map((each) => panel('Per serving', BAR, each));
  const { servingGrams, doubts } = readPanel([read, unread], OCR);
  assert.deepEqual([servingGrams, doubts], [undefined, ['servingGrams']]);
  assert.deepEqual(per100g([read, unread, read], OCR), [500, 20, 40, 30]);
});

test('asks what a column is for when nothing says so', () => {
  assert.deepEqual(readPanel([panel('', OATS)]).doubts, ['basis']);
});

test('tells the column for 100 g by its ratio to the serving, whatever the headings say', () => {
  const rows = {
    Energy: '628 kJ|1570 kJ',
    Fat: '3.2 g|8 g',
    Carbs: '24 g|60 g',
    Protein: '4.4 g|11 g',
  };
  for (const headings of ['|', 'Per 100 g|Per serving'])
    assert.deepEqual(per100g([panel(headings, rows, '40 g')]), [375.2, 11, 60, 8]);
});

test('does not take a heading for the serving, or a title for the energy', () => {
  assert.equal(readPanel([panel('Per 100 g|Per roll (46 g)', OATS, '100g')]).servingGrams, 46);
  for (const title of ['Valori nutrizionali medi', 'Valores medios'])
    assert.deepEqual(termsIn(title).labels, []);
});

test('says when the only figures are for the food once prepared', () => {
  assert.equal(readPanel([panel('Per 100 g, cooked', OATS)]).prepared, true);
  assert.equal(readPanel([panel('Per 250 g with milk', OATS)]).prepared, true);
  assert.equal(readPanel([panel('Per 100 g, uncooked', OATS)]).prepared, false);
});

test('asks what an American column is for when its serving makes 100 g', () => {
  const mix = panel('(100 g prepared) Amount per serving', BAR, '2 tbsp (40 g)');
  assert.deepEqual(readPanel([mix]).doubts, ['basis']);
});

test('leaves a figure that it could not read blank, though the rest would give it away', () => {
  const { figures, doubts } = readPanel([oats({ Fat: '' })], OCR);
  assert.deepEqual([figures, doubts], [{ kcal: 375, proteinG: 11, carbsG: 60 }, ['fatG']]);
});

test('leaves blank a figure beyond pure fat', () => {
  assert.deepEqual(readPanel([oats({ Energy: '1570 kcal' })]).doubts, ['kcal']);
});

test('mends a "g" read as 9 and a lost point from OCR, and nothing from a model', () => {
  const slipped = oats({ Fat: '80 g', Protein: '119' });
  assert.deepEqual(per100g([slipped], OCR), [375, 11, 60, 8]);
  assert.deepEqual(per100g([slipped]), []);
});

test('doubts a figure on which two looks differ, until a third settles it', () => {
  const looks = [oats(), oats({ Protein: '12 g' })];
  assert.deepEqual(readPanel(looks, OCR).doubts, ['proteinG']);
  assert.deepEqual(per100g([...looks, oats()], OCR), [375, 11, 60, 8]);
});

test('doubts a figure that only one look could read, until another reads it', () => {
  const looks = [oats(), oats({ Fat: '' })];
  assert.deepEqual(readPanel(looks, OCR).doubts, ['fatG']);
  assert.deepEqual(per100g([...looks, oats()], OCR), [375, 11, 60, 8]);
});

test('gives no answer yet when the other look found no panel', () => {
  assert.equal(readPanel([null, oats()], OCR).per100g, undefined);
});

test('doubts the column while looks differ on which is for 100 g', () => {
  const rows = {
    Energy: '375 kcal|150 kcal',
    Fat: '8 g|3.2 g',
    Carbs: '60 g|24 g',
    Protein: '11 g|4.4 g',
  };
  const [right, wrong] = [panel('100 g|', rows), panel('|100 g', rows)];
  assert.deepEqual(readPanel([wrong, right], OCR).doubts, ['basis']);
  assert.deepEqual(per100g([wrong, right, right, right], OCR), [375, 11, 60, 8]);
  const misread = panel('Per 160 g|Per portion', { ...rows, Salt: '1 g|0.4 g' });
  assert.deepEqual(readPanel([misread], OCR).doubts, ['basis']);
});

test('reads a 0 that was seen as a letter, but not the end of a name', () => {
  const digitsIn = (line) => termsIn(line).amounts.map(({ digits }) => digits);
  assert.deepEqual(['Calories O', 'o', 'Total Carbo'].map(digitsIn), [['0'], ['0'], []]);
});

test('finds no panel in fewer than two figures', () => {
  assert.equal(readPanel([panel('', { Protein: '20 g' })]), null);
  assert.equal(readPanel([]), null);
});

test('any sound panel comes back as printed', () => {
  const tenths = fc.integer({ min: 0, max: 330 }).map((count) => count / 10);
  fc.assert(
    fc.property(tenths, tenths, tenths, fc.boolean(), (protein, carbs, fat, fromOcr) => {
      const kcal = Math.round(4 * protein + 4 * carbs + 9 * fat);
      const rows = {
        Energy: `${kcal} kcal`,
        Fat: `${fat} g`,
        Carbs: `${carbs} g`,
        Protein: `${protein} g`,
      };
      assert.deepEqual(per100g([panel('100 g', rows)], { fromOcr }), [kcal, protein, carbs, fat]);
    }),
    { seed: 18, numRuns: 300 },
  );
});

test('no transcript gives figures that no food could have', () => {
  const cell = fc.oneof(fc.string(), fc.stringMatching(/^<?\d{1,4}([.,]\d)? ?(g|kJ|kcal)?$/));
  const heading = fc.constantFrom('Per 100 g', 'Per serving', '');
  fc.assert(
    fc.property(
      heading,
      fc.array(cell, { minLength: 5 }),
      (headings, [serving, Energy, Fat, Carbs, Protein]) => {
        const read = readPanel([panel(headings, { Energy, Fat, Carbs, Protein }, serving)], OCR);
        const { kcal = 0, ...macros } = read?.per100g ?? {};
        assert.ok(
          kcal <= 1000 && Object.values(macros).every((grams) => grams >= 0 && grams <= 110),
        );
        assert.ok(Object.values(read?.figures ?? {}).every(Number.isFinite));
      },
    ),
    { seed: 18, numRuns: 500 },
  );
});

test('does not piece a sum together from two looks that each saw something else', () => {
  const looks = [oats({ Fat: '1.5 g' }), oats({ Carbohydrate: '21 g' })];
  assert.deepEqual(readPanel(looks, OCR).doubts, ['carbsG', 'fatG']);
});

test('doubts rows that add up but are not those of the serving beside them', () => {
  const swapped = {
    Energy: '375 kcal|150 kcal',
    Fat: '8 g|3.2 g',
    Carbs: '11 g|24 g',
    Protein: '60 g|4.4 g',
  };
  assert.deepEqual(readPanel([panel('Per 100 g|Per 40 g', swapped)]).doubts, [
    'proteinG',
    'carbsG',
  ]);
});

test('does not move a point to suit an energy that lost a digit', () => {
  const syrup = { Energy: '28 kcal', Fat: '0 g', Carbs: '73 g', Protein: '0.1 g' };
  const look = (changes) => panel('Per 100 g', { ...syrup, ...changes });
  assert.deepEqual(per100g([look({ Sugars: '72 g' })], OCR), []);
  assert.deepEqual(per100g([look(), look({ Energy: '67 kcal' })], OCR), []);
});

/** Two looks at oats, in both of which the protein had these likelihoods by spelling. */
function withProtein(likelihoods) {
  const look = oats();
  const spellings = Object.entries(likelihoods).map(([text, likelihood]) => ({ text, likelihood }));
  look.rows.at(-1).cells = [spellings];
  return [look, look];
}

test('takes a less likely spelling when only that adds up', () => {
  assert.deepEqual(per100g(withProtein({ '31g': 0.6, '11g': 0.4 }), OCR), [375, 11, 60, 8]);
});

test('doubts a figure that was barely seen, or has a close rival that adds up too', () => {
  for (const likelihoods of [{ '11g': 0.01 }, { '11g': 0.5, '12g': 0.4 }])
    assert.deepEqual(readPanel(withProtein(likelihoods), OCR).doubts, ['proteinG']);
  assert.deepEqual(readPanel(withProtein({ '11g': 0.9, '12g': 0.05 }), OCR).doubts, []);
});

test('doubts a figure that one of five looks read, with no more to come', () => {
  const looks = [oats(), ...Array(4).fill(oats({ Fat: '' }))];
  assert.deepEqual(readPanel(looks, OCR).doubts, ['fatG']);
});

test('leaves a pack that plainly does not add up as printed, for her to confirm', () => {
  const { figures, doubts } = readPanel(Array(5).fill(oats({ Energy: '500 kcal' })), OCR);
  assert.deepEqual([Object.values(figures), doubts.length], [[500, 11, 60, 8], 4]);
});
