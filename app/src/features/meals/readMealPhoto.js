import { askAi, discardAiRequest, useAiRequests } from '@/features/ai';

const subjectOf = (meal) => `mealPhoto/${meal.id}`;

/** Has the AI read a draft's photo, with her note. It resolves as `askAi` does. */
export const readMealPhoto = ({ id, eatenAt, type, note, photoId, photoKey }) =>
  askAi({
    functionName: 'analyzeMeal',
    purpose: 'meal',
    subject: subjectOf({ id }),
    input: { note },
    photo: { photoId, photoKey },
    opens: { screen: 'MealAnswer', params: { meal: { id, eatenAt, type, note } } },
  });

/**
 * The AI's work on a meal: the `request` about its present photo, if any, and the `answers` that she
 * has not used yet, which may be about an earlier photo.
 */
export function useMealReadings(meal) {
  const requests = useAiRequests(subjectOf(meal));
  const answers = requests.filter(({ status }) => status === 'answered');
  return {
    request: requests.findLast(({ photo }) => photo.photoId === meal.photoId),
    answers,
    /** For when she saves or discards the meal with these in front of her. */
    declineAnswers: () => answers.forEach(discardAiRequest),
  };
}
