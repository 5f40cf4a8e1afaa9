/**
 * Caches `compute` by its one argument; with none, it runs on first use. A falsy result is not
 * cached, so that look-ups which find nothing cannot fill the memory.
 */
export const memoize =
  (compute, results = new Map()) =>
  (key) => {
    const known = results.get(key);
    if (known) return known;
    const result = compute(key);
    if (result) results.set(key, result);
    return result;
  };
