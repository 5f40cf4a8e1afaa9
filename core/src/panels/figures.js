// Weighs all that a column's cells could say against each other. A value's `support` is the evidence
// for it from every look, and its `confidence` is its lead over any other, both as logs of odds.
import { sum } from 'd3-array';
import { checkEnergy, KCAL_A_GRAM } from './energyCheck.js';

const MAIN_ROWS = ['energy', 'protein', 'carbs', 'fat'];
const MINOR_ROWS = ['saturates', 'sugars', 'polyols', 'fibre', 'alcohol'];
const PART_OF = { fat: 'saturates', carbs: 'sugars' };

// Of a cell that was plainly read, and of the chance that it says what no look saw.
const SUPPORT = { plain: 6, unseen: 2.8 };
const WEIGHT = { echo: 0.7, misfit: 0.5, sum: 0.7 };
const DISSENT = { own: 0.2, echo: 0.7 };
const COST = { lessThanItsPart: 2, tooHeavy: 8 };
const PLAINLY_READ = 0.9;
const SAME = 0.025;
const MAX_CANDIDATES = 6;
const MAX_KCAL_PER_GRAM = 9.3;

const bySupport = (a, b) => b.support - a.support;

/** The support for what `agrees` accepts in a cell. The `looks` share their slips, so each adds less. */
function supportFrom(cells, agrees, looks) {
  const from = (readings) => SUPPORT.plain + Math.log(readings.find(agrees)?.likelihood ?? 0);
  return sum(cells, (readings) => Math.max(0, from(readings))) / Math.sqrt(looks);
}

/** The values that a row could have, the likeliest first, with the `dissent` of what says otherwise. */
function candidatesFor(row, columns, max, looks) {
  const own = columns.map(({ cells }) => cells[row]);
  const echoed = columns.flatMap(({ echoes }) =>
    echoes.map(({ cells, ratio }) =>
      cells[row].map((each) => ({ ...each, value: each.value / ratio, slack: each.slack / ratio })),
    ),
  );
  // A cell lost to glare can be worked out from the next column, if that is printed finely enough.
  const isLost = own.flat().every(({ likelihood }) => likelihood < PLAINLY_READ);
  const workedOut = echoed
    .flat()
    .filter(({ value, slack }) => isLost && slack <= Math.max(0.4, 0.02 * value))
    .map((reading) => ({ ...reading, value: Number(reading.value.toFixed(1)) }));
  const [allSaid, allEchoes] = [own, echoed].map((cells) => supportFrom(cells, Boolean, looks));
  return [...own.flat(), ...workedOut]
    .filter(({ value }, at, all) => all.findIndex((other) => other.value === value) === at)
    .map(({ value, slack }) => {
      const repeats = (other) =>
        Math.abs(other.value - value) <= other.slack + slack + SAME * value;
      const said = supportFrom(own, (other) => other.value === value, looks);
      const echo = supportFrom(echoed, repeats, looks);
      const dissent = DISSENT.own * (allSaid - said) + DISSENT.echo * (allEchoes - echo);
      return { value, slack, support: said + WEIGHT.echo * echo, dissent };
    })
    .filter(({ value, slack, support }) => support > 0 && value - slack <= max)
    .sort(bySupport)
    .slice(0, MAX_CANDIDATES);
}

/** Every way to take one candidate for each row that has any. */
const combinationsOf = (candidates) =>
  MAIN_ROWS.filter((row) => candidates[row].length > 0).reduce(
    (begun, row) =>
      begun.flatMap((picks) => candidates[row].map((option) => ({ ...picks, [row]: option }))),
    [{}],
  );

const costOfPart = (row, picks, minor) =>
  minor[PART_OF[row]] > picks[row]?.value + 2 * picks[row]?.slack ? COST.lessThanItsPart : 0;

function judged(picks, minor, grams) {
  const { energy: _, ...macros } = picks;
  const isWhole = MAIN_ROWS.every((row) => picks[row]);
  const energy = isWhole ? checkEnergy(picks, minor) : { addsUp: false, cost: 0 };
  const isTooHeavy = sum(Object.values(macros), ({ value, slack }) => value - slack) > 1.02 * grams;
  const outweighed = sum(MAIN_ROWS, (row) => costOfPart(row, picks, minor));
  const misfit = energy.cost + outweighed + isTooHeavy * COST.tooHeavy;
  const support = sum(Object.values(picks), (pick) => pick.support) - misfit;
  return { picks, misfit, support, addsUp: energy.addsUp && !isTooHeavy };
}

/**
 * The likeliest energy, protein, carbs and fat in `grams` of food, from the same column in some of
 * the `looks` taken. Each of these `rows` that was read has its `value` and `confidence`.
 */
export function settleFigures(columns, { grams = Infinity, looks }) {
  const byRow = (rows, of) => Object.fromEntries(rows.map((row) => [row, of(row)]));
  const candidates = byRow([...MAIN_ROWS, ...MINOR_ROWS], (row) =>
    candidatesFor(row, columns, row === 'energy' ? MAX_KCAL_PER_GRAM * grams : grams, looks),
  );
  const minor = byRow(MINOR_ROWS, (row) => candidates[row][0]?.value);
  const choices = combinationsOf(candidates).map((picks) => judged(picks, minor, grams));
  const [{ picks, misfit, addsUp, support: best }] = choices.sort(bySupport);

  function settled(row) {
    const { value, support, dissent } = picks[row];
    const near = Math.max((row === 'energy' ? 0.015 : 0.005) * Math.min(grams, 100), SAME * value);
    const rival = choices.find((other) => Math.abs(other.picks[row].value - value) > near);
    // A sum that holds vouches most for the figures that make up most of it.
    const share = addsUp ? ((KCAL_A_GRAM[row] ?? 1) * value) / (picks.energy.value + 20) : 0;
    const fit = WEIGHT.sum * Math.log(1 + 20 * share) - WEIGHT.misfit * misfit;
    const overUnseen = support + fit - dissent - costOfPart(row, picks, minor) - SUPPORT.unseen;
    return { value, confidence: Math.min(overUnseen, best - (rival?.support ?? -Infinity)) };
  }
  return { rows: byRow(Object.keys(picks), settled), addsUp };
}

/** The likeliest weight of a serving, with its `confidence`, from its readings in each look. */
export function settleServing(looks) {
  const supportOf = (value) => supportFrom(looks, (each) => each.value === value, looks.length);
  const weights = looks.flat().map((weight) => ({ ...weight, support: supportOf(weight.value) }));
  const [best = { support: 0 }] = weights.sort(bySupport);
  const rival = weights.find(({ value }) => Math.abs(value - best.value) > SAME * best.value);
  return { ...best, confidence: best.support - Math.max(rival?.support ?? 0, SUPPORT.unseen) };
}
