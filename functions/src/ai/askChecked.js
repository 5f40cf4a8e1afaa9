import { setTimeout as sleep } from 'node:timers/promises';
import { isProblem, Problem } from '@demilune/core/problems';

/**
 * Asks `{ name, schema, instructions, data?, photo? }` and gives what `check(reply)` makes of it.
 * A reply that breaks the schema, or for which `check` gives nothing, is asked for once more,
 * and so is one that a busy server turned away. Both tries share the deadline.
 */
export async function askChecked(
  model,
  { check = (reply) => reply, ...question },
  { uid, deadline },
) {
  const signal = AbortSignal.timeout(Math.max(0, deadline - Date.now()));

  async function attempt() {
    const answer = await check(await model.ask(question, { uid, signal }));
    if (!answer) throw new Problem('unreadable');
    return answer;
  }

  try {
    return await attempt();
  } catch (error) {
    const pause = isProblem(error, 'unreadable') ? 0 : error.details?.retryAfterMs;
    if (pause === undefined || Date.now() + pause >= deadline) throw error;
    await sleep(pause);
    return attempt();
  }
}
