const COMPARISONS = { '>': (a, b) => a > b, '>=': (a, b) => a >= b };

/**
 * The part of Firestore that syncLogs uses, in memory, so that a simulation can run it tens of
 * thousands of times. syncLogs.test.js runs the same code on the emulator.
 */
export function memoryFirestore(now) {
  const createTimes = new Map();
  const collections = new Map();
  let lastTransaction = Promise.resolve();

  function documentsAt(path) {
    if (!collections.has(path)) collections.set(path, new Map());
    return collections.get(path);
  }

  const snapshotOf = (id, fields) => ({
    id,
    createTime: { toMillis: () => createTimes.get(id) },
    data: () => fields,
    get: (name) => fields?.[name],
  });

  const documentRef = (path, id) => ({
    path,
    id,
    collection: (name) => collectionRef(`${path}/${id}/${name}`),
    get: async () => snapshotOf(id, documentsAt(path).get(id)),
  });

  const query = (find) => ({
    where: (field, comparison, value) =>
      query(() => find().filter((doc) => COMPARISONS[comparison](doc.get(field), value))),
    orderBy: (field, direction) =>
      query(() => {
        const docs = find().filter((doc) => doc.get(field) !== undefined);
        docs.sort((a, b) => (a.get(field) > b.get(field) ? 1 : -1));
        return direction === 'desc' ? docs.reverse() : docs;
      }),
    limit: (count) => query(() => find().slice(0, count)),
    get: async () => ({ docs: find() }),
  });

  const collectionRef = (path) => ({
    ...query(() => [...documentsAt(path)].map(([id, fields]) => snapshotOf(id, fields))),
    doc: (id) => documentRef(path, id),
  });

  const transaction = {
    getAll: (...refs) => Promise.all(refs.map((ref) => ref.get())),
    set({ path, id }, fields, { merge } = {}) {
      if (!createTimes.has(id)) createTimes.set(id, now());
      const kept = merge ? documentsAt(path).get(id) : {};
      documentsAt(path).set(id, JSON.parse(JSON.stringify({ ...kept, ...fields })));
    },
  };

  return {
    collection: collectionRef,
    runTransaction(work) {
      const run = () => work(transaction);
      lastTransaction = lastTransaction.then(run, run);
      return lastTransaction;
    },
  };
}
