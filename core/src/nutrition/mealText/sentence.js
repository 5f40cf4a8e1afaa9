import { mentionsOf } from './mentions.js';
import { withRoles } from './roles.js';
import { mealTokens } from './tokens.js';

/** Stages 1 to 3: a normalised text as its `tokens`, the `mentions` of foods and the `sellers` named. */
export function sentenceOf(text, catalogues) {
  const tokens = withRoles(mealTokens(text, catalogues));
  const sellers = tokens.filter(({ kind }) => kind === 'seller').map(({ term }) => term);
  return { tokens, sellers, mentions: mentionsOf(tokens) };
}
