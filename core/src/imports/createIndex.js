import { idOfAttempt } from './ids.js';
import { KINDS } from './kinds/index.js';

/** The `importId` of records that the import being planned has taken from an earlier file. */
export const THIS_IMPORT = 'planned';

function reasonToKeep({ importId }) {
  if (importId === THIS_IMPORT) return 'inAnotherFile';
  return importId ? 'alreadyHere' : 'loggedHere';
}

/** What one collection holds, deletion markers included, to judge found records against. */
export function createIndex(collection, { undoneImports }) {
  const { clashes, daysOf = ({ date }) => [date] } = KINDS[collection] ?? {};
  const undoneSpans = undoneImports.flatMap(({ added }) =>
    added.filter((span) => span.collection === collection),
  );
  const [byId, byDay] = [new Map(), new Map()];

  return {
    add(record) {
      byId.set(record.id, record);
      if (record.deleted || !clashes) return;
      for (const day of daysOf(record))
        (byDay.get(day) ?? byDay.set(day, []).get(day)).push(record);
    },

    /** The `attempt` whose id is free for a found record, or the `reason` why it stays out. */
    judge(found) {
      const { id, date } = found.fields;
      let attempt = 0;
      while (byId.get(idOfAttempt(id, attempt))?.deleted) attempt += 1;
      const same = byId.get(idOfAttempt(id, attempt));
      if (same) return { reason: same.importId === THIS_IMPORT ? 'inAnotherFile' : 'alreadyHere' };
      // More deletions than undone imports account for: one of them was her own.
      if (attempt > undoneSpans.filter(({ from, to }) => from <= date && date <= to).length)
        return { reason: 'deletedHere' };

      // Our own export has no `key`: there, two ids are two things that she logged.
      const neighbours = found.key
        ? daysOf(found.fields).flatMap((day) => byDay.get(day) ?? [])
        : [];
      const rival = neighbours.find((held) => clashes(held, found));
      return rival ? { reason: reasonToKeep(rival) } : { attempt };
    },
  };
}
