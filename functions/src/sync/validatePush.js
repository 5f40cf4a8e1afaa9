import { checkRecord, COLLECTION_NAMES, mergeCopies } from '@demilune/core/records';

// Half an emoji, left by a cut at a length limit, would make Firestore fail the whole transaction.
const wellFormed = (record) =>
  JSON.parse(JSON.stringify(record), (_, value) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );

function check({ collection, record }) {
  if (!COLLECTION_NAMES.includes(collection))
    return { refusal: { reason: 'notHerCollection', name: collection } };
  const { data, error } = checkRecord(collection, record);
  if (data) return { collection, record: wellFormed(data) };
  const stray = error.issues.find(({ code }) => code === 'unrecognized_keys');
  return {
    refusal: stray
      ? { reason: 'notHerField', name: [...stray.path, stray.keys[0]].join('.') }
      : { reason: 'invalidField', name: error.issues[0].path.join('.') },
  };
}

/** Splits a push into the `accepted` items, one for each record, and the `refused`, by name. */
export function validatePush(push) {
  const accepted = new Map();
  const refused = [];
  push.map(check).forEach(({ collection, record, refusal }, index) => {
    if (refusal) {
      refused.push({ index, ...refusal });
      return;
    }
    const path = `${collection}/${record.id}`;
    const earlier = accepted.get(path) ?? { record, indexes: [] };
    const indexes = [...earlier.indexes, index];
    accepted.set(path, { collection, record: mergeCopies(earlier.record, record), indexes });
  });
  return { accepted: [...accepted.values()], refused };
}
