import { TEST_AI_PROVIDER } from '@demilune/core/testing';
import { modelFailure } from '../ai/modelFailure.js';

/**
 * A model port that gives these replies in turn, and the last one from then on. A reply may be an
 * Error to throw, or a function of the question. `questions` holds what it was asked.
 */
export function scriptedModel(...replies) {
  const questions = [];
  return {
    secrets: [],
    isSet: true,
    provider: TEST_AI_PROVIDER,
    questions,
    async ask(question, options) {
      const next = replies[questions.length] ?? replies.at(-1);
      questions.push(question);
      const reply = typeof next === 'function' ? await next(question, options) : next;
      if (reply instanceof Error) throw reply;
      const { success, data } = question.schema.safeParse(reply);
      if (!success) throw modelFailure('notJson');
      return data;
    },
  };
}
