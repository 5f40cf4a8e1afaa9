import { dateOf, MINUTE } from '@demilune/core/dates';
import { surplusOpenFasts } from '@demilune/core/fasting';
import { Problem } from '@demilune/core/problems';
import { checkRecord, COLLECTION_NAMES, FORMAT_VERSION } from '@demilune/core/records';
import { PUSH_LIMITS, takeWithin } from '@demilune/core/sync';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

export const IDLE_STATUS = {
  unsent: 0,
  syncing: false,
  restoring: null,
  firstPageLoaded: false,
  problem: null,
};

// The collections that open Home go last, so that it opens with the rest of the page in place.
const PLACING_ORDER = [...COLLECTION_NAMES].reverse();
// The refill takes a moment, but she is to have time to read that there was damage.
const DAMAGE_NOTICE_MS = 10 * MINUTE;

const nameOf = ({ collection, record }) => `${collection}/${record.id}/${record.rev}`;

function understood({ collection, record }) {
  const checked = COLLECTION_NAMES.includes(collection) && checkRecord(collection, record).data;
  // The cursor stays before it, so the record arrives once the app has been updated.
  if (!checked) throw new Problem('appOutdated');
  return { collection, record: checked };
}

/**
 * Two-way sync of an open account. `send(request)` reaches `syncLogs`; `status` is a zustand store.
 * A record also counts as unsent while `listUnuploaded` says that its photo is.
 */
export function createSync({
  account: { uid, log, values },
  send,
  now,
  listUnuploaded = async () => [],
}) {
  const inTurn = pLimit(1);
  // These stay on the phone, and are offered again after an edit or a restart.
  const refused = new Set();

  function standingProblem() {
    if (now() - log.damage.getState().foundAt < DAMAGE_NOTICE_MS) return new Problem('damagedData');
    return refused.size > 0 ? new Problem('recordsRefused', { count: refused.size }) : null;
  }

  const status = createStore(() => ({
    ...IDLE_STATUS,
    firstPageLoaded: values.get('firstPageLoaded'),
  }));

  // Her profile may be among what was lost, and its absence must not be taken for a new member.
  function startAsNewPhone() {
    status.setState({ firstPageLoaded: false, problem: standingProblem() });
    // If the disk refuses this, the damage is not repaired either, and is found again next time.
    values.set('firstPageLoaded', false).catch(() => {});
  }
  log.damage.subscribe(startAsNewPhone);
  if (log.damage.getState().foundAt > -Infinity) startAsNewPhone();

  /** Everything still to be sent, which also brings the count in `status` up to date. */
  async function listUnsent() {
    // Trouble with photo files must not hold up her records.
    const unuploaded = await listUnuploaded().catch(() => []);
    const lists = await log.readAll(COLLECTION_NAMES.map((name) => [name, { mark: 'unsent' }]));
    const unsent = COLLECTION_NAMES.flatMap((collection, at) =>
      lists[at].map((record) => ({ collection, record })),
    );
    const names = new Set(unsent.map(nameOf));
    for (const name of refused) if (!names.has(name)) refused.delete(name);
    const count = new Set(
      [...unsent, ...unuploaded].map(({ collection, record }) => collection + record.id),
    ).size;
    if (count !== status.getState().unsent) status.setState({ unsent: count });
    return unsent;
  }

  async function nextPush() {
    const waiting = (await listUnsent()).filter((item) => !refused.has(nameOf(item)));
    const push = takeWithin(waiting, PUSH_LIMITS);
    if (push.length > 0 || waiting.length === 0) return push;
    // Too large for any request, so the rest go without it.
    refused.add(nameOf(waiting[0]));
    return nextPush();
  }

  async function exchange(push) {
    const cursor = log.cursor();
    const isNewPhone = !status.getState().firstPageLoaded;
    const page = await send({
      format: FORMAT_VERSION,
      // The token is attached later, by when another member may have signed in.
      account: uid,
      cursor,
      push,
      ...(isNewPhone && { homeDate: dateOf(now()) }),
    });

    for (const { index } of page.refused) refused.add(nameOf(push[index]));
    const accepted = push.filter((item) => !refused.has(nameOf(item)));
    const onServer = [...accepted, ...page.records.map(understood)];
    for (const name of PLACING_ORDER) {
      const records = onServer
        .filter(({ collection }) => collection === name)
        .map(({ record }) => record);
      await log.receive(name, records, { from: cursor[name], to: page.cursor[name] });
    }

    const isWoundBack = !shallow(log.cursor(), page.cursor);
    if (isNewPhone && page.hasHome && !isWoundBack) {
      await values.set('firstPageLoaded', true);
      status.setState({ firstPageLoaded: true });
    }
    status.setState({ restoring: page.more ? page.progress : null });
    return { more: page.more || isWoundBack };
  }

  async function keepOneOpenFast() {
    const open = await log.read('fasts', { mark: 'unfinished' });
    for (const fast of surplusOpenFasts(open)) await log.remove('fasts', fast);
  }

  async function catchUp() {
    let push = await nextPush();
    let more;
    do {
      ({ more } = await exchange(push));
      // A fast that looks open on one page may be ended on the next.
      if (!more) await keepOneOpenFast();
      push = await nextPush();
    } while (more || push.length > 0);
  }

  /** Sends and fetches until nothing is left. A failure is thrown, and also shown in `status`. */
  const run = () =>
    inTurn(async () => {
      status.setState({ syncing: true });
      try {
        await catchUp();
        status.setState({ syncing: false, problem: standingProblem() });
      } catch (problem) {
        status.setState({ syncing: false, problem });
        throw problem;
      }
    });

  return { status, run, listUnsent };
}
