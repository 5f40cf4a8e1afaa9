import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyEdits, judgeLabel } from './index.js';

// A text, the kind of its one question, what that quotes, and the verdicts after yes and no.
const DOUBTS = [
  ['Potato, oil, seasoning sea salt, onion, sugar', 'bracket', 'sugar', 'caution', 'friendly'],
  ['Ingredients: Pork, onion powder, garlic (2%), …', 'end', 'garlic', 'friendly'],
  ['Oats, almonds, fruit (raisins', 'end', 'raisins', 'friendly'],
  ['… rolled oats, almonds.', 'start', 'rolled oats', 'friendly'],
  ['Oats, almonds and raisins. Seeds, sugar', 'start', 'Oats', 'friendly'],
  ['Ingredients: Oats, …\nalmonds.', 'gap', 'Oats', 'friendly'],
  ['Water, citric acid, aspartane', 'word', 'aspartane', 'caution', 'friendly'],
  ['Pork, salt, sodium bitrate', 'word', 'sodium bitrate', 'caution', 'friendly'],
  ['Pork, salt, BHA(?)', 'word', 'BHA', 'caution'],
  ['Rice, salt, oil, 171', 'word', '171', 'avoid'],
  ['Cream, jolly, milk, water, salt', 'word', 'jolly', 'caution', 'friendly'],
  ['Flour, emulsifier (171)', 'word', '171', 'avoid'],
  ['Water, colour (caramel 1SI)', 'word', '1SI', 'caution', 'friendly'],
  [
    'Ingredients: Oats, almonds. Serving suggestion: top with honey.',
    'outside',
    'honey',
    'caution',
    'friendly',
  ],
  [
    'Ingredients: Flour wheat, iron, niacin), sugar, salt.',
    'bracket',
    'sugar',
    'caution',
    'friendly',
  ],
];

for (const [text, kind, read, ifYes, ifNo] of DOUBTS) {
  test(`one answer settles ${JSON.stringify(text)}`, () => {
    const { verdict, reading, questions } = judgeLabel(text);
    assert.deepEqual([verdict, reading], [null, 'unsure']);
    assert.deepEqual(
      questions.map((question) => [question.kind, question.read]),
      [[kind, read]],
    );
    const { yes, no } = questions[0].answers;
    const after = (edits) => edits && judgeLabel(applyEdits(text, edits)).verdict;
    assert.deepEqual([after(yes), after(no)], [ifYes, ifNo]);
  });
}

test('a guess is never a finding', () => {
  const codesIn = (text) => judgeLabel(text).findings.map(({ code }) => code);
  assert.deepEqual(codesIn('Water, colour (caramel 1SI)'), ['e150']);
  assert.deepEqual(codesIn('Water, vitamins (niacin, B6, B{12B, biotin)'), []);
});

test('answers always come to an end', () => {
  const piece = fc.constantFrom(
    ...['oats', 'salt', 'water', 'sugar', 'aspartane', 'sugxx', 'colour (15I)', 'rye(?)', 'sucre'],
    ...[
      ',',
      ',',
      ',',
      '.',
      '(',
      ')',
      '…',
      '\n',
      'Ingredients:',
      'Store cool',
      'may contain',
      'and',
    ],
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 14 }), fc.boolean(), (pieces, agrees) => {
      let text = pieces.join(' ');
      for (let asked = 0; judgeLabel(text).reading === 'unsure'; asked++) {
        assert.ok(asked < 8, text);
        const { yes, no = yes } = judgeLabel(text).questions[0].answers;
        text = applyEdits(text, agrees ? yes : no);
      }
    }),
    { seed: 3, numRuns: 400 },
  );
});
