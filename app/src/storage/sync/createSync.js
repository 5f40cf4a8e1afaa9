import { dateOf, HOUR, MINUTE, stampOf } from '@demilune/core/dates';
import { isProblem, Problem } from '@demilune/core/problems';
import { checkRecord, COLLECTION_NAMES, FORMAT_VERSION } from '@demilune/core/records';
import { bytesOf } from '@demilune/core/sync';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createOutbox } from './createOutbox.js';
import { createPacer } from './createPacer.js';
import { historyStatus } from './historyStatus.js';

export const IDLE_STATUS = {
  unsent: 0,
  syncing: false,
  firstPageLoaded: false,
  problem: null,
  incomplete: [],
  restoring: null,
  losses: [],
};

// The refill takes a moment, but she is to have time to read that there was damage.
const DAMAGE_NOTICE_MS = 10 * MINUTE;

function parsed({ collection, record }) {
  const { data } = checkRecord(collection, record, { keepUnknown: true });
  // A known field holds what this version cannot read. The cursor stays before it until an update.
  if (!data) throw new Problem('appOutdated');
  return { collection, record: data };
}

// The collections that open Home go last, so that it opens with the rest of the page in place.
const inWritingOrder = (names) =>
  [...names].sort((a, b) => COLLECTION_NAMES.indexOf(b) - COLLECTION_NAMES.indexOf(a));

/**
 * Two-way sync of an open account. `send(request)` reaches `syncLogs`; `status` is a zustand store.
 * A record also counts as unsent while one of its `photos` is.
 */
export function createSync({ account: { uid, log, values }, photos, send, now }) {
  const oneAtATime = pLimit(1);
  const betweenExchanges = pLimit(1);
  const outbox = createOutbox(log);
  const pacer = createPacer();
  const status = createStore(() => ({
    ...IDLE_STATUS,
    ...historyStatus(log),
    firstPageLoaded: values.get('firstPageLoaded'),
  }));

  function ongoingProblem() {
    const isRecent = now() - log.damage.getState().foundAt < DAMAGE_NOTICE_MS;
    return isRecent ? new Problem('damagedData') : (outbox.problem() ?? photos.problem());
  }

  // Her profile may be among what was lost, and its absence must not be taken for a new member.
  function startAsNewPhone() {
    status.setState({ ...historyStatus(log), firstPageLoaded: false, problem: ongoingProblem() });
    // If the disk refuses this, the damage is not repaired either, and is found again next time.
    values.set('firstPageLoaded', false).catch(() => {});
  }
  log.damage.subscribe(startAsNewPhone);
  if (log.damage.getState().foundAt > -Infinity) startAsNewPhone();

  /** How many records are still to be sent, which this also puts in `status`. */
  async function countUnsent() {
    // Trouble with photo files must not hold up her records.
    const unuploaded = await photos.listUnuploaded().catch(() => []);
    const records = await log.countUnsent();
    const others = unuploaded.filter(({ collection, record }) => !log.isUnsent(collection, record));
    const unsent = records + new Set(others.map(({ record }) => record)).size;
    if (unsent !== status.getState().unsent) status.setState({ unsent });
    return unsent;
  }

  async function fetchPage(request) {
    const sentAt = now();
    try {
      const page = await send({
        format: FORMAT_VERSION,
        // The token is attached later, by when another member may have signed in.
        account: uid,
        clock: { sentAt: stampOf(sentAt), syncedAt: values.get('syncedAt') },
        pageBytes: pacer.bytes(),
        ...request,
      });
      if (page.more || bytesOf(request.push) > pacer.bytes() / 2)
        pacer.measured(bytesOf([request, page]), now() - sentAt);
      return page;
    } catch (error) {
      if (isProblem(error, 'tooSlow')) pacer.timedOut();
      throw error;
    }
  }

  async function exchange(push) {
    const cursorOf = (name) => log.catalogueOf(name).cursor;
    const cursor = Object.fromEntries(log.collections().map((name) => [name, cursorOf(name)]));
    const isNewPhone = !status.getState().firstPageLoaded;
    const page = await fetchPage({ cursor, push, ...(isNewPhone && { homeDate: dateOf(now()) }) });

    const onServer = [...outbox.accepted(push, page.refused), ...page.records.map(parsed)];
    const names = inWritingOrder(Object.keys(page.cursor));
    for (const name of names) {
      const records = onServer
        .filter(({ collection }) => collection === name)
        .map(({ record }) => record);
      const serverCursor = page.serverCursor[name];
      await log.receive(name, records, { from: cursor[name], to: page.cursor[name], serverCursor });
    }
    status.setState(historyStatus(log));

    const isCursorReset = names.some((name) => cursorOf(name) !== page.cursor[name]);
    if (isNewPhone && page.hasHome && !isCursorReset) {
      await values.set('firstPageLoaded', true);
      status.setState({ firstPageLoaded: true });
    }
    return { ...page, more: page.more || isCursorReset };
  }

  async function nextPush() {
    await countUnsent();
    return outbox.next(pacer.bytes());
  }

  const nextExchange = () =>
    betweenExchanges(async () => {
      // An import is stored between two exchanges, so this one was cut short and must not be sent.
      const unfinished = values.get('unfinishedImport');
      if (unfinished && !unfinished.isUndo) await log.discardImport(unfinished.id);
      return exchange(await nextPush());
    });

  async function catchUp() {
    outbox.retryOverQuota();
    let page;
    do page = await nextExchange();
    while (page.more || (await nextPush()).length > 0);
    // The server uses this to tell a wrong clock from a long time offline, so roughly will do.
    if (Math.abs(page.serverTime - values.get('syncedAt')) > HOUR)
      await values.set('syncedAt', page.serverTime);
  }

  /** Sends and fetches until nothing is left. A failure is thrown, and also shown in `status`. */
  const run = () =>
    oneAtATime(async () => {
      status.setState({ syncing: true });
      try {
        await catchUp();
        status.setState({ syncing: false, problem: ongoingProblem() });
      } catch (problem) {
        status.setState({ syncing: false, problem });
        throw problem;
      }
    });

  async function dismissLosses(collection) {
    await log.clearLosses(collection);
    status.setState(historyStatus(log));
  }

  return { status, run, betweenExchanges, countUnsent, dismissLosses };
}
