import { Problem } from '@demilune/core/problems';
import { bytesOf, PUSH_LIMITS, takeWithin } from '@demilune/core/sync';

/** Her unsent records, a request's worth at a time. */
export function createOutbox(log) {
  // By the very copy that was refused, so a record is offered again after an edit or a restart.
  let refusals = new Map();

  async function listWaiting() {
    const names = log.collections();
    const range = { mark: 'unsent', raw: true, latest: PUSH_LIMITS.records + refusals.size };
    const lists = await log.readAll(names.map((name) => [name, range]));
    const unsent = names.flatMap((collection, at) =>
      lists[at].map((record) => ({ collection, record })),
    );
    const waiting = unsent.filter(({ record }) => !refusals.has(record));
    if (waiting.length === 0)
      refusals = new Map(unsent.map(({ record }) => [record, refusals.get(record)]));
    return waiting;
  }

  return {
    /** The next `{ collection, record }` items, within `bytes` unless the first alone is larger. */
    async next(bytes) {
      const waiting = await listWaiting();
      const push = takeWithin(waiting, { ...PUSH_LIMITS, bytes });
      if (push.length > 0 || waiting.length === 0) return push;
      if (bytesOf(waiting[0]) <= PUSH_LIMITS.bytes) return [waiting[0]];
      refusals.set(waiting[0].record, 'tooLarge');
      return this.next(bytes);
    },

    /** Notes what the server `refused` of `push`, and gives the rest. */
    accepted(push, refused) {
      for (const { index, reason } of refused) refusals.set(push[index].record, reason);
      return push.filter(({ record }) => !refusals.has(record));
    },

    /** Offers again what a full account refused, since she may have made room. */
    retryOverQuota() {
      for (const [record, reason] of refusals)
        if (reason === 'accountFull') refusals.delete(record);
    },

    problem() {
      if ([...refusals.values()].includes('accountFull')) return new Problem('accountFull');
      return refusals.size > 0 ? new Problem('recordsRefused', { count: refusals.size }) : null;
    },
  };
}
