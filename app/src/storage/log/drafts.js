import { dateOf, dateOfStamp } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { checkRecord, COLLECTIONS, nextRevision } from '@demilune/core/records';

function checked(collection, draft) {
  // Through JSON, which drops what is undefined, so that memory holds just what storage will.
  const { data, error } = checkRecord(collection, JSON.parse(JSON.stringify(draft)));
  if (!error) return data;
  throw new Problem('invalidRecord', { field: error.issues[0].path.join('.') }, { cause: error });
}

/** Makes valid records of her edits, each with its id, date and revision. */
export function createDrafts({ now, newId }) {
  const revisionAfter = (previous) => nextRevision({ previous, now: now(), nonce: newId() });
  // Records of the same instant sort by revision, so each new one follows the last.
  let lastAdded;

  function dated(collection, { formerDates: _, ...fields }) {
    const stamp = fields[COLLECTIONS[collection].datedBy];
    const date = typeof stamp === 'string' ? dateOfStamp(stamp) : (fields.date ?? dateOf(now()));
    return checked(collection, { ...fields, date });
  }

  return {
    added(collection, fields) {
      lastAdded = revisionAfter(lastAdded);
      return dated(collection, { ...fields, id: fields.id ?? newId(), rev: lastAdded });
    },
    edited: (collection, held, fields) =>
      dated(collection, { ...held, ...fields, id: held.id, rev: revisionAfter(held.rev) }),
    deleted: ({ id, date, rev }) => ({ id, date, rev: revisionAfter(rev), deleted: true }),
  };
}
