import { askAi, useAiRequests } from '@/features/ai';

// Not tied to one draft, so that an answer that comes late is offered in whichever meal she has open.
const SUBJECT = 'mealText';

/** Has the AI estimate what she typed. It resolves as `askAi` does. */
export const askAboutText = (text) =>
  askAi({
    functionName: 'analyzeMealText',
    purpose: 'mealText',
    subject: SUBJECT,
    input: { text },
    opens: { screen: 'NewMeal' },
  });

export const useTextRequests = () => useAiRequests(SUBJECT);

/** The answers that she has not used yet. While she types, only the one about that `text`. */
export const useTextAnswers = (text) =>
  useTextRequests().filter(({ answer, input }) => answer && (!text || input.text === text));
