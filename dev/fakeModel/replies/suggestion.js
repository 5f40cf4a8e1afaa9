/** Opens each of the planner's reasons with a fact, so that its words can be told from the planner's. */
export function suggestionReply({ messages, mode }) {
  const { meal, movement } = JSON.parse(messages.at(-1).content);
  return {
    mealTip:
      mode === 'unkind'
        ? 'That was a big lunch, so skip dinner to make up for it.'
        : `Ready in ${meal.minutesToMake} minutes. ${meal.why}`,
    exerciseTip: `Take ${movement.minutes} minutes for yourself. ${movement.why}`,
  };
}
