import { quickItem } from '../../meals/index.js';
import {
  checkRecord,
  contentOf,
  FORMAT_VERSION,
  MAX_IMPORTED_COLLECTIONS,
  nextRevision,
} from '../../records/index.js';
import { Skip } from '../Skip.js';

const COLLECTION_NAME = /^[a-z][A-Za-z]{0,39}$/;
// The log gives the real one. A record cannot be checked without any.
const ANY_REVISION = nextRevision({ now: 0, nonce: '00000000' });

/** Every list in the file is a collection, so one that a newer version added comes in too. */
function listIn(json) {
  if (!(Number(json.format) >= 1 && json.exportedAt && Array.isArray(json.changes)))
    return undefined;
  if (json.format > FORMAT_VERSION) throw new Skip('newerExport');
  const lists = Object.entries(json).filter(
    ([name, records]) => COLLECTION_NAME.test(name) && Array.isArray(records),
  );
  if (lists.length > MAX_IMPORTED_COLLECTIONS) throw new Skip('damagedFile');
  return lists.flatMap(([collection, records]) =>
    records.map((record) => ({ collection, record })),
  );
}

// The export leaves out the nominal weight that an unweighed item is stored with.
const withNominalWeight = (item) => (item?.unweighed ? { ...quickItem(item), ...item } : item);

function read({ row, collection, record }) {
  const { importId: _importId, deleted: _deleted, ...fields } = contentOf(record ?? {});
  if (Array.isArray(fields.items)) fields.items = fields.items.map(withNominalWeight);
  const { error } = checkRecord(
    collection,
    { ...fields, rev: ANY_REVISION },
    { keepUnknown: true },
  );
  if (error) throw new Skip('damagedRecord', [collection, ...error.issues[0].path].join(' '));
  return { collection, row, fields };
}

export const OWN_EXPORT = { app: 'Demilune', listIn, rowOf: (entry) => entry, read };
