/**
 * `compute`, run once for each key. With no key, it is run on first use. An empty result is not
 * kept, so that words which match nothing cannot fill the memory.
 */
export const remembered =
  (compute, results = new Map()) =>
  (key) => {
    const known = results.get(key);
    if (known) return known;
    const result = compute(key);
    if (result) results.set(key, result);
    return result;
  };
