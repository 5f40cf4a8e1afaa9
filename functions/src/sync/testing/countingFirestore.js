const CHAINED = ['collection', 'doc', 'where', 'orderBy', 'limit'];

/** A real Firestore `db` that adds to `counts` the reads and writes that it would be billed for. */
export function countingFirestore(real) {
  const counts = { reads: 0, writes: 0 };

  const counted = {
    ...Object.fromEntries(
      CHAINED.map((name) => [name, (target, ...given) => counting(target[name](...given))]),
    ),
    runTransaction: (target, work) =>
      target.runTransaction((transaction) => work(counting(transaction))),
    async get(target) {
      const snapshot = await target.get();
      // A query that finds nothing is billed as one read.
      counts.reads += snapshot.size || 1;
      return snapshot;
    },
    getAll(target, ...refs) {
      counts.reads += refs.length;
      return target.getAll(...refs);
    },
    set(target, ...given) {
      counts.writes += 1;
      return target.set(...given);
    },
  };

  const counting = (inner) =>
    new Proxy(inner, {
      get: (target, name) =>
        Object.hasOwn(counted, name) ? (...given) => counted[name](target, ...given) : target[name],
    });

  return { db: counting(real), counts };
}
