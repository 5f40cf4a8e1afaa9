// Gives each amount on a sheet to the row name that it belongs to. Distances are in heights of print.
import { overlap, widthOf } from '../../ocr/lines.js';
import { mean, minBy } from '../../ocr/statistics.js';
import { isEnergy, suits } from './terms.js';

const SAME_ROW = 0.45;
export const NEXT_LINE = 1.7;
// How far from its name an amount may lie: by itself, or in step with the rest of its column.
const REACH = { alone: 0.95, inStep: 2.4 };
const WORTH = { name: 1, otherWords: 0.45, bareEnergy: 0.6, moreEnergy: 0.5 };
const COST = { offset: 0.07, drift: 1.2 };

export const closestTo = (target, items, axis) =>
  minBy(items, (item) => Math.abs(item[axis] - target[axis]));

/** Located print, in stacks of what stands under each other. */
export function stacksOf(items) {
  const stacks = [];
  for (const item of [...items].sort((a, b) => a.level - b.level)) {
    const stack = minBy(stacks, (begun) => -overlap(begun.at(-1), item));
    if (stack && overlap(stack.at(-1), item) > 0) stack.push(item);
    else stacks.push([item]);
  }
  return stacks;
}

/** Each label to the left of an amount that could own it, and the `offset` between their levels. */
function pairsOf(amount, labels, height) {
  const unit = (label) => Math.max(height, Math.min(label.height, amount.height));
  const near = labels
    .filter((label) => label.x < amount.left && suits(label, amount))
    .map((label) => ({ amount, label, offset: (amount.level - label.level) / unit(label) }))
    .filter(({ offset }) => Math.abs(offset) < REACH.inStep);
  // Panels can stand side by side, so of two names in its row the closer one has it.
  const level = near.filter(({ label, offset }) => label.nutrient && Math.abs(offset) < SAME_ROW);
  const closest = minBy(level, ({ label }) => -label.right)?.label;
  const isInItsBlock = ({ label }) =>
    label.line === closest.line ? label === closest : label.whole.right > closest.left;
  return closest ? near.filter(isInItsBlock) : near;
}

/** A row has one figure in a column, except that kJ and kcal often take a line each. */
function worthOf({ amount, label }, above) {
  const { nutrient, whole } = label;
  const isRepeat = nutrient === above?.label.nutrient;
  if (overlap(whole, amount) > widthOf(amount) / 2) return 0;
  if (!nutrient) return WORTH.otherWords;
  if (nutrient === 'energy')
    return (isEnergy(amount) ? WORTH.name : WORTH.bareEnergy) * (isRepeat ? WORTH.moreEnergy : 1);
  return isRepeat && !nutrient.startsWith('other') ? 0 : WORTH.name;
}

const costOf = ({ slip }, above) =>
  COST.offset * slip ** 2 + COST.drift * Math.min((slip - (above?.slip ?? 0)) ** 2, 1);

/**
 * The best way to pair a column's amounts with labels, both in their order. On a bent pack a whole
 * column lies off its rows, but by much the same from one row to the next.
 */
function chainOf(pairsByAmount) {
  const chains = [{ pairs: [], worth: 0 }];
  for (const options of pairsByAmount) {
    const extended = options.map((pair) => {
      const mayFollow = ({ pairs: [above] }) =>
        !above ||
        above.label.level < pair.label.level ||
        (above.label === pair.label && pair.label.nutrient === 'energy');
      const worthAfter = ({ pairs, worth }) =>
        worth + worthOf(pair, pairs[0]) - costOf(pair, pairs[0]);
      const best = minBy(chains.filter(mayFollow), (chain) => -worthAfter(chain));
      return { pairs: [pair, ...best.pairs], worth: worthAfter(best) };
    });
    chains.push(...extended);
  }
  return minBy(chains, ({ worth }) => -worth).pairs.reverse();
}

/** A pair with its `slip`: how much further off its row it lies than the nearest of the `guides`. */
function withSlip(pair, guides) {
  const guide = minBy(
    guides.filter(({ label }) => overlap(label.whole, pair.label.whole) > 0),
    ({ label }) => Math.abs(label.level - pair.label.level),
  );
  return { ...pair, slip: pair.offset - (guide?.offset ?? 0) };
}

const nearestOf = (pairs) =>
  minBy(
    pairs.filter(({ amount, slip }) => isEnergy(amount) || Math.abs(slip) < REACH.alone),
    ({ slip }) => Math.abs(slip),
  ) ?? [];

export const endsItsLine = (label) => !label.line.amounts.some(({ start }) => start >= label.end);

/** The name over an amount: "Calories" over its figure, or a name that ends a line of running text. */
function labelAbove(amount, labels, height) {
  const isAbove = ({ lineLevel: level }) =>
    amount.level - level > SAME_ROW * height &&
    amount.level - level < NEXT_LINE * Math.max(height, amount.height);
  const mayHaveIt = (label) =>
    amount.start <= 1 && label.nutrient && suits(label, amount) && overlap(label.whole, amount) > 0;
  return minBy(
    labels.filter(isAbove).filter(endsItsLine).filter(mayHaveIt),
    (label) => -overlap(label, amount),
  );
}

/** A sheet's amounts, each with the label that is its `owner`, if any. The surest come first. */
export function withOwners({ labels, amounts, height }) {
  const loose = amounts.filter(({ owner }) => !owner);
  const owners = new Map();
  const guides = [];
  const middleOf = (stack) => mean(stack, ({ x }) => x);
  for (const stack of stacksOf(loose).sort((a, b) => middleOf(a) - middleOf(b))) {
    const options = stack.map((amount) =>
      pairsOf(amount, labels, height).map((pair) => withSlip(pair, guides)),
    );
    const chain = chainOf(options);
    for (const { amount, label } of [...chain, ...options.flatMap(nearestOf)])
      if (!owners.has(amount)) owners.set(amount, label);
    if (chain.length > 2)
      guides.unshift(...chain.filter(({ label }) => label.nutrient !== 'energy'));
  }
  for (const amount of loose)
    if (!owners.has(amount)) owners.set(amount, labelAbove(amount, labels, height));
  return [
    ...amounts.filter((amount) => amount.owner && suits(amount.owner, amount)),
    ...[...owners].map(([amount, owner]) => ({ ...amount, owner, isLoose: true })),
  ];
}
