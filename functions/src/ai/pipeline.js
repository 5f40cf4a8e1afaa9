import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isProblem, Problem } from '@demilune/core/problems';
import { readPhoto } from '../media/readPhoto.js';
import { giveUseBack, readStanding, reserveUse } from './allowance.js';
import { findAnswer, keepAnswer } from './answers.js';
import { askChecked } from './askChecked.js';

// The app waits 20 s, which also has to cover a cold start, settling the use and the way back.
const TIME_LIMIT = 17_000;
// A use still unanswered after this long died with its instance.
const ABANDONED_AFTER = 60_000;
const POLL_INTERVAL = 400;

/** An id sent again with other input is another request, so ids cannot be reused for free. */
function keyOf(name, { zone: _, ...input }) {
  return createHash('sha256')
    .update(JSON.stringify([name, input]))
    .digest('hex')
    .slice(0, 32);
}

const withAllowance = (error, allowance) =>
  isProblem(error) ? new Problem(error.kind, { ...error.details, allowance }) : error;

/** Reserves a use. For a repeat it waits for the first call, and gives that call's `answer`. */
async function claim(member, request, deadline, ports) {
  for (;;) {
    const use = await reserveUse(member, request, ports);
    if (!use.isRepeat) return use;
    const answer = await findAnswer(member.uid, use.key, ports);
    if (answer) return { ...use, answer };

    if (Date.now() >= deadline) throw new Problem('tooSlow', { allowance: use.allowance });
    if (ports.now() - use.at > ABANDONED_AFTER) await giveUseBack(member, use, ports);
    else await sleep(POLL_INTERVAL);
  }
}

/**
 * Does `work({ uid, deadline }, prepared)` as one use of her allowance, and gives its result with
 * `allowance`. `prepare` runs first, so what it refuses costs her nothing. The use is given back
 * if `work` fails, or if `isOfNoUse` says that its answer only explains a failure.
 */
export async function spendUse(
  { input, uid, receivedAt },
  ports,
  { name, prepare, work, isOfNoUse },
) {
  const deadline = receivedAt + TIME_LIMIT;
  const member = { uid, zone: input.zone };
  const prepared = await prepare().catch(async (error) => {
    throw withAllowance(error, (await readStanding(member, ports)).allowance);
  });

  const request = { key: keyOf(name, input), isSuggestion: name === 'suggestion' };
  const use = await claim(member, request, deadline, ports);
  if (use.answer) return { ...use.answer, allowance: use.allowance };

  try {
    const answer = await work({ uid, deadline }, prepared);
    if (isOfNoUse?.(answer)) return { ...answer, allowance: await giveUseBack(member, use, ports) };
    await keepAnswer(uid, use.key, answer, ports);
    return { ...answer, allowance: use.allowance };
  } catch (error) {
    throw withAllowance(error, await giveUseBack(member, use, ports));
  }
}

/** One use, spent on a question to the model (see `askChecked`), with her photo if it has a key. */
export const answerWithModel = (request, ports, { photoKey, ...question }) =>
  spendUse(request, ports, {
    name: question.name,
    async prepare() {
      if (!ports.model.isSet) throw new Problem('aiUnavailable');
      return photoKey && readPhoto(ports.media, request.uid, photoKey);
    },
    work: (use, photo) => askChecked(ports.model, { ...question, photo }, use),
  });

/** Whether the model was missing, down, silent or of no use, as against her being refused. */
export const isModelFailure = (error) =>
  isProblem(error, 'aiUnavailable', 'serverTrouble', 'tooSlow', 'unreadable');
