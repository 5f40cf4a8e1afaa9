import { mock } from 'node:test';
import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

/** How many documents this process reads and writes while `work` runs. A query counts as one. */
export async function countOperations(work) {
  const watch = (type, methods) => methods.map((name) => mock.method(type.prototype, name).mock);
  // Every other way to read or write one document goes through these.
  const readers = [...watch(Firestore, ['getAll']), ...watch(Transaction, ['get', 'getAll'])];
  const [queries] = watch(Query, ['get']);
  const writers = watch(WriteBatch, ['create', 'set', 'update', 'delete']);
  try {
    await work();
    return {
      reads:
        readers.flatMap(({ calls }) => calls).flatMap((call) => call.arguments).length +
        queries.callCount(),
      writes: writers.flatMap(({ calls }) => calls).length,
    };
  } finally {
    mock.reset();
  }
}
