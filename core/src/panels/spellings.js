// Print is a string or, from OCR, its spellings as `{ text, likelihood }`, the likeliest first.
const MAX_SPELLINGS = 16;

export const spellingsOf = (print = '') =>
  typeof print === 'string' ? [{ text: print, likelihood: 1 }] : print;

/** The likeliest of some guesses, once those that share a `key` are added up. */
export function totalled(guesses, key = 'text') {
  const totals = new Map();
  for (const guess of guesses) {
    if (totals.has(guess[key])) totals.get(guess[key]).likelihood += guess.likelihood;
    else totals.set(guess[key], { ...guess });
  }
  return [...totals.values()].sort((a, b) => b.likelihood - a.likelihood).slice(0, MAX_SPELLINGS);
}

/** Runs of print as one, by a beam search. Unless told how to `join` them, it puts a stroke between. */
export function joined(prints, join = (a, b) => (a ? `${a} / ${b}` : b)) {
  const both = (a, b) => ({ text: join(a.text, b.text), likelihood: a.likelihood * b.likelihood });
  const extended = (begun, next) => totalled(begun.flatMap((a) => next.map((b) => both(a, b))));
  return prints.map(spellingsOf).reduce(extended, spellingsOf(''));
}

/** All that `read` makes of the spellings of some print: one reading a value, the likeliest first. */
export function readingsOf(print, read) {
  const weighed = ({ text, likelihood }) =>
    read(text).map(({ cost, ...each }) => ({ ...each, likelihood: likelihood * Math.exp(-cost) }));
  return totalled(spellingsOf(print).flatMap(weighed), 'value');
}
