/**
 * Long work reports to an async `onProgress(fraction)` and waits for it, which is where the app
 * lets the screen draw.
 */
const BATCH = 250;

/** Reports a part of some work as the stretch `from` to `to` of the whole. */
export const partOf = (onProgress, from, to) => (fraction) =>
  onProgress(from + fraction * (to - from));

/** Each of `items` as `[item, its own onProgress]`, with a stretch in proportion to `sizeOf(item)`. */
export function withParts(items, sizeOf, onProgress) {
  const total = items.reduce((sum, item) => sum + sizeOf(item), 0) || 1;
  let done = 0;
  return items.map((item) => {
    const from = done / total;
    done += sizeOf(item);
    return [item, partOf(onProgress, from, done / total)];
  });
}

export async function inBatches(items, visitBatch, onProgress) {
  for (let at = 0; at < items.length; at += BATCH) {
    visitBatch(items.slice(at, at + BATCH));
    await onProgress(Math.min(1, (at + BATCH) / items.length));
  }
}

export const forEachInSteps = (items, visit, onProgress) =>
  inBatches(items, (batch) => batch.forEach((item) => visit(item)), onProgress);
