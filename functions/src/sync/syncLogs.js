import { Problem } from '@demilune/core/problems';
import { COLLECTION_NAMES, dateField, FORMAT_VERSION, stampField } from '@demilune/core/records';
import { PAGE_LIMITS, PUSH_LIMITS, takeWithin } from '@demilune/core/sync';
import { z } from 'zod';
import { applyCorrections, correctionsOf } from './clockErrors.js';
import { pullPage } from './pull.js';
import { nothingPushed, storePush } from './push.js';
import { validatePush } from './validatePush.js';

const name = z.string().max(64);

export const rate = { calls: 240, seconds: 60 };

export const input = z.object({
  format: z.int().min(0),
  account: z.string().max(128),
  cursor: z.record(name, z.int().min(0)).default({}),
  // Each record is judged by itself, so that a bad one cannot block the rest.
  push: z.array(z.object({ collection: name, record: z.unknown() })).default([]),
  homeDate: dateField.optional(),
  pageBytes: z.int().min(1).optional(),
  // The phone's time now, and the server's when that phone last had nothing left to send.
  clock: z.object({ sentAt: stampField, syncedAt: z.int().min(0) }).optional(),
});

/** Where the pull starts: past what this very request wrote, when the phone already has it. */
function startingCursor(sent, counters, written) {
  const cursor = Object.fromEntries(
    // A cursor beyond its counter was never issued by this database, so it starts again.
    COLLECTION_NAMES.map((each) => [each, sent[each] <= counters[each] ? sent[each] : 0]),
  );
  for (const { collection, seq, isAsSent } of written)
    if (isAsSent && cursor[collection] === seq - 1) cursor[collection] = seq;
  return cursor;
}

/** Stores `items`, and notes on the account how to correct the new changes that a clock misdated. */
function storeNotingClockErrors(ports, uid, items, clock) {
  if (items.length === 0) return nothingPushed(ports, uid);
  const changes = items.flatMap(({ collection, record }) =>
    collection === 'changes' ? record : [],
  );
  const needed = clock ? correctionsOf(changes, { ...clock, arrivedAt: ports.now() }) : [];
  return storePush(ports, uid, items, ({ corrections }, written) => ({
    corrections: corrections.concat(
      needed.filter((change) => written.some(({ id, isNew }) => isNew && id === change.id)),
    ),
  }));
}

/** Stores a phone's unsent records, and gives it one page of what it has not yet seen. */
export async function handle({ input: request, uid }, ports, pageLimits = PAGE_LIMITS) {
  const { format, push, homeDate, clock, pageBytes = Infinity } = request;
  if (request.account !== uid) throw new Problem('signedOut');
  if (format < FORMAT_VERSION) throw new Problem('appOutdated');
  if (format > FORMAT_VERSION) throw new Problem('badRequest', { field: 'format' });
  if (takeWithin(push, PUSH_LIMITS).length < push.length)
    throw new Problem('tooLarge', PUSH_LIMITS);

  const { accepted, refused } = validatePush(push);
  const { account, written, overQuota } = await storeNotingClockErrors(ports, uid, accepted, clock);
  for (const { collection, indexes } of overQuota)
    refused.push(...indexes.map((index) => ({ index, reason: 'accountFull', name: collection })));
  const { seq: counters } = clock ? await applyCorrections(ports, uid, account, clock) : account;

  const cursor = startingCursor(request.cursor, counters, written);
  const limits = { ...pageLimits, bytes: Math.min(pageLimits.bytes, pageBytes) };
  const page = await pullPage({ db: ports.db, uid, counters, cursor, homeDate, limits });
  return { ...page, serverCursor: counters, serverTime: ports.now(), refused };
}
