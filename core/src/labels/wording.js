const MIN_FOOD_SHARE = 0.55;
const JOINERS = new Set(['and', 'with', 'from', 'contain', 'les', 'than', 'for', 'per', 'made']);

function tally(tokens) {
  const counts = { food: 0, description: 0, plain: 0, foreign: 0, unknown: 0, all: 0 };
  for (const { kind, stem } of tokens) {
    const isTooShort = stem.length < 3 && /^[a-z]/.test(stem);
    if (!kind || kind === 'number' || stem === 'ins' || isTooShort || JOINERS.has(stem)) continue;
    counts[kind]++;
    counts.all++;
  }
  return counts;
}

/** Whether these tokens are mostly the names of foods, as a list is and prose is not. */
export function readsLikeFood(tokens) {
  const { food, description, all } = tally(tokens);
  return food > 0 && food + description >= MIN_FOOD_SHARE * all;
}

export const commasIn = (tokens) =>
  tokens.filter(({ mark, isLineEnd }) => mark === 'comma' && !isLineEnd).length;

export const isForeign = (tokens) => tally(tokens).foreign > 1;

/** Whether illegible tokens are shaped like a list at all. */
export function isListShaped(tokens) {
  const { foreign, plain, all } = tally(tokens);
  const hasShortItems = commasIn(tokens) >= Math.max(2, all / 5) && plain < all / 4;
  return foreign > 0 || hasShortItems || readsLikeFood(tokens);
}
