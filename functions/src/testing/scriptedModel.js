import { Problem } from '@demilune/core/problems';

/**
 * A model port that gives these replies in turn, and the last one from then on. A reply may be an
 * Error to throw, or a function of the question. `questions` holds what it was asked.
 */
export function scriptedModel(...replies) {
  const questions = [];
  return {
    secrets: [],
    isSet: true,
    questions,
    async ask(question) {
      const next = replies[questions.length] ?? replies.at(-1);
      questions.push(question);
      const reply = typeof next === 'function' ? await next(question) : next;
      if (reply instanceof Error) throw reply;
      const { success, data } = question.schema.safeParse(reply);
      if (!success) throw new Problem('unreadable');
      return data;
    },
  };
}
