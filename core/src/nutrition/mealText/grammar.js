// The roles that a token can have at all, so that no vote can misread a plain list.
import { NEGATIONS } from '../lexicon/chatter.js';
import { AISLES } from '../lexicon/dishes.js';
import { UNITS } from '../lexicon/units.js';
import { joinerOf } from './clues.js';
import { isPlain } from './contents.js';
import { isAQuantity } from './tokens.js';
import { servingsOf } from './traits.js';

const isTalkative = ({ shape, word }) =>
  /chatter|unknown|figure|Common|English/.test(shape) && !NEGATIONS.has(word);

function rolesOfAnAmount(self, { amount, open, dish }, before, after) {
  const [follows, leads] = [!self.link && /name|part/.test(open), after?.food && !after.link];
  // "Then another 3", "curry and 2 pints".
  if (!after && before?.word === 'extra') return ['after'];
  if ((!after || after.link) && self.link === 'and' && UNITS.get(self.amount.unit)?.of)
    return ['name'];
  if (self.shape !== '#exact') return undefined;
  // A weight between two foods belongs to the one that has none: "oats 50g milk 200g".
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

export function possibleRoles(traits, at, soFar) {
  const self = traits[at];
  const isDenied = [1, 2].some((step) => NEGATIONS.has(traits[at - step]?.word));
  const isTheWholeText = traits[0].phrase === self.phrase && traits.at(-1).phrase === self.phrase;
  const isAName =
    self.food &&
    (isTheWholeText ||
      (self.food.own && (self.place[0] === '-' ? soFar.open === 'name' : !isDenied)));
  if (isAName) return [self.place[0] === '(' ? 'name' : 'more'];
  const startsAFood = self.place[0] === '(' && (self.kind === 'food' || self.isInAName);
  if (startsAFood && !self.link && NEGATIONS.has(traits[at - 1]?.word) && !traits[at - 1].isInAName)
    return soFar.mention ? ['talk', 'absent'] : ['talk'];
  // A name that is pasted after its weight has commas of its own.
  const isListed =
    startsAFood &&
    soFar.dish?.food &&
    soFar.amount !== '#exact' &&
    /comma|line/.test(joinerOf(soFar, self));
  const isOpen = soFar.mention && self.link !== 'stop';
  const allowed = {
    talk: !(isListed || (startsAFood && at === 0)) || traits.some(isTalkative),
    name: true,
    part: isOpen && (!isListed || mayHaveParts(soFar, self)),
    absent: isOpen && !isListed,
    more: /name|part|absent/.test(soFar.open) && self.link !== 'line' && !isListed,
    ...(isAQuantity(self) && { before: true, after: true, whole: true }),
  };
  const forced = self.amount && rolesOfAnAmount(self, soFar, traits[at - 1], traits[at + 1]);
  return forced ?? Object.keys(allowed).filter((role) => allowed[role]);
}
