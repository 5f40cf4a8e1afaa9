import { letterTree } from '@demilune/core/labels';
import { mean } from '../../ocr/statistics.js';

// In the units of a letter's log likelihood. They settle what the print leaves in doubt, and are
// too small to overrule a letter that is plainly there.
const COST = {
  word: 1,
  lostSpace: 1,
  knownLetter: -0.7,
  strangeLetter: 1,
  digit: 0,
  mark: -0.7,
  // Thin brackets are easily missed, and a sugar that loses both of them seems to come later.
  bracket: -2.3,
  doubledMark: 1.5,
};
const MAX_BEHIND = 14;
const MAX_DRAFTS = 60;

const UNKNOWN_WORD = { next: new Map(), word: true };

/** Where in the vocabulary a character leads a draft, as pairs of a node and its cost. */
function movesFrom({ node, text }, character) {
  const root = letterTree();
  const mayEnd = node === root || node.word;
  if (!/[a-z]/.test(character)) {
    const alone = /[()[\]]/.test(character) && !/[()[\],.]$/.test(text) ? COST.bracket : COST.mark;
    const asAMark = text.endsWith(character) && character !== ')' ? COST.doubledMark : alone;
    return mayEnd ? [[root, /\d/.test(character) ? COST.digit : asAMark]] : [];
  }

  const opening = node === root ? COST.word : COST.word + COST.lostSpace;
  return [
    node === UNKNOWN_WORD
      ? [node, COST.strangeLetter]
      : [node !== root && node.next.get(character), COST.knownLetter],
    [mayEnd && root.next.get(character), opening + COST.knownLetter],
    [mayEnd && UNKNOWN_WORD, opening + COST.strangeLetter],
  ].filter(([next]) => next);
}

/** A draft's `peak` is how plainly its last character was seen, and `step` is where. */
function advance(drafts, guesses, step) {
  const byNode = new Map();
  function offer(draft) {
    if (!byNode.has(draft.node)) byNode.set(draft.node, new Map());
    const rivals = byNode.get(draft.node);
    if (draft.cost < (rivals.get(draft.last)?.cost ?? Infinity)) rivals.set(draft.last, draft);
  }

  for (const { character, likelihood: peak } of guesses) {
    const last = character.toLowerCase();
    for (const draft of drafts) {
      const cost = draft.cost - Math.log(peak);
      // One character can span several steps, so a double letter has a blank step inside it.
      if (last === '' || last === draft.last)
        offer({ ...draft, cost, last, peak: last ? Math.max(draft.peak, peak) : draft.peak });
      else {
        const text = draft.text + character;
        for (const [node, extra] of movesFrom(draft, last))
          offer({ text, before: draft, peak, step, node, cost: cost + extra, last });
      }
    }
  }
  const next = [...byNode.values()]
    .flatMap((rivals) => [...rivals.values()])
    .sort((a, b) => a.cost - b.cost);
  return next.filter(
    ({ cost, node }, rank) =>
      node === UNKNOWN_WORD || (rank < MAX_DRAFTS && cost < next[0].cost + MAX_BEHIND),
  );
}

function rivalOf({ text, step }, steps) {
  const isAnotherFigure = ({ character }) => /\d/.test(character) && !text.endsWith(character);
  return Math.max(0, ...steps[step].filter(isAnotherFigure).map(({ likelihood }) => likelihood));
}

/** How plainly the letters and figures of a reading were seen. */
export const confidenceOf = ({ text, glyphs }) =>
  mean(
    glyphs.filter((_, at) => /\w/.test(text[at])),
    ({ peak }) => peak,
  );

/**
 * The likeliest text, given the `{ character, likelihood }` guesses at each step along a line and
 * the words that labels use. Its `confidence` comes from the print alone. For each of its
 * characters, `glyphs` has how plainly it was seen (`peak`), how plainly another figure was
 * (`rival`), and how far `along` the line, from 0 to 1.
 */
export function spell(steps) {
  const root = letterTree();
  const drafts = steps.reduce(advance, [{ text: '', peak: 0, node: root, cost: 0, last: '' }]);
  const best = drafts.find(({ node }) => node === root || node.word) ?? drafts[0];
  const all = [];
  for (let draft = best; draft.before; draft = draft.before) {
    const glyph = {
      peak: draft.peak,
      along: (draft.step + 0.5) / steps.length,
      rival: rivalOf(draft, steps),
    };
    all.unshift(...Array(draft.text.length - draft.before.text.length).fill(glyph));
  }
  const text = best.text.trim();
  const glyphs = all.slice(best.text.indexOf(text)).slice(0, text.length);
  return { text, glyphs, confidence: confidenceOf({ text, glyphs }) };
}
