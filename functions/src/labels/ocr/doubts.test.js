import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeLabel } from '@demilune/core/labels';
import { markedText } from './doubts.js';
import { listIn } from './list.js';
import { mergeLines } from './merge.js';

const [LETTER, PITCH, WIDTH] = [10, 26, 1200];

/** Lines as the engine gives them. A "~" stands for nothing, and "^" makes the rest of a word faint. */
const column = (texts, left = 50) =>
  texts.flatMap((drawn, row) => {
    const letters = [...drawn.replace('^', '')];
    const faint = /\^\w+/.exec(drawn);
    const glyphs = letters
      .map((letter, at) => ({
        letter,
        peak: at >= faint?.index && at < faint.index + faint[0].length - 1 ? 0.3 : 0.99,
        rival: 0.2,
        along: (at + 1.5) / (letters.length + 2),
      }))
      .filter(({ letter }) => letter !== '~');
    const path = [0, letters.length + 2].map((at) => ({
      x: left + LETTER * at,
      y: 100 + PITCH * row,
    }));
    const text = glyphs.map(({ letter }) => letter).join('');
    return text ? { text, glyphs, confidence: 0.99, height: 20, path } : [];
  });

/** Grey paper with a stroke of ink for each letter, and a `patch` that runs on to the right edge. */
function pictureOf(lines, { height = 400, stroke = 3, patch }) {
  const data = new Uint8Array(3 * WIDTH * height).fill(220);
  for (const { glyphs, path } of lines) {
    for (const { along } of glyphs) {
      const x = Math.round(path[0].x + along * (path[1].x - path[0].x));
      for (let y = path[0].y - 7; y < path[0].y + 7; y++)
        data.fill(20, 3 * (y * WIDTH + x - 1), 3 * (y * WIDTH + x - 1 + stroke));
    }
  }
  for (let y = patch?.top; y < patch?.bottom; y++)
    data.fill(patch.level, 3 * (y * WIDTH + patch.left), 3 * (y + 1) * WIDTH);
  return { data, info: { width: WIDTH, height } };
}

const read = (lines, look = {}) => markedText(listIn(lines), pictureOf(lines, look));

const OATS = [
  'Ingredients: Oats, almonds, rye flakes,',
  'barley, hazelnuts, linseed, puffed rice.',
];

test('keeps a nutrition panel out of the list beside it', () => {
  const panel = column(['Nutrition Facts', 'Amount per serving', 'Total Sugars 1g']);
  assert.equal(read([...panel, ...column(OATS, 300)]), OATS.join(' '));
});

test('starts a list at its lead-in, and not at the address before it', () => {
  const rows = [
    'NSW 2152, AUSTRALIA, OWNER OF THE',
    'MARK. COLA CONTAINS: WATER, SUGAR,',
    'FLAVOUR, CAFFEINE.',
  ];
  assert.equal(read(column(rows)), 'COLA CONTAINS: WATER, SUGAR, FLAVOUR, CAFFEINE.');
});

test('takes a following section for the end of a list with no stop', () => {
  assert.equal(read(column([OATS[0], 'salt', 'Keep in a cool place'])), `${OATS[0]} salt`);
});

test('reads on past a claim inside the list', () => {
  const rows = [OATS[0], 'non-GMO corn, dates (may contain pits),', 'salt.'];
  assert.equal(read(column(rows)), rows.join(' '));
});

test('takes no stop on a full row at the foot of the photo for the end', () => {
  assert.equal(read(column(OATS), { height: 140 }), `${OATS.join(' ')} …`);
});

const RAGGED = [OATS[0], 'barley, hazelnuts, linseed, figs,', 'buckwheat, puffed rice.'];
const patchBeside = (row, letters) => ({
  left: 50 + LETTER * (letters + 2),
  top: 88 + PITCH * row,
  bottom: 112 + PITCH * row,
  level: 175,
});

const WHOLE = {
  'is in bold type': [RAGGED, { stroke: 9 }],
  'stands at the edge of its label': [
    RAGGED,
    { patch: { ...patchBeside(0, 39), top: 0, bottom: 400 } },
  ],
  'hangs from its heading': [[OATS[0], `${'~'.repeat(13)}barley, linseed, salt.`]],
  'has one name a row': [['Ingredients:', 'Water', 'Sunflower oil', 'Oats', 'Sugar', 'Keep cool']],
  'has a footnote and no stop': [
    [OATS[0], 'barley, hazelnuts, linseed, *spices', '*As flavouring'],
  ],
  'has a remark under it': [[...OATS.with(1, 'barley, salt.'), 'Gluten free']],
  'closes its series at the foot of the photo': [
    [OATS[0], 'barley, hazelnuts, linseed and rice.'],
    { height: 140 },
  ],
};

for (const [look, [rows, picture]] of Object.entries(WHOLE)) {
  test(`clears a list that ${look}`, () => {
    assert.equal(judgeLabel(read(column(rows), picture)).verdict, 'friendly');
  });
}

const DOUBTFUL = {
  'has a blur after its longest row': [column(RAGGED), 'gap', { patch: patchBeside(0, 39) }],
  'has a blur under a full row with a stop': [column(OATS), 'end', { patch: patchBeside(2, -2) }],
  'announces more after its stop': [
    column([...RAGGED, 'Contains 2% or less of the following']),
    'end',
  ],
  'has nothing below it, but no stop': [column([OATS[0], 'barley']), 'end'],
  'breaks off before other print': [column([OATS[0], 'Keep in a cool place']), 'end'],
  'goes on in a second column': [
    [...column(OATS), ...column(['Coating: cocoa, aspartame.'], 700)],
    'end',
  ],
  'has no heading': [column(['oats, almonds, sunflower oil, sea salt.']), 'start'],
  'lost the end of a row': [column([OATS[0], 'salt,', OATS[1]]), 'gap'],
  'lost a row': [column([OATS[0], '', OATS[1]]), 'gap'],
  'lost a word': [column([OATS[0], 'barley, ~~~~~~ linseed, rice.']), 'gap'],
  'has a smudged word': [column([OATS[0], 'barley, ^salt, rice.']), 'word'],
  'has a faint number': [column([OATS[0], 'colour (^160).']), 'word'],
};

for (const [fault, [lines, kind, picture]] of Object.entries(DOUBTFUL)) {
  test(`asks about a list that ${fault}`, () => {
    const { verdict, questions } = judgeLabel(read(lines, picture));
    assert.deepEqual([verdict, questions.map((question) => question.kind)], [null, [kind]]);
  });
}

test('takes each word of a line from the look that read it better', () => {
  const [first] = column(['Water, su~ar, acid (E330), salt']);
  const [second] = column(['Water, sugar, acid (E3~0), salt']);
  const [{ text }] = mergeLines([first], [{ ...second, path: first.path }]);
  assert.equal(text, 'Water, sugar, acid (E330), salt');
});
