import { Problem } from '@demilune/core/problems';
import { COLLECTION_NAMES, dateField, FORMAT_VERSION } from '@demilune/core/records';
import { PAGE_LIMITS, PUSH_LIMITS, takeWithin } from '@demilune/core/sync';
import { z } from 'zod';
import { pullPage } from './pull.js';
import { sortPush, storePush } from './push.js';

const name = z.string().max(64);

export const rate = { calls: 240, seconds: 60 };

export const input = z.object({
  format: z.int().min(0),
  account: z.string().max(128),
  cursor: z.record(name, z.int().min(0)).default({}),
  // Each record is judged by itself, so that a bad one cannot block the rest.
  push: z.array(z.object({ collection: name, record: z.unknown() })).default([]),
  homeDate: dateField.optional(),
});

/** Where the pull starts: past what this very request wrote, when the phone already has it. */
function startingCursor(sent, { counters, written }) {
  const cursor = Object.fromEntries(
    // A cursor beyond its counter was never issued by this database, so it starts again.
    COLLECTION_NAMES.map((each) => [each, sent[each] <= counters[each] ? sent[each] : 0]),
  );
  for (const { collection, seq, isAsSent } of written)
    if (isAsSent && cursor[collection] === seq - 1) cursor[collection] = seq;
  return cursor;
}

/** Stores a phone's unsent records, and gives it one page of what it has not yet seen. */
export async function handle({ input: request, uid, receivedAt }, { db }, limits = PAGE_LIMITS) {
  const { format, account, push, homeDate } = request;
  if (account !== uid) throw new Problem('signedOut');
  if (format < FORMAT_VERSION) throw new Problem('appOutdated');
  if (format > FORMAT_VERSION) throw new Problem('badRequest', { field: 'format' });
  if (takeWithin(push, PUSH_LIMITS).length < push.length)
    throw new Problem('tooLarge', PUSH_LIMITS);

  const { accepted, refused } = sortPush(push);
  const stored = await storePush(db, uid, accepted, receivedAt);
  const cursor = startingCursor(request.cursor, stored);
  const page = await pullPage({ db, uid, counters: stored.counters, cursor, homeDate, limits });
  return { ...page, refused };
}
