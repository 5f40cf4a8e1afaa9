import { describePicks } from '@demilune/core/suggestion';
import { questionAbout, recentSchema, shortlistSchema } from '@demilune/core/suggestion/model';
import { answerWithModel } from '../ai/pipeline.js';
import { AI_RATE, aiInput } from '../ai/request.js';

export const input = aiInput({ shortlist: shortlistSchema, recent: recentSchema });
export const rate = AI_RATE;

const instructions = `You choose today's suggestion for the user of a food and movement app.
"meals" and "moves" list the options, all of which suit her day. Each has lines, under ids, and one \
line is shown beneath its name. "eatenLately" and "doneLately" are her last week.
Choose the dish that she is likeliest to enjoy and that brings something which her week has lacked, \
not what she has just had. Choose the movement that best balances what she has done, at a length \
that she usually manages. For each, reply with the id of the line that fits best.`;

/** The model's `choice` from the shortlist, and our words for it. It writes none of them. */
export function handle(request, ports) {
  const { data, schema, choiceOf } = questionAbout(request.input.shortlist, request.input.recent);
  return answerWithModel(request, ports, {
    name: 'suggestion',
    instructions,
    data,
    schema,
    check(reply) {
      const choice = choiceOf(reply);
      return { choice, ...describePicks(choice), generatedAt: new Date(ports.now()).toISOString() };
    },
  });
}
