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

const opensAName = ({ place }) => place[0] === '(';
const startsAFood = (self) => opensAName(self) && (self.kind === 'food' || self.isInAName);

function rolesOfAnAmount(traits, at, { amount, open, dish }) {
  const [before, self, after] = [traits[at - 1], traits[at], traits[at + 1]];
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

/** Her own food, or a name that is all she typed, is one food. A food after "no" is none. */
function rolesOfAFood(traits, at, { open, mention }) {
  const [self, before] = [traits[at], traits[at - 1]];
  const isDenied = [before, traits[at - 2]].some((each) => NEGATIONS.has(each?.word));
  const isHers = self.food.own && (opensAName(self) ? !isDenied : open === 'name');
  if (isHers || traits.every(({ phrase }) => phrase === self.phrase))
    return [opensAName(self) ? 'name' : 'more'];
  const followsNo =
    startsAFood(self) && !self.link && NEGATIONS.has(before?.word) && !before.isInAName;
  return followsNo ? ['talk', ...(mention ? ['absent'] : [])] : undefined;
}

export function possibleRoles(traits, at, soFar) {
  const self = traits[at];
  const settled = self.food
    ? rolesOfAFood(traits, at, soFar)
    : self.amount && rolesOfAnAmount(traits, at, soFar);
  if (settled) return settled;
  // A name that is pasted after its weight has commas of its own.
  const followsAnEntry = soFar.dish?.food && soFar.amount !== '#exact';
  const isListed = startsAFood(self) && followsAnEntry && /comma|line/.test(joinerOf(soFar, self));
  const isOpen = soFar.mention && self.link !== 'stop';
  const allowed = {
    talk: !(isListed || (startsAFood(self) && at === 0)) || traits.some(isTalkative),
    name: true,
    part: isOpen && (!isListed || mayHaveParts(soFar, self)),
    absent: isOpen && !isListed,
    more: /name|part|absent/.test(soFar.open) && self.link !== 'line' && !isListed,
    ...(isAQuantity(self) && { before: true, after: true, whole: true }),
  };
  return Object.keys(allowed).filter((role) => allowed[role]);
}
