import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { numberIn, optionalTypedNumber, RANGES, readNumber, typedNumber } from './index.js';

const { weightKg, waterMl, grams } = RANGES;

for (const [range, expected, spellings] of [
  [weightKg, { value: 60.5 }, ['60.5', '60,5', ' 60,5 KG ', '60.5kg', '６０．５', '60,500']],
  [weightKg, { value: 30 }, ['30', '30.', '030']],
  [waterMl, { value: 1500 }, ['1500', '1,500', '1.500', '1 500', '1\u202f500 ml']],
  [grams, { value: 1250.5 }, ['1,250.5', '1.250,5', '1 250,5']],
  [grams, { issue: 'ambiguousNumber' }, ['1,500', '2.250']],
  [waterMl, { issue: 'notWhole' }, ['250,5']],
  [weightKg, { issue: 'required' }, ['', '  ']],
  [weightKg, { issue: 'outOfRange' }, ['29.9', '250,1', '-60', '0']],
  [weightKg, { issue: 'notANumber' }, ['1e2', '0x40', 'Infinity', '6 0', '60..5', '132 lb', 'kg']],
]) {
  it(`reads ${JSON.stringify(spellings)} as ${Object.values(expected)}`, () => {
    for (const typed of spellings) assert.deepEqual(readNumber(typed, range), expected, typed);
  });
}

it('reads any weight the same with a comma or a point', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 3000, max: 25_000 }),
      fc.constantFrom('.', ','),
      (hundredths, mark) => {
        const value = hundredths / 100;
        assert.deepEqual(readNumber(String(value).replace('.', mark), weightKg), { value });
      },
    ),
    { seed: 60 },
  );
});

it('gives any text an issue or a number that can be stored', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0112255.,- eg'), maxLength: 6 });
  fc.assert(
    fc.property(text, fc.constantFrom(...Object.values(RANGES)), (typed, range) => {
      const { value, issue } = readNumber(typed, range);
      assert.equal(numberIn(range).safeParse(value).success, issue === undefined);
    }),
    { seed: 60, numRuns: 500 },
  );
});

it('hands a form the issue and the range that its message needs', () => {
  const [{ message, params }] = typedNumber(weightKg).safeParse('20').error.issues;
  assert.deepEqual([message, params], ['outOfRange', weightKg]);
  assert.equal(typedNumber(weightKg).parse('60,5'), 60.5);
});

it('lets an optional field be blank, but not wrong', () => {
  assert.equal(optionalTypedNumber(weightKg).parse(' '), undefined);
  assert.equal(optionalTypedNumber(weightKg).safeParse('abc').success, false);
});
