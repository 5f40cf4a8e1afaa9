import { MINUTE } from '@demilune/core/dates';
import { callWithAllowance } from '@/features/membership';
import { onForeground } from '@/services/appState';
import { onReconnect } from '@/services/network';
import { reportUnexpected } from '@/shared/overlays';
import { createRetrier } from '@/storage';
import {
  receivedIds,
  requestById,
  requests,
  storeAnswer,
  updateRequest,
  useActive,
} from './requests';

const POLL_MS = 2000;
// A request that the server has not heard of may still be on its way there for this long.
const IN_TRANSIT_MS = 2 * MINUTE;
const MAX_IDS_PER_CALL = 100;

const lateIds = () =>
  requests
    .get()
    .filter(({ id, sentAt }) => sentAt && !useActive.getState()[id])
    .map(({ id }) => id);

/** Fetches the answers that the server keeps for these ids, and tells it which ones it can drop. */
export async function fetchAnswers(ids) {
  const [waiting, received] = [ids, receivedIds.get()].map((list) =>
    list.slice(0, MAX_IDS_PER_CALL),
  );
  const { answers, pending } = await callWithAllowance('aiAnswers', { waiting, received });
  // An unwanted answer that is still being written has to be dropped again.
  const dropped = received.filter((id) => !pending.includes(id));
  await receivedIds.set(receivedIds.get().filter((id) => !dropped.includes(id)));
  for (const id of waiting) {
    const isLost = Math.abs(Date.now() - requestById(id)?.sentAt) > IN_TRANSIT_MS;
    if (answers[id]) await storeAnswer(id, answers[id]);
    else if (isLost && !pending.includes(id)) await updateRequest(id, { sentAt: undefined });
  }
  return answers;
}

/** Looks for the answers that she did not wait for, until the result is called. It spends no use. */
export function startFetchingAiAnswers() {
  const hasWork = () => lateIds().length + receivedIds.get().length > 0;
  const retrier = createRetrier({
    async work() {
      if (hasWork()) await fetchAnswers(lateIds());
      fetchSoon();
    },
    onFailure(error) {
      reportUnexpected(error);
      return true;
    },
    random: Math.random,
  });
  const fetchSoon = () => hasWork() && retrier.runIn(POLL_MS);

  fetchSoon();
  const stops = [
    retrier.stop,
    useActive.subscribe(fetchSoon),
    receivedIds.subscribe(fetchSoon),
    onReconnect(retrier.runNow),
    onForeground(retrier.runNow),
  ];
  return () => stops.forEach((stop) => stop());
}
