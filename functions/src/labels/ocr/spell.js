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
  doubledMark: 1.5,
};
const SHORT_WORD = 4;
const MOST_BEHIND = 14;
const MOST_DRAFTS = 60;

const STRANGE_WORD = { next: new Map(), word: true };

/** Where in the vocabulary a character leads a draft, as pairs of a node and its cost. */
function movesFrom({ node, text }, character) {
  const root = letterTree();
  const mayEnd = node === root || node.word;
  if (!/[a-z]/.test(character)) {
    const asAMark = text.endsWith(character) ? COST.doubledMark : COST.mark;
    return mayEnd ? [[root, /\d/.test(character) ? COST.digit : asAMark]] : [];
  }

  const opening = node === root ? COST.word : COST.word + COST.lostSpace;
  return [
    node === STRANGE_WORD
      ? [node, COST.strangeLetter]
      : [node !== root && node.next.get(character), COST.knownLetter],
    [mayEnd && root.next.get(character), opening + COST.knownLetter],
    [mayEnd && STRANGE_WORD, opening + COST.strangeLetter],
  ].filter(([next]) => next);
}

/** A draft's `peak` is how plainly its last letter was seen. */
function advance(drafts, guesses) {
  const byNode = new Map();
  function offer(draft) {
    if (!byNode.has(draft.node)) byNode.set(draft.node, new Map());
    const rivals = byNode.get(draft.node);
    if (draft.cost < (rivals.get(draft.last)?.cost ?? Infinity)) rivals.set(draft.last, draft);
  }

  for (const { character, likelihood } of guesses) {
    const last = character.toLowerCase();
    const peak = /\w/.test(character) ? likelihood : 0;
    for (const draft of drafts) {
      const cost = draft.cost - Math.log(likelihood);
      // One character can span several steps, so a double letter has a blank step inside it.
      if (last === '' || last === draft.last)
        offer({ ...draft, cost, last, peak: Math.max(draft.peak, peak) });
      else {
        const text = draft.text + character;
        for (const [node, extra] of movesFrom(draft, last))
          offer({ text, before: draft, peak, node, cost: cost + extra, last });
      }
    }
  }
  const next = [...byNode.values()]
    .flatMap((rivals) => [...rivals.values()])
    .sort((a, b) => a.cost - b.cost);
  return next.filter(
    ({ cost, node }, rank) =>
      node === STRANGE_WORD || (rank < MOST_DRAFTS && cost < next[0].cost + MOST_BEHIND),
  );
}

/**
 * The likeliest text, given the `{ character, likelihood }` guesses at each step along a line and
 * the words that labels use. Its `confidence` comes from the print alone, as does that of its
 * `weakest` few letters.
 */
export function spell(steps) {
  const root = letterTree();
  const drafts = steps.reduce(advance, [{ text: '', peak: 0, node: root, cost: 0, last: '' }]);
  const best = drafts.find(({ node }) => node === root || node.word) ?? drafts[0];
  const peaks = [];
  for (let draft = best; draft; draft = draft.before) if (draft.peak > 0) peaks.push(draft.peak);
  const stretches = peaks
    .slice(SHORT_WORD - 1)
    .map((_, at) => mean(peaks.slice(at, at + SHORT_WORD)));
  return {
    text: best.text.trim(),
    confidence: mean(peaks),
    weakest: Math.min(mean(peaks), ...stretches),
  };
}
