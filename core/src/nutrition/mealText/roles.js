// Stage 2: gives each token its role in the sentence. Each of its clues votes for and against each
// role, as core/scripts/meals has learnt from marked-up meals, and the most votes win.
import { greatest } from 'd3-array';
import murmurHash from 'imurmurhash';
import { memoize } from '../../memoize/index.js';
import { VOTES } from '../data/votes.generated.js';
import { AISLES } from '../lexicon/dishes.js';
import { cluesOf, joinerOf, readOn } from './clues.js';
import { isPlain } from './contents.js';
import { isAQuantity } from './tokens.js';
import { servingsOf, traitsOf } from './traits.js';

/**
 * `name` starts a food that she ate, `part` what that is made of, and `absent` what it lacks; `more`
 * goes on with any of them. An amount stands `before` or `after` its food, or is for a `whole` dish.
 */
export const ROLES = ['talk', 'name', 'part', 'absent', 'more', 'before', 'after', 'whole'];

export const VOTE_LINES = 4096;

/** A clue's hash gives its `line` of VOTES, and its `key` there. A character for each role follows. */
export function placeOfClue(clue) {
  const hash = murmurHash(clue).result();
  return { line: hash % VOTE_LINES, key: ` ${Math.floor(hash / VOTE_LINES).toString(36)}!` };
}

const lines = memoize(() => VOTES.split('\n'));

function votesOf(clue) {
  const { line, key } = placeOfClue(clue);
  return lines()[line].split(key, 2)[1];
}

/** A weight that is run together with foods belongs to the one that has none: "oats 50g milk 200g". */
function sidesOf(self, { amount, open, dish }, after) {
  const [follows, leads] = [!self.link && /name|part/.test(open), after?.food && !after.link];
  if (follows && leads && (amount === '#exact' || self.endsInAnAmount))
    return [amount ? 'before' : 'after'];
  if (leads && !follows && open !== 'talk') return ['before'];
  // The 7 g of "toast with butter 7 g" cannot be the toast's.
  return follows && servingsOf(self.amount, dish) < 2 ? ['before', 'after'] : undefined;
}

/** A plain food has no parts, so the next in its list is a food of its own: "bread, cheese". */
function mayHaveParts({ dish, led, mention }, { food }) {
  const isItsSort = AISLES.has(dish.word) && dish.food.group === food.group;
  const asAFood = { food: dish.food, head: dish.word, terms: dish.phrase.words };
  return isItsSort || (mention === 'part' && /colon|with/.test(led)) || !isPlain(asAFood);
}

/** The roles that a token can have at all. The votes choose only among these. */
function possibleRoles(traits, at, soFar) {
  const [self, after] = traits.slice(at, at + 2);
  const isTheWholeText = traits[0].phrase === self.phrase && traits.at(-1).phrase === self.phrase;
  if (self.food && (self.food.own || isTheWholeText))
    return [self.place[0] === '(' ? 'name' : 'more'];
  const startsAFood = self.place[0] === '(' && self.shape !== 'detail()' && soFar.dish?.food;
  // A name that is pasted after its weight has commas of its own.
  if (startsAFood && soFar.amount !== '#exact' && /comma|line/.test(joinerOf(soFar, self)))
    return mayHaveParts(soFar, self) ? ['talk', 'name', 'part'] : ['talk', 'name'];
  const sides = self.shape === '#exact' && sidesOf(self, soFar, after);
  if (sides) return sides;
  const roles = ['talk', 'name'];
  if (soFar.mention && self.link !== 'stop') roles.push('part', 'absent');
  if (/name|part|absent/.test(soFar.open) && self.link !== 'line') roles.push('more');
  return isAQuantity(self) ? [...roles, 'before', 'after', 'whole'] : roles;
}

export function withRoles(tokens) {
  let soFar = {};
  return traitsOf(tokens).map((self, at, traits) => {
    const votes = cluesOf(traits, at, soFar).map(votesOf).filter(Boolean);
    const role = greatest(possibleRoles(traits, at, soFar), (each) => {
      const place = ROLES.indexOf(each);
      return votes.reduce((sum, vote) => sum + vote.charCodeAt(place), 0);
    });
    soFar = readOn(soFar, role, self);
    return Object.assign(tokens[at], { role });
  });
}
