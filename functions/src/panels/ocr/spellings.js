// The recogniser's second thoughts about an amount, which core weighs against the rest of the panel.
import { amountsIn, joined, totalled, weightIn } from '@demilune/core/panels';
import { sum } from '../../ocr/statistics.js';

const LOOKALIKES = { o: '0', 口: '0', ',': '.', ':': '.', '·': '.' };
const SPECK = /[^a-z\d.<≤%公克千大卡焦毫升]/g;
// How many times too seldom the recogniser sees these in an amount.
const OVERLOOKED = { '.': 6, g: 6, '<': 6 };
const TRUST = { stale: 0.1, malformed: 0.1 };
// A letter or two against an amount may be the rest of it, as in "2.Bg".
const [BEFORE, AFTER] = [/(?<=^|[ (])[^\s(/]$|$/, /^[.,]?[a-z\d]{1,2}(?!\w)|^/i];

function symbolsAt(guesses) {
  const symbols = guesses.map(({ character, likelihood }) => {
    const text = LOOKALIKES[character.toLowerCase()] ?? character.toLowerCase().replace(SPECK, '');
    return { text, likelihood: likelihood * (OVERLOOKED[text] ?? 1) };
  });
  const total = sum(symbols, ({ likelihood }) => likelihood);
  return symbols.map((each) => ({ ...each, likelihood: each.likelihood / Math.max(1, total) }));
}

/** A character can span several steps, so a text ends in a space once its last one is over. */
const extended = (text, symbol) =>
  symbol && text.endsWith(symbol) ? text : text.trimEnd() + (symbol || ' ');

/** Each `{ text, likelihood }` that a stretch of a line could be. */
function spellingsOf({ text, places, steps, isStale }, [start, end]) {
  const placeBefore = (at) => (at < text.length ? (places[at - 1] + places[at]) / 2 || 0 : 1);
  const along = steps.slice(
    ...[start, end].map((at) => Math.round(steps.length * placeBefore(at))),
  );
  const spellings = joined(along.map(symbolsAt), extended).map((each) => {
    const bare = each.text.replace(/^[^\w<≤]+|[^\p{L}\d]+$/gu, '');
    const isAnAmount = amountsIn(bare).some((amount) => amount.end - amount.start === bare.length);
    const trust = (isAnAmount ? 1 : TRUST.malformed) * (isStale ? TRUST.stale : 1);
    return { text: bare, likelihood: trust * each.likelihood };
  });
  return totalled(spellings);
}

function stretchOf({ text, amounts }, { start, end, unit }) {
  const before = text.slice(amounts.findLast((other) => other.end <= start)?.end, start);
  const after = unit ? '' : text.slice(end, amounts.find((other) => other.start >= end)?.start);
  return [start - before.match(BEFORE)[0].length, end + after.match(AFTER)[0].length];
}

export const spellingsOfCell = (amounts) =>
  joined(amounts.map((amount) => spellingsOf(amount.line, stretchOf(amount.line, amount))));

/** The `text` about a serving, which opens its `line`, with each spelling of its weight. */
export function spellingsOfServing({ text, line }) {
  const amounts = amountsIn(text);
  if (amounts.length === 0) return text;
  const weight = amounts.find(({ digits }) => Number(digits) === weightIn(text)?.value);
  const [start, end] = stretchOf(line, weight ?? amounts.at(-1));
  return joined(
    [text.slice(0, start), spellingsOf(line, [start, end]), text.slice(end)],
    (a, b) => a + b,
  );
}
