// Lines up the amounts that stand alone with the row names. Distances are in heights of the print.
import { overlap } from '../../ocr/lines.js';
import { median, minBy, sum } from '../../ocr/statistics.js';
import { suits } from './terms.js';

export const SAME_ROW = 0.45;
const MIN_STACK = 4;
const SHIFTS = [0, -0.2, 0.2, -0.4, 0.4, -0.6, 0.6, -0.8, 0.8, -1, 1];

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

/**
 * Short names say little about the slope between them and their figures. This slides the loose
 * amounts up or down, by one shift at the top and another at the bottom, until most face a name.
 */
function slid(amounts, labels, height) {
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

/** The amounts, each with its `level` moved to its row's. On a bent pack, each column has its own shift. */
export const facingTheirLabels = (amounts, labels, height) =>
  stacksOf(slid(amounts, labels, height)).flatMap((stack) =>
    stack.length < MIN_STACK ? stack : slid(stack, labels, height),
  );
