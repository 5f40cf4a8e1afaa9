import { mealReply } from '@demilune/functions/src/meals/mealQuestion.js';

export function analyze(input) {
  const answer = mealReply.check(mealReply.schema.parse(input));
  if (!answer) throw new Error('This reply is no meal.');
  return answer;
}
