// Weighs all that a column's cells could say against each other, and says which figures are sure.
import { failedCrossChecks } from './crossChecks.js';
import { checkEnergy } from './energyCheck.js';

const MAIN_ROWS = ['energy', 'protein', 'carbs', 'fat'];
const MINOR_ROWS = ['saturates', 'sugars', 'polyols', 'fibre', 'alcohol'];
const PART_OF = { fat: 'saturates', carbs: 'sugars' };

const COST = { misread: 6, againstEcho: 2, lessThanItsPart: 2.5, tooHeavy: 8 };
// A figure is in doubt while a different one is nearly as likely.
const CLEAR_LEAD = 1.5;
const MAX_CANDIDATES = 6;
const MAX_KCAL_PER_GRAM = 9.3;

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / (values.length || 1);
const byCost = (a, b) => a.cost - b.cost;

/** What it costs, on average, to take each of some cells as saying what `agrees` accepts. */
const costAcross = (cells, agrees, max) =>
  mean(cells.map((readings) => Math.min(max, ...readings.filter(agrees).map(({ cost }) => cost))));

/** The values that a row could have, the likeliest first, from every look at it. */
function candidatesFor(row, columns, max) {
  const isRead = (readings) => readings.length > 0;
  const own = columns
    .map(({ cells }) => cells[row].filter(({ value, slack }) => value - slack <= max))
    .filter(isRead);
  const echoed = columns
    .flatMap(({ echoes }) => echoes)
    .map(({ cells, ratio }) =>
      cells[row].map(({ value, cost, slack }) => ({
        value: value / ratio,
        cost,
        slack: slack / ratio,
      })),
    )
    .filter(isRead);
  // A cell lost to glare can be worked out from the next column, if that is printed finely enough.
  const fallbacks = echoed
    .flat()
    .filter(({ value, slack }) => value <= max && slack <= Math.max(0.4, 0.02 * value))
    .map((reading) => ({ ...reading, value: Number(reading.value.toFixed(1)) }));

  const offered = own.length > 0 ? own.flat() : fallbacks;
  return offered
    .filter(({ value }, at) => offered.findIndex((other) => other.value === value) === at)
    .map(({ value, slack }) => {
      const repeats = (other) =>
        Math.abs(other.value - value) <= other.slack + slack + 0.02 * value;
      const cost =
        costAcross(own, (other) => other.value === value, COST.misread) +
        costAcross(echoed, repeats, COST.againstEcho);
      const isEchoed = echoed.flat().some(repeats);
      return {
        value,
        slack,
        cost,
        isRepair: offered.every((other) => other.value !== value || other.isRepair),
        isEchoed,
        isAgainstEchoes: echoed.length > 0 && !isEchoed,
      };
    })
    .sort(byCost)
    .slice(0, MAX_CANDIDATES);
}

/** Every way to take one candidate for each row that has any. */
const combinationsOf = (candidates) =>
  Object.entries(candidates).reduce(
    (begun, [row, options]) =>
      options.length === 0
        ? begun
        : begun.flatMap((picks) => options.map((option) => ({ ...picks, [row]: option }))),
    [{}],
  );

function judged(picks, minor, grams) {
  const { energy: _, ...macros } = picks;
  const isWhole = MAIN_ROWS.every((row) => picks[row]);
  const energy = isWhole ? checkEnergy(picks, minor) : { addsUp: false, cost: 0 };
  const isTooHeavy =
    Object.values(macros).reduce((sum, { value, slack }) => sum + value - slack, 0) > 1.02 * grams;
  const outweighed = Object.entries(PART_OF).filter(
    ([row, part]) => minor[part] > picks[row]?.value + 2 * picks[row]?.slack,
  );
  const cost =
    Object.values(picks).reduce((sum, pick) => sum + pick.cost, energy.cost) +
    outweighed.length * COST.lessThanItsPart +
    (isTooHeavy ? COST.tooHeavy : 0);
  return {
    picks,
    cost,
    outweighed: outweighed.map(([row]) => row),
    addsUp: energy.addsUp && !isTooHeavy,
  };
}

/**
 * The likeliest `values` of energy, protein, carbs and fat in `grams` of food, from the same column
 * in some of the `looks` taken. A row that was not read has none. `unsure` lists the rows that could
 * as well say something else.
 */
export function settleFigures(columns, { grams = Infinity, looks }) {
  const candidates = (row) =>
    candidatesFor(row, columns, row === 'energy' ? MAX_KCAL_PER_GRAM * grams : grams);
  const minor = Object.fromEntries(MINOR_ROWS.map((row) => [row, candidates(row)[0]?.value]));
  const [best, ...others] = combinationsOf(
    Object.fromEntries(MAIN_ROWS.map((row) => [row, candidates(row)])),
  )
    .map((picks) => judged(picks, minor, grams))
    .sort(byCost);

  const rivals = others.filter(({ cost }) => cost < best.cost + CLEAR_LEAD);
  const values = Object.fromEntries(
    Object.entries(best.picks).map(([row, { value }]) => [row, value]),
  );
  const negligible = 0.005 * Math.min(grams, 100);
  const differs =
    (row) =>
    ({ picks }) =>
      Math.abs(picks[row].value - values[row]) > Math.max(negligible, 0.025 * values[row]);
  return {
    values,
    addsUp: best.addsUp,
    unsure: [
      ...Object.keys(values).filter((row) => rivals.some(differs(row))),
      ...failedCrossChecks(best, values, columns, looks),
    ],
  };
}
