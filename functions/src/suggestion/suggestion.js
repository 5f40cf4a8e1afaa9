import { wordPicks } from '@demilune/core/suggestion';
import { briefOf, checkTips, MAX_TIP_LENGTH, picksSchema } from '@demilune/core/suggestion/model';
import { z } from 'zod';
import { isModelFailure } from '../ai/modelFailure.js';
import { answerWithModel } from '../ai/pipeline.js';
import { AI_RATE, aiInput } from '../ai/request.js';

export const input = aiInput({ picks: picksSchema });
export const rate = AI_RATE;

const instructions = `You write two short lines for the home screen of a food and movement app.
The dish and the movement are already chosen, and each line is shown under its name. "why" is the \
reason in plain words: keep its meaning, and say it as a warm friend who cooks would. For the meal, \
add what is good to eat about this very dish.
Write one or two short sentences a line, well under ${MAX_TIP_LENGTH} characters, in British English, \
with no emoji. Add no figure, food, advice or timing that you were not given. Keep food out of the \
movement line, and movement out of the meal line.
Never comment on her body, her weight or how much she has eaten. Never suggest eating less, missing a \
meal, fasting for longer, moving harder, or moving because of food. Make no medical claim.
Speak of the dish and the movement, not of her. Make no comparison, ask no question and forbid nothing.`;

const schema = z.object({ mealTip: z.string(), exerciseTip: z.string() });

/** Words the planner's picks. When the model fails her, the planner's words stand and cost nothing. */
export async function handle(request, ports) {
  const { picks } = request.input;
  const generatedAt = new Date(ports.now()).toISOString();
  try {
    const answer = await answerWithModel(request, ports, {
      name: 'suggestion',
      schema,
      instructions,
      data: briefOf(picks),
      check: (reply) => checkTips(reply, picks),
    });
    return { ...answer, source: 'model', generatedAt };
  } catch (error) {
    if (!isModelFailure(error)) throw error;
    const { allowance } = error.details;
    return { ...wordPicks(picks), source: 'planner', generatedAt, allowance };
  }
}
