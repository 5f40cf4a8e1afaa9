// Gives each amount on a sheet to the row name that it belongs to. Distances are in heights of print.
import { overlap } from '../../ocr/lines.js';
import { minBy } from '../../ocr/statistics.js';
import { facingTheirLabels, SAME_ROW } from './facing.js';
import { isEnergy, suits } from './terms.js';

const NEAR_ROW = 0.95;
// kJ and kcal often take a line each, beside one name.
const NEAR_ENERGY_ROW = 2.4;
export const NEXT_LINE = 1.7;

export const endsItsLine = (label) => !label.line.amounts.some(({ start }) => start >= label.end);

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
  const mayHaveIt = (label) =>
    amount.start <= 1 && label.nutrient && suits(label, amount) && overlap(label.whole, amount) > 0;
  return minBy(
    labels.filter(isAbove).filter(endsItsLine).filter(mayHaveIt),
    (label) => -overlap(label, amount),
  );
}

/** A sheet's amounts, each with the label that is its `owner`, if any. The surest come first. */
export function withOwners({ labels, amounts, height }) {
  const offRow = ({ level, owner }) => Math.abs(level - (owner?.level ?? 0));
  const loose = facingTheirLabels(
    amounts.filter(({ owner }) => !owner),
    labels,
    height,
  ).map((amount) => ({ ...amount, isLoose: true, owner: labelBeside(amount, labels, height) }));
  return [
    ...amounts.filter((amount) => amount.owner && suits(amount.owner, amount)),
    ...loose
      .map((amount) => ({ ...amount, owner: amount.owner ?? labelAbove(amount, labels, height) }))
      .sort((a, b) => offRow(a) - offRow(b)),
  ];
}
