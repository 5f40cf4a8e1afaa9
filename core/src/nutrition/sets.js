// Sets of the numbers of names. Each is in rising order, which is likeliest first.

export function inBoth(one, other) {
  if (one === other) return one;
  const [smaller, larger] = one.size < other.size ? [one, other] : [other, one];
  return smaller.size === 0 ? smaller : new Set([...smaller].filter(larger.has, larger));
}

export function inAny(sets) {
  const filled = sets.filter(({ size }) => size > 0);
  if (filled.length === 1) return filled[0];
  return new Set(Uint32Array.from([].concat(...filled.map((set) => [...set]))).sort());
}

export function firstOf(set, count) {
  const first = [];
  for (const number of set) {
    if (first.length === count) break;
    first.push(number);
  }
  return first;
}
