import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPanel } from '@demilune/core/panels';
import fc from 'fast-check';
import { covers } from '../../ocr/lines.js';
import { rotated } from '../../ocr/ribbons.js';
import { LAYOUTS, linesOf } from '../testing/layouts.js';
import { gapsIn } from './gaps.js';
import { transcriptOf } from './table.js';
import { withTerms } from './terms.js';

const panelIn = (lines) =>
  readPanel([transcriptOf(lines.map(withTerms))].filter(Boolean), { fromOcr: true });
const figuresIn = (lines) => Object.values(panelIn(lines)?.per100g ?? {});
const anyLayout = fc.constantFrom(...Object.keys(LAYOUTS));

for (const [name, { print, per100g, servingGrams }] of Object.entries(LAYOUTS)) {
  test(`reads a panel that is ${name}`, () => {
    assert.deepEqual(figuresIn(linesOf(print)), per100g);
    assert.equal(panelIn(linesOf(print)).servingGrams, servingGrams);
  });
}

test('reads the same on a pack that is tilted and curved', () => {
  const share = fc.integer({ min: -10, max: 10 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(anyLayout, share, share, (name, tilt, curve) => {
      const bend = ({ x, y }) =>
        rotated([{ x, y: y + (curve * (x - 350) ** 2) / 4000 }], 0.3 * tilt)[0];
      assert.deepEqual(figuresIn(linesOf(LAYOUTS[name].print, bend)), LAYOUTS[name].per100g);
    }),
    { seed: 18, numRuns: 150 },
  );
});

test('gives the right figures or none, whichever two runs of print are lost', () => {
  fc.assert(
    fc.property(anyLayout, fc.nat(), fc.nat(), (name, one, other) => {
      const { print, per100g } = LAYOUTS[name];
      const lines = linesOf(print).filter(
        (_, at, all) => ![one % all.length, other % all.length].includes(at),
      );
      figuresIn(lines).forEach((figure, at) =>
        assert.ok(
          Math.abs(figure - per100g[at]) <= Math.max(0.5, 0.03 * per100g[at]),
          `${figure} is not ${per100g[at]}`,
        ),
      );
    }),
    { seed: 18, numRuns: 400 },
  );
});

const reprinted = (name, ...changes) =>
  linesOf(changes.reduce((print, [from, to]) => print.replace(from, to), LAYOUTS[name].print));

test('knows a lost or smudged name by the row under it', () => {
  const name = 'German, dry and made up';
  const lines = reprinted(name, ['Kohlenhydrate', ' '.repeat(13)], ['Eiweiß', 'Bnvoib']);
  assert.deepEqual(figuresIn(lines), LAYOUTS[name].per100g);
});

test('keeps a column with its rows when it lies nearer to the rows above', () => {
  const { print, per100g } = LAYOUTS['Australian, in kJ alone'];
  const lines = linesOf(print).map((line) => ({
    ...line,
    path: line.path.map(({ x, y }) => ({ x, y: line.path[0].x > 500 ? y - 22 : y })),
  }));
  assert.deepEqual(figuresIn(lines), per100g);
});

test('takes the panel for 100 g, of two side by side', () => {
  const print = `
    Nutrition Facts                 Nutrition Information
    Serving size 1 cup (30g)                       Per 100g
    Calories 120                    Energy         412kcal
    Total Fat 3.5g                  Protein        9.3g
    Total Carbohydrate 21g          Fat, total     11.2g
    Protein 3g                      Carbohydrate   68.4g`;
  assert.deepEqual(figuresIn(linesOf(print)), [412, 9.3, 68.4, 11.2]);
});

test('does not trust a figure whose neighbours above and below were missed', () => {
  const lines = reprinted('Dutch, sugar-free', [/(?<=polyolen).*/, ''], [/(?<=Zout).*/, '']);
  assert.deepEqual(panelIn(lines).doubts, ['proteinG']);
});

test('keeps "100 g" over its own column when headings run together', () => {
  const print = `
    Valeurs    100guneportion(40g)
    Énergie    375kcal   150kcal
    Lipides    8 g       3,2 g
    Glucides   60 g      24 g
    Protéines  11 g      4,4 g`;
  const [first, second] = transcriptOf(linesOf(print).map(withTerms)).headings;
  assert.deepEqual([first.includes('100g'), second.includes('100g')], [true, false]);
});

test('looks for a missed figure or name where it was printed, and nowhere in a whole table', () => {
  const all = linesOf(LAYOUTS['Australian, in kJ alone'].print).map(withTerms);
  assert.deepEqual(gapsIn(all), []);
  for (const text of ['13.2g', 'Protein']) {
    const missed = all.find((line) => line.text === text);
    const gaps = gapsIn(all.filter((line) => line !== missed));
    assert.deepEqual(
      gaps.map((gap) => covers(gap, missed)),
      [true],
      text,
    );
  }
});

test('outlines the column that it read, and no other', () => {
  const lines = linesOf(LAYOUTS['Australian, in kJ alone'].print).map(withTerms);
  const transcript = transcriptOf(lines);
  const [[topLeft, , bottomRight]] = transcript.outlines[readPanel([transcript]).source.column];
  const inside = lines.filter(
    ({ path: [, , { x, y }] }) =>
      x > topLeft.x && x < bottomRight.x && y > topLeft.y && y < bottomRight.y,
  );
  assert.deepEqual(
    inside.map(({ text }) => text),
    ['414kJ', '5.1g', '2.8g', '1.8g', '13.2g'],
  );
});

test('finds no panel in an ingredient list', () => {
  const print = `
    Ingredients: whey protein (12%), fat-reduced cocoa 7%,
    sugar, salt, emulsifier (INS 322). Net weight 250 g`;
  assert.equal(panelIn(linesOf(print)), null);
});
