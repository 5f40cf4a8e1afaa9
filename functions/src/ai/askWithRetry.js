import { setTimeout as sleep } from 'node:timers/promises';
import { isProblem } from '@demilune/core/problems';
import { warn } from 'firebase-functions/logger';
import { modelFailure } from './modelFailure.js';

// The app waits 20 s, which also has to cover a cold start, settling the use and the way back.
export const TIME_LIMIT_MS = 17_000;

/**
 * Asks `{ name, schema, instructions, data?, photo? }` and gives what `check(reply)` makes of it.
 * A reply that breaks the schema, or for which `check` gives nothing, is asked for once more,
 * and so is one that a busy server turned away. Both tries share the deadline.
 */
export async function askWithRetry(
  model,
  { check = (reply) => reply, ...question },
  { uid, deadline = Date.now() + TIME_LIMIT_MS, log = warn } = {},
) {
  const signal = AbortSignal.timeout(Math.max(0, deadline - Date.now()));

  async function attempt() {
    try {
      const answer = await check(await model.ask(question, { uid, signal }));
      if (!answer) throw modelFailure('failedChecks');
      return answer;
    } catch (error) {
      const { code, advice, status } = error.cause ?? {};
      if (advice) log(advice, { cause: code, question: question.name, status });
      throw error;
    }
  }

  try {
    return await attempt();
  } catch (error) {
    const pause = isProblem(error, 'unreadable') ? 0 : error.cause?.retryAfterMs;
    if (pause === undefined || Date.now() + pause >= deadline) throw error;
    await sleep(pause);
    return attempt();
  }
}
