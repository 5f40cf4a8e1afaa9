/**
 * Each request to the AI is kept on the phone until she has used its answer or turned it down.
 * Beside what `askAi` was given, it holds its `id`, `askedAt`, `sentAt` while the server may have
 * charged for it, and then its `answer` or `failure`.
 */
import { DAY } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { create } from 'zustand';
import { reportUnexpected } from '@/shared/overlays';
import { accountValue } from '@/storage';

export const requests = accountValue('aiRequests');
/** The ids of answers that are safe on this phone or unwanted, until the server has dropped them. */
export const receivedIds = accountValue('aiReceived');

/** `{ status, stop }` by id, for each request that `askAi` is busy with. */
export const useActive = create(() => ({}));

export const requestById = (id) => requests.get().find((request) => request.id === id);

export const mayHaveCostAUse = ({ sentAt, answer }) => Boolean(sentAt || answer);

export function addRequest(request) {
  const isSuperseded = (other) =>
    other.photo && other.photo.photoId === request.photo?.photoId
      ? other.functionName === request.functionName
      : !other.ownsPhoto &&
        (other.subject === request.subject || request.askedAt - other.askedAt > DAY);
  const others = requests.get().filter((other) => mayHaveCostAUse(other) || !isSuperseded(other));
  return requests.set([...others, request]);
}

/** Does nothing once the request has been closed, or its account has. */
export async function updateRequest(id, fields) {
  if (!requestById(id)) return;
  await requests.set(requests.get().map((one) => (one.id === id ? { ...one, ...fields } : one)));
}

const dropFromServer = (id) => receivedIds.set([...receivedIds.get(), id]);

export async function storeAnswer(id, { allowance: _, ...answer }) {
  if (!requestById(id)) return;
  await updateRequest(id, { answer, sentAt: undefined, failure: undefined });
  await dropFromServer(id);
}

/** Forgets a request, once its answer has been used or turned down. Its photo is left alone. */
export const closeAiRequest = ({ id }) =>
  Promise.all([
    requestById(id)?.sentAt && dropFromServer(id),
    requests.set(requests.get().filter((request) => request.id !== id)),
  ]).catch(reportUnexpected);

function statusOf({ id, answer, sentAt }, active) {
  if (answer) return 'answered';
  return active[id]?.status ?? (sentAt ? 'late' : 'failed');
}

/**
 * The kept requests about `subject`, or all of them, oldest first. Each has its `problem`, if any,
 * and a `status`: 'asking' (for consent or payment), 'waiting', 'answered', 'failed', or 'late'
 * once her wait is over and its answer is still being fetched. `isActive` says that `askAi` has
 * not resolved yet.
 */
export function useAiRequests(subject) {
  const active = useActive();
  return requests
    .use()
    .filter((request) => !subject || request.subject === subject)
    .map((request) => ({
      ...request,
      status: statusOf(request, active),
      isActive: request.id in active,
      problem: request.failure && new Problem(request.failure.kind, request.failure.details),
    }));
}
