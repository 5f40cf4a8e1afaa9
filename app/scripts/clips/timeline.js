/** A loop is a list of keys, each [pose, seconds to the next key]. The last leads to the first. */

export const secondsOf = (keys) => keys.reduce((sum, [, seconds]) => sum + seconds, 0);

// A monotone cubic flows through a passing key, yet never overshoots or moves a planted foot.
const slope = (before, after) => (before * after > 0 ? (2 * before * after) / (before + after) : 0);

function ease(values, spans, t) {
  const [before, during, after] = spans.map((span, at) => (values[at + 1] - values[at]) / span);
  const travelled =
    during * t * t * (3 - 2 * t) +
    slope(before, during) * t * (1 - t) ** 2 -
    slope(during, after) * t * t * (1 - t);
  return values[1] + travelled * spans[1];
}

function blend(values, spans, t) {
  const current = values[1];
  if (typeof current === 'number') return ease(values, spans, t);
  if (typeof current !== 'object') return current;
  const part = (name) =>
    blend(
      values.map((value) => value[name]),
      spans,
      t,
    );
  return Array.isArray(current)
    ? current.map((_, index) => part(index))
    : Object.fromEntries(Object.keys(current).map((name) => [name, part(name)]));
}

function poseAt(keys, time) {
  const index = keys.findIndex((_, at) => time < secondsOf(keys.slice(0, at + 1)));
  const around = [-1, 0, 1, 2].map((offset) => keys.at((index + offset) % keys.length));
  const spans = around.slice(0, 3).map(([, seconds]) => seconds);
  return blend(
    around.map(([pose]) => pose),
    spans,
    (time - secondsOf(keys.slice(0, index))) / spans[1],
  );
}

/** `count` poses evenly spaced round the loop, from its first key. */
export const sample = (keys, count) =>
  Array.from({ length: count }, (_, index) => poseAt(keys, (index * secondsOf(keys)) / count));
