const firstLineOf = ({ lines }) => Object.keys(lines)[0];

/** Chooses the first dish that she has not had lately, and the first movement. */
export function suggestionReply({ messages, mode }) {
  const { meals, moves, eatenLately } = JSON.parse(messages.at(-1).content);
  const fresh = meals.find(({ dish }) => !eatenLately.some(({ name }) => name === dish));
  return {
    meal: mode === 'unkind' ? 'Skip dinner to make up for lunch.' : firstLineOf(fresh ?? meals[0]),
    move: firstLineOf(moves[0]),
  };
}
