/** An edit is orphaned when another phone, which had not seen it, deletes its record. */
import { isProblem } from '@demilune/core/problems';
import { hasEditAfter, latestRevision } from '@demilune/core/records';

/** Keeps each edited record that one of `incoming` is about to delete, to offer it to her. */
export async function keepOrphanedEdits({ store, values }, collection, incoming) {
  const markers = incoming.filter(({ deleted }) => deleted);
  if (markers.length === 0) return;
  const held = await store.find(collection, markers);
  const kept = values.get('orphanedEdits');
  const orphaned = [
    ...new Set(held.filter((record, at) => record && hasEditAfter(record, markers[at]))),
  ]
    .filter(({ id }) => !kept.some(({ record }) => record.id === id))
    .map((record) => ({ collection, record }));
  if (orphaned.length > 0) await values.set('orphanedEdits', [...kept, ...orphaned]);
}

/** Takes her answer to that offer: to `keep` the edit as a new record, or to let it go. */
export async function resolveOrphanedEdit({ log, values }, { collection, record }, { keep }) {
  if (keep)
    // The id is the same on every phone that offers this edit, so keeping it twice gives one record.
    await log
      .restore(collection, record, { id: `kept-${latestRevision(record)}` })
      .catch((error) => {
        if (!isProblem(error, 'recordDeleted')) throw error;
        return log.restore(collection, record);
      });
  const rest = values.get('orphanedEdits').filter((other) => other.record.id !== record.id);
  await values.set('orphanedEdits', rest);
}
