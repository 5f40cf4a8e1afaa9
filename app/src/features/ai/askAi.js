import { isProblem, Problem } from '@demilune/core/problems';
import { checkAllowance } from '@/features/membership';
import { newId } from '@/services/ids';
import { reportUnexpected } from '@/shared/overlays';
import { askForAiConsent, hasConsent } from './consent';
import {
  addRequest,
  mayHaveCostAUse,
  requestById,
  requests,
  updateRequest,
  useActive,
} from './requests';
import { sendRequest } from './sendRequest';

const ANSWER_TIMEOUT_MS = 20_000;

/**
 * Checks consent before the allowance, so that she never pays for a feature that she would then
 * decline. Resolves 'granted', 'manual' (she will do it by hand) or 'declined'.
 */
export async function askToUseAi({ purpose, scanId, photo }) {
  const consent = hasConsent() ? 'granted' : await askForAiConsent(purpose);
  return consent === 'granted' ? checkAllowance({ purpose, scanId, photo }) : consent;
}

/** Ends her wait with that outcome. If the request has been sent, its answer is still fetched. */
export const stopWaiting = (id, outcome) => useActive.getState()[id]?.stop?.({ outcome });

function sendAndWait(request) {
  const waiting = new AbortController();
  let timer;
  return new Promise((stop, fail) => {
    useActive.setState({ [request.id]: { status: 'waiting', stop } });
    timer = setTimeout(() => fail(new Problem('tooSlow')), ANSWER_TIMEOUT_MS);
    sendRequest(request, waiting.signal).then(
      (answer) => stop({ outcome: 'answered', answer }),
      fail,
    );
  }).finally(() => {
    clearTimeout(timer);
    waiting.abort();
  });
}

async function attempt(id) {
  const request = requestById(id);
  if (!request) return { outcome: 'cancelled' };
  if (request.answer) return { outcome: 'answered' };
  // A repeated request is not charged again, so it skips the allowance check.
  if (request.sentAt && hasConsent()) return sendAndWait(request);
  useActive.setState({ [id]: { status: 'asking' } });
  const { purpose, input, photo } = request;
  const outcome = await askToUseAi({ purpose, scanId: input?.scanId, photo });
  return outcome === 'granted' ? sendAndWait(request) : { outcome };
}

const questionOf = ({ functionName, subject, photo, input }) =>
  JSON.stringify([functionName, subject, photo ? (photo.photoId ?? photo.photoKey) : input]);

/**
 * The one way to use the AI. It settles consent and the Paywall, uploads any `photo`, calls
 * `functionName` with `input` and waits up to 20 s. Asking the same again never costs a second use.
 *
 * - `purpose` picks the words: 'meal', 'mealText', 'label', 'panel', 'fridge' or 'suggestion'.
 * - `subject` is what a screen finds the request by, through `useAiRequests`.
 * - `opens` is `{ screen, params }`, where Home sends her with a `requestId` for a late answer.
 * - `ownsPhoto` says that no draft or record holds the photo yet.
 *
 * It resolves with the request and an `outcome`: 'answered' with its `answer`, 'failed' with a
 * `problem`, 'manual', 'declined' or 'cancelled'. Pass it to `closeAiRequest` once it is used.
 */
export async function askAi({ functionName, purpose, subject, input, photo, ownsPhoto, opens }) {
  const asked = { functionName, purpose, subject, input, photo, ownsPhoto, opens };
  const earlier = requests
    .get()
    .find((request) => mayHaveCostAUse(request) && questionOf(request) === questionOf(asked));
  const id = earlier?.id ?? newId();

  let result;
  try {
    useActive.setState({ [id]: { status: 'asking' } });
    if (!earlier) await addRequest({ ...asked, id, askedAt: Date.now() });
    result = await attempt(id).catch((problem) => {
      // Another phone spent her last use or withdrew her consent, so the checks run again.
      if (!isProblem(problem, 'freeLimit', 'fairUse', 'noConsent')) throw problem;
      return attempt(id);
    });
  } catch (problem) {
    reportUnexpected(problem);
    const failure = { kind: problem.kind ?? 'unexpected', details: problem.details };
    updateRequest(id, { failure }).catch(reportUnexpected);
    result = { outcome: 'failed', problem };
  }
  useActive.setState(({ [id]: _, ...others }) => others, true);
  return { ...asked, id, ...requestById(id), ...result };
}
