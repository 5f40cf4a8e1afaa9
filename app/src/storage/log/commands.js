import { dateOf, MINUTE } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { changeOf, currentSettings, nextChangeOrder } from '@demilune/core/profile';
import {
  asStored,
  changedFields,
  checkRecord,
  contentOf,
  definitionOf,
  deletionOf,
  editOf,
  nextRevision,
  partsOf,
  recordSchema,
  timeOfRevision,
  withDate,
  withEdit,
  withPhotoKeys,
} from '@demilune/core/records';
import { asShown } from './selectMerged.js';

const invalid = (error) =>
  new Problem('invalidRecord', { field: error.issues[0].path.join('.') }, { cause: error });

export function validated(collection, draft) {
  const { data, error } = checkRecord(collection, asStored(draft), { keepUnknown: true });
  if (error) throw invalid(error);
  if (definitionOf(collection).holds?.(data) === false) throw new Problem('endsBeforeStart');
  return data;
}

/** A record may keep the fields of a newer version, but this version may not make one up. */
function refuseUnknown(collection, fields) {
  const { shape } = recordSchema(collection);
  const field = Object.keys(asStored(fields)).find((name) => !Object.hasOwn(shape, name));
  if (field) throw new Problem('invalidRecord', { field });
}

/** The fields that make one stored `part` of a merged record the same as the whole. */
function fieldsToMatch(collection, part, whole) {
  const names = Object.keys(definitionOf(collection).fields);
  return changedFields(part, Object.fromEntries(names.map((name) => [name, whole[name]])));
}

/** What she can do to one record. `save(collection, records)` stores her work. */
export function createCommands({ store, save, now, newId }) {
  let lastAdded;

  // Records of the same instant sort by revision, so each follows the last, unless the clock jumped.
  function newRevision() {
    const isRecent = lastAdded && timeOfRevision(lastAdded) < now() + MINUTE;
    lastAdded = nextRevision({ previous: isRecent && lastAdded, now: now(), nonce: newId() });
    return lastAdded;
  }

  // A screen's copy may be stale: another phone can have edited, moved or deleted it since.
  async function currentCopies(collection, records) {
    if ((await store.find(collection, records)).includes(undefined))
      await store.read([[collection, { raw: true }]]);
    return (await store.find(collection, records)).map((held, at) => held ?? records[at]);
  }

  async function insert(collection, fields) {
    const envelope = { id: fields.id ?? newId(), date: fields.date ?? dateOf(now()) };
    const draft = withDate(collection, { ...contentOf(fields), ...envelope, rev: newRevision() });
    const record = validated(collection, draft);
    const [held] = await store.find(collection, [record]);
    if (held?.deleted) throw new Problem('recordDeleted');
    if (!held) await save(collection, [record]);
    return held ?? record;
  }

  return {
    /** Adds a record. Adding the same `id` again changes nothing. */
    add(collection, fields) {
      refuseUnknown(collection, fields);
      return insert(collection, fields);
    },

    /**
     * Stores those of `fields` that differ from `opened`, the copy that her editor started from, and
     * leaves the rest as they now are. Throws `recordDeleted` if the record has gone since.
     */
    async update(collection, opened, fields) {
      const edit = editOf(collection, opened, fields);
      refuseUnknown(collection, edit);
      const parts = partsOf(opened);
      const held = (await currentCopies(collection, parts)).filter(({ deleted }) => !deleted);
      if (held.length === 0) throw new Problem('recordDeleted');
      if (Object.keys(edit).length === 0) return asShown(collection, held)[0];

      const edited = held.map((copy) => {
        const part = parts.find(({ id }) => id === copy.id);
        const changed = { ...fieldsToMatch(collection, part, opened), ...edit };
        const draft = withEdit(collection, copy, changed, { now: now(), nonce: newId(), opened });
        return validated(collection, draft);
      });
      await save(collection, edited);
      return asShown(collection, await store.find(collection, edited))[0];
    },

    async remove(collection, record) {
      const held = await currentCopies(collection, partsOf(record));
      await save(collection, held.filter(({ deleted }) => !deleted).map(deletionOf));
    },

    /** A deletion is final, so this brings a record back as a new one. */
    restore(collection, record, { id } = {}) {
      // The server may have let its photos go by now, so a phone that has them sends them again.
      return insert(collection, { ...withPhotoKeys(record, () => undefined), id });
    },

    async saveSettings(settings, opened) {
      const [changes] = await store.read([['changes']]);
      const { exclusions } = currentSettings(changes).profile;
      const change = changeOf(settings, { ...opened, profile: { exclusions, ...opened?.profile } });
      if (Object.keys(change).length === 0) return undefined;
      const { error } = recordSchema('changes').partial().safeParse(asStored(change));
      if (error) throw invalid(error);
      return insert('changes', { ...change, order: nextChangeOrder(changes, now()) });
    },
  };
}
