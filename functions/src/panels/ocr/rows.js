// Gives each amount on a page to the row name that it belongs to. Distances are in heights of print.
import { overlap } from '../../ocr/lines.js';
import { median, minBy, sum } from '../../ocr/statistics.js';

const SAME_ROW = 0.45;
const NEAR_ROW = 0.95;
// kJ and kcal often take a line each, beside one name.
const NEAR_ENERGY_ROW = 2.4;
const NEXT_LINE = 1.7;
const MAX_LETTERS_BEFORE_AMOUNT = 45;
const MIN_STACK = 4;
const SHIFTS = [0, -0.2, 0.2, -0.4, 0.4, -0.6, 0.6, -0.8, 0.8, -1, 1];
// A day's reference intake, which footnotes quote.
const DAILY_ENERGY = /^(?:2\.?[05]00|8\.?[47]00)$/;
const WORD = /\p{L}{3}|\p{Script=Han}/u;
const ENERGY_UNIT = /^\W*(?:kj|kcal)(?![a-z])/i;

const isEnergy = ({ unit }) => unit === 'kJ' || unit === 'kcal';
const suits = (label, amount) => !amount.unit || isEnergy(amount) === (label.nutrient === 'energy');

/** A line's labels and amounts. An amount that follows a label in the line has it as its `owner`. */
function termsOf(line, locate) {
  const placed = (term) => ({ ...term, ...locate(line, term), line });
  const opening = line.text.slice(0, line.amounts[0]?.start);
  const labels = line.labels.map(placed);
  if (!(labels[0]?.start < opening.length) && (WORD.test(opening) || ENERGY_UNIT.test(opening)))
    labels.unshift(
      placed({
        nutrient: ENERGY_UNIT.test(opening) ? 'energy' : undefined,
        start: 0,
        end: opening.length,
      }),
    );

  let owner;
  const amounts = line.amounts.flatMap((amount, at) => {
    const from = line.amounts[at - 1]?.end ?? 0;
    const label = labels.find(({ start }) => start >= from && start < amount.start);
    if (label) owner = amount.start - label.end <= MAX_LETTERS_BEFORE_AMOUNT ? label : null;
    else if (WORD.test(line.text.slice(from, amount.start)) && !isEnergy(amount)) owner = null;
    if (
      owner === null ||
      (DAILY_ENERGY.test(amount.digits) && !(amount.unit === 'kJ' && amount.digits[0] === '2'))
    )
      return [];
    return [{ ...placed(amount), owner: isEnergy(amount) && !owner?.nutrient ? undefined : owner }];
  });
  return { labels, amounts };
}

/**
 * Short names say little about the slope between them and their figures. This slides the loose
 * amounts up or down, by one shift at the top and another at the bottom, until most face a name.
 */
function facingTheirLabels(amounts, labels, height) {
  const named = labels.filter(({ nutrient }) => nutrient);
  const [top, bottom] = [Math.min, Math.max].map((end) => end(...named.map(({ level }) => level)));
  const margin = median(named.map(({ x }) => x));
  const width = Math.max(median(amounts.map(({ x }) => x)) - margin, 4 * height);
  const shifted = ([above, below]) =>
    amounts.map((amount) => {
      const down = Math.min(Math.max((amount.level - top) / (bottom - top || 1), 0), 1);
      const shift = (above + (below - above) * down) * ((amount.x - margin) / width);
      return { ...amount, level: amount.level + shift * height };
    });
  const fitOf = (amount) =>
    Math.max(
      0,
      ...labels
        .filter((label) => label.x < amount.left && suits(label, amount))
        .map(
          (label) =>
            (label.nutrient ? 1 : 0.6) *
            Math.exp(-(((amount.level - label.level) / (SAME_ROW * height)) ** 2)),
        ),
    );
  const options = SHIFTS.flatMap((above) => SHIFTS.map((below) => [above, below])).map(
    ([above, below]) => ({
      shifts: [above, below],
      misfit:
        -sum(shifted([above, below]), fitOf) *
        (1 - 0.1 * (above ** 2 + below ** 2 + (above - below) ** 2)),
    }),
  );
  return shifted(minBy(options, ({ misfit }) => misfit).shifts);
}

/** Amounts that stand under each other. On a bent pack, each such stack needs a shift of its own. */
function stacksOf(amounts) {
  const stacks = [];
  for (const amount of [...amounts].sort((a, b) => a.level - b.level)) {
    const stack = minBy(stacks, (begun) => -overlap(begun.at(-1), amount));
    if (stack && overlap(stack.at(-1), amount) > 0) stack.push(amount);
    else stacks.push([amount]);
  }
  return stacks;
}

/** The label to the left of an amount that stands alone. */
function labelBeside(amount, labels, height) {
  const apart = (label) =>
    Math.abs(label.level - amount.level) / Math.max(height, Math.min(label.height, amount.height));
  const near = labels.filter(
    (label) =>
      label.x < amount.left &&
      suits(label, amount) &&
      apart(label) <
        (isEnergy(amount) ? NEAR_ENERGY_ROW : label.nutrient === 'energy' ? NEXT_LINE : NEAR_ROW),
  );
  // Panels can stand side by side, so of two names in its row the closer one has it.
  const level = near.filter((label) => label.nutrient && apart(label) < SAME_ROW);
  const closest = minBy(level, (label) => amount.left - label.right);
  return minBy(closest ? near.filter((label) => label.right > closest.left) : near, apart);
}

/** The name over an amount: "Calories" over its figure, or a name that ends a line of running text. */
function labelAbove(amount, labels, height) {
  const isAbove = ({ level }) =>
    amount.level - level > SAME_ROW * height &&
    amount.level - level < NEXT_LINE * Math.max(height, amount.height);
  const endsItsLine = (label) => !label.line.amounts.some(({ start }) => start >= label.end);
  const mayHaveIt = (label) =>
    amount.start <= 1 && label.nutrient && suits(label, amount) && label.right > amount.left;
  return minBy(
    labels.filter(isAbove).filter(endsItsLine).filter(mayHaveIt),
    (label) => -overlap(label, amount),
  );
}

const inReadingOrder = (a, b) =>
  a.line === b.line ? a.start - b.start : a.lineLevel - b.lineLevel;

/** A name can run over several lines, in several languages, with its figures beside any of them. */
function joined(rows, height) {
  const whole = [];
  for (const row of rows) {
    const above = whole.findLast(
      ({ last }) =>
        last.line !== row.line &&
        row.level - last.level < NEXT_LINE * height &&
        (overlap(last, row) > -height || (row.nutrient === 'energy' && last.nutrient === 'energy')),
    );
    const goesOn =
      above?.nutrient &&
      (row.nutrient ? row.nutrient === above.nutrient : above.amounts.length === 0);
    if (goesOn)
      Object.assign(above, {
        last: row,
        name: `${above.name} ${row.name}`,
        amounts: [...above.amounts, ...row.amounts],
      });
    else whole.push({ ...row, last: row });
  }
  return whole;
}

/** Of two amounts one above the other, only the first is the row's. */
const unstacked = (amounts) =>
  amounts.filter(
    (amount, at) =>
      !amounts
        .slice(0, at)
        .some((other) => other.line !== amount.line && overlap(other, amount) > amount.height / 2),
  );

/**
 * The page's rows in reading order, each a located label with its `nutrient`, its `name` as printed
 * and its `amounts`, leaving out percentages. Also gives the usual `height` of their print.
 */
export function rowsOf(lines, locate) {
  const terms = lines.map((line) => termsOf(line, locate));
  const allLabels = terms.flatMap(({ labels }) =>
    labels.map((label) => Object.assign(label, { lineLevel: labels[0].level })),
  );
  const named = allLabels.filter(({ nutrient }) => nutrient);
  const height = median(named.map((label) => label.height));
  const isAmongNames = (label) =>
    overlap(
      label,
      minBy(named, ({ x, y }) => Math.hypot((x - label.x) / 4, y - label.y)),
    ) > 0;
  const labels = allLabels.filter((label) => label.nutrient || isAmongNames(label));

  const all = terms.flatMap(({ amounts }) => amounts);
  const percentages = all.filter(({ unit }) => unit === 'percent');
  const lostItsPercentSign = (amount) =>
    !amount.unit &&
    !amount.owner &&
    percentages.filter(
      (other) =>
        overlap(other, amount) > 0 &&
        other.level < amount.level + height &&
        amount.level - other.level < 6 * height,
    ).length > 1;
  const amounts = all.filter((amount) => amount.unit !== 'percent' && !lostItsPercentSign(amount));
  const owned = [
    ...amounts.filter((amount) => amount.owner && suits(amount.owner, amount)),
    ...stacksOf(
      facingTheirLabels(
        amounts.filter(({ owner }) => !owner),
        labels,
        height,
      ),
    )
      .flatMap((stack) =>
        stack.length < MIN_STACK ? stack : facingTheirLabels(stack, labels, height),
      )
      .map((amount) => ({
        ...amount,
        isLoose: true,
        owner: labelBeside(amount, labels, height) ?? labelAbove(amount, labels, height),
      }))
      .sort(
        (a, b) =>
          Math.abs(a.level - (a.owner?.level ?? 0)) - Math.abs(b.level - (b.owner?.level ?? 0)),
      ),
  ];

  // An amount in kJ or kcal needs no name.
  const unnamed = owned
    .filter((amount) => isEnergy(amount) && !amount.owner)
    .map((amount) => ({
      ...amount,
      lineLevel: amount.level,
      nutrient: 'energy',
      name: '',
      amounts: [amount],
    }));
  const rows = labels.map((label) => ({
    ...label,
    name: label.line.text.slice(
      label.start,
      label.line.amounts.find(({ start }) => start >= label.end)?.start,
    ),
    amounts: owned.filter(({ owner }) => owner === label),
  }));
  return {
    height,
    rows: joined([...rows, ...unnamed].sort(inReadingOrder), height)
      .filter((row) => row.nutrient && row.amounts.length > 0)
      .map((row) => ({
        ...row,
        amounts: (row.nutrient === 'energy' ? row.amounts : unstacked(row.amounts)).sort(
          (a, b) => a.x - b.x,
        ),
      })),
  };
}
