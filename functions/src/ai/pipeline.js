import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isProblem, Problem } from '@demilune/core/problems';
import { readPhoto } from '../media/readPhoto.js';
import { readAllowance, refundUse, reserveUse } from './allowance.js';
import { answerIn, answerRef, storeAnswer } from './answers.js';
import { askWithRetry, TIME_LIMIT_MS } from './askWithRetry.js';
import { requireConsent } from './consent.js';

const POLL_INTERVAL = 400;

/** An id sent again with other input is another request, so ids cannot be reused for free. */
function keyOf(name, { zone: _, ...input }) {
  return createHash('sha256')
    .update(JSON.stringify([name, input]))
    .digest('hex')
    .slice(0, 32);
}

// A Problem that carries her allowance tells the phone that the request is over, with no answer.
const withAllowance = (error, allowance) =>
  isProblem(error) ? new Problem(error.kind, { ...error.details, allowance }) : error;

/**
 * Gives a repeat its kept `answer`, whatever would refuse it now, and nothing while its first call
 * is still at work. A new request gets a reserved `use`, or else its `refusal`.
 */
const tryToReserve = (member, request, refusal, ports) =>
  ports.db.runTransaction(async (transaction) => {
    const { usage, allowance } = await readAllowance(member, ports, transaction);
    if (usage.pending[request.key]) return null;
    const kept = await transaction.get(answerRef(ports.db, member.uid, request.requestId));
    if (kept.get('key') === request.key) return { answer: { ...answerIn(kept), allowance } };
    if (refusal) throw withAllowance(refusal, allowance);
    return { use: reserveUse(transaction, { ...member, usage, allowance }, request, ports) };
  });

async function waitFor(attempt, deadline) {
  for (;;) {
    const result = await attempt();
    if (result) return result;
    if (Date.now() >= deadline) throw new Problem('tooSlow');
    await sleep(POLL_INTERVAL);
  }
}

/**
 * Does `work({ uid, deadline }, prepared)` as one use of her allowance, and gives its result with
 * `allowance`. `prepare` runs first, so what it refuses costs her nothing. The use is given back
 * if `work` fails, or if `shouldRefund` says that its answer only explains a failure. Requests whose
 * input has the same `scanId` share a use, as far as core/src/allowance/scans.js allows.
 */
export async function spendUse(
  { input, uid, receivedAt },
  ports,
  { name, prepare, work, shouldRefund },
) {
  const deadline = receivedAt + TIME_LIMIT_MS;
  const { requestId, scanId, zone } = input;
  const member = { uid, zone };
  const request = {
    key: keyOf(name, input),
    requestId,
    scanId,
    isSuggestion: name === 'suggestion',
  };

  const [consent, prepared] = await Promise.allSettled([requireConsent(uid, ports), prepare()]);
  const refusal = prepared.reason ?? consent.reason;
  const reservation = await waitFor(() => tryToReserve(member, request, refusal, ports), deadline);
  if (reservation.answer) return reservation.answer;

  const { use } = reservation;
  try {
    const answer = await work({ uid, deadline }, prepared.value);
    const allowance = shouldRefund?.(answer) ? await refundUse(member, use, ports) : use.allowance;
    await storeAnswer(uid, request, answer, ports);
    return { ...answer, allowance };
  } catch (error) {
    throw withAllowance(error, await refundUse(member, use, ports));
  }
}

/** One use, spent on a question to the model (see `askWithRetry`), with her photo if it has a key. */
export const answerWithModel = (request, ports, { photoKey, ...question }) =>
  spendUse(request, ports, {
    name: question.name,
    async prepare() {
      if (!ports.model.isSet) throw new Problem('aiUnavailable');
      return photoKey && readPhoto(ports.media, request.uid, photoKey);
    },
    work: (call, photo) => askWithRetry(ports.model, { ...question, photo }, call),
  });
