// The clues to a token's role, each a line of its own and its neighbours' traits.
// Retrain after a change here or in traits.js: see docs/foods.md.
import { includes } from './contents.js';
import { servingsOf } from './traits.js';

const EDGE = { word: '^', name: '^', sort: '^', shape: '^', link: '^', joiner: '^' };

/** The clues that lie in the words round a token. */
function cluesAround(traits, at) {
  const [farBefore, before, self, after, farAfter] = [-2, -1, 0, 1, 2].map(
    (step) => traits[at + step] ?? EDGE,
  );
  const { word, sort, shape, link, joiner } = self;
  const isAmount = self.kind === 'amount';
  return [
    word,
    `${self.name} ${self.place}`,
    `${sort} ${self.isPlural}`,
    `${shape} ${word.slice(-3)}`,
    `${word} ${after.joiner}`,
    `${link} ${shape} ${after.link}`,
    `${before.word} ${joiner}`,
    `${after.joiner} ${after.word}`,
    farBefore.word,
    farAfter.word,
    `${before.word}${before.isPlural ? 's' : ''} ${joiner} ${word}`,
    `${word} ${after.joiner} ${after.word}`,
    `${before.sort} ${link} ${sort}`,
    `${sort} ${after.link} ${after.sort}`,
    `${before.sort} ${link} ${word}`,
    `${before.shape} ${link} ${shape} ${after.link} ${after.shape}`,
    `${link} ${shape} ${after.link} ${after.word}`,
    `${before.isPlural} ${before.shape} ${link} ${shape}`,
    `${self.lastTalk} ${shape}`,
    `${self.toCome} ${shape}`,
    self.isBeforeHer && `${self.lastTalk} ${self.kind}`,
    isAmount && `${self.asNext} ${shape} ${after.link}`,
    isAmount && `${self.asLast} ${shape} ${link}`,
    isAmount && `${shape} ${after.shape} ${after.isPlural || farAfter.isPlural}`,
  ];
}

/** An amount hands its joiner on to its food: "made with 50 g oats". */
export const joinerOf = ({ isOwed, lastJoiner }, { link, joiner }) =>
  isOwed ? lastJoiner : link === 'with' ? joiner.replace(/\W+ | the/, '') : link;

/** What a reading remembers after one more token: above all the last dish, and who has an amount. */
export function readOn(soFar, role, self) {
  const open = role === 'more' ? soFar.open : role;
  const starts = role === 'name' || role === 'part';
  const joiner = joinerOf(soFar, self);
  return {
    open,
    lastJoiner: joiner,
    mention: starts ? role : soFar.mention,
    // The joiner that led up to the last dish, or to the first of its parts.
    led: starts && (role === 'name' || soFar.mention === 'name') ? joiner : soFar.led,
    dish: open === 'name' && (self.food || starts) ? self : soFar.dish,
    amount: starts ? soFar.isOwed : role === 'after' ? self.shape : soFar.amount,
    isOwed: role === 'before' ? self.shape : !starts && soFar.isOwed,
    side: role === 'before' || role === 'after' ? role : soFar.side,
  };
}

/** The clues that lie in how the tokens before this one have been read. */
function cluesSoFar(soFar, self, { link: after } = EDGE) {
  const { open, mention, led, dish = EDGE, amount, isOwed, side } = soFar;
  const { word, name, sort, shape, link, food } = self;
  const joiner = joinerOf(soFar, self);
  const isInDish =
    food &&
    dish.food &&
    includes({ food: dish.food, nameTerms: dish.phrase.words }, { food, head: word, terms: [] });
  return [
    `${open} ${link} ${shape}`,
    `${open} ${word}`,
    `${open} ${mention} ${led} ${joiner}`,
    `${mention} ${led} ${joiner} ${sort}`,
    `${open} ${amount || ''} ${!isOwed} ${side} ${shape}`,
    `${isOwed || ''} ${link} ${!mention} ${shape}`,
    `${dish.word} ${mention} ${joiner}`,
    self.amount && mention && `${servingsOf(self.amount, dish)} ${self.asLast} ${led} ${shape}`,
    self.amount && `${self.endsInAnAmount} ${!amount} ${mention} ${link} ${after} ${shape}`,
    !mention && `${self.toCome} ${shape}`,
    food && `${dish.word} ${food.group}`,
    food && `${dish.word} ${name}`,
    food && `${dish.food?.group} ${name}`,
    food && `${dish.food?.group} ${mention} ${joiner} ${food.group}`,
    isInDish && `${dish.food?.group} ${mention} ${joiner}`,
  ];
}

/** Each clue opens with a letter of its own, so that the same words in two of them do not mix. */
export const cluesOf = (traits, at, soFar) =>
  [...cluesAround(traits, at), ...cluesSoFar(soFar, traits[at], traits[at + 1])]
    .map((clue, place) => clue && String.fromCharCode(65 + place) + clue)
    .filter(Boolean);
