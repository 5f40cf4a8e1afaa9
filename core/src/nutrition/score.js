// How far a typed phrase is from a whole name of the table: 0 is exact, and 1 or more is a stretch.
// Three things add to it: words of the name that she left unsaid, words of hers that the name
// lacks, and words joined in another way than the name joins them.
import { SELLERS } from './lexicon/sellers.js';
import { CHATTER } from './lexicon/chatter.js';
import { FILLED_DISHES } from './lexicon/dishes.js';
import { DESCRIPTORS, LIGHTENED } from './lexicon/foodWords.js';
import { isLink } from './names.js';

export const UNSAID = {
  seller: 1.3,
  headNoun: 1.1,
  lightened: 0.7,
  headWord: 0.65,
  uncooked: 0.3,
  detail: 0.33,
  descriptor: 0.08,
  absence: 0.12,
  nothing: 0.02,
};
const SAID = { keyword: 0.3, alike: 0.12 };
const JOINED = { alike: 0.05, loosely: 0.15, oddly: 0.7, wrongly: 1.2 };

function unsaidCost(terms, at, head) {
  const term = terms[at];
  if (term[0] === '-') return /^-(?:added|fat)$/.test(term) ? UNSAID.nothing : UNSAID.absence;
  if (SELLERS.has(term)) return UNSAID.seller;
  if (at === head) return UNSAID.headNoun;
  if (LIGHTENED.has(term) || term === 'powder' || (term === 'white' && terms[at - 1] === 'egg'))
    return UNSAID.lightened;
  // What is on a plate has been cooked, and dry rice has three times its energy.
  if (term === 'raw' || term === 'dry') return UNSAID.uncooked;
  if (DESCRIPTORS.has(term) || term.endsWith('%')) return UNSAID.descriptor;
  if (at < head) return UNSAID.headWord;
  return CHATTER.has(term) ? UNSAID.nothing : UNSAID.detail;
}

/**
 * The place of the noun that says what the food is: the last word before the first link, unless that
 * is the "and" of "ham and cheese sandwich".
 */
function headOf(terms, links, length) {
  const endOfClause = (from) => {
    const next = links.findIndex((link, at) => link && at > from);
    return next < 0 ? length : next;
  };
  let end = endOfClause(0);
  if (links[end] === '&' && endOfClause(end) > end + 1) end = endOfClause(end);
  return terms.findLastIndex((term, at) => at < end && term[0] !== '-');
}

/**
 * A name's terms and links (see names.js) made ready for scoring. For each of its `terms` it has
 * the `links` before it, which of the name's `clauses` it is in, and what it `costs` to leave it
 * unsaid.
 */
export function weighedName(termsAndLinks) {
  const [terms, marks, links, clauses] = [[], [], [], []];
  let link = '';
  let clause = 0;
  for (const term of termsAndLinks) {
    if (isLink(term)) {
      link = term;
      clause += 1;
    } else {
      terms.push(term[0] === '?' || term[0] === '~' ? term.slice(1) : term);
      marks.push(term[0]);
      links.push(link);
      clauses.push(clause);
      link = '';
    }
  }
  let head = headOf(terms, links, marks.includes('?') ? marks.indexOf('?') : terms.length);
  // In "cheddar cheese" and "Cheese, cheddar", it is the cheddar that says what the food is.
  if (marks[head] === '~') head += head === 0 ? 1 : -1;
  const costs = terms.map((term, at) => {
    if (marks[at] === '?') return CHATTER.has(term) ? 0 : -SAID.keyword;
    if (marks[at] === '~') return UNSAID.descriptor;
    return terms.indexOf(term) < at ? UNSAID.nothing : unsaidCost(terms, at, head);
  });
  const unsaid = costs.reduce((sum, cost) => (cost > 0 ? sum + cost : sum), 0);
  // Thousands of these are kept, and a copy has none of the spare room that `push` leaves.
  return {
    terms: terms.slice(),
    links: links.slice(),
    clauses: clauses.slice(),
    costs,
    head,
    unsaid,
  };
}

/** What it costs for a word to follow the last one matched, and be the name's term at `to`. */
function joinCost(match, word, to) {
  const { last: from, link } = match;
  const { terms, links, clauses, head } = match.name;
  const isBetweenFoods = match.hasFood && word.isFood;
  const isOneClause = clauses[from] === clauses[to];
  const inName = isOneClause ? '' : links[clauses.indexOf(Math.max(clauses[from], clauses[to]))];
  const isJoined = inName === '+' || inName === '&';
  const isAsNamed =
    to > from && (link === inName || (isJoined && (link === 'and' || link === 'with')));
  // "A crisp apple" is no apple crisp.
  if (from === head && !match.hasFood && !link && word.isFood && !isAsNamed) return JOINED.wrongly;
  if (!isBetweenFoods) return isAsNamed ? 0 : link ? JOINED.loosely : JOINED.alike;
  if (isAsNamed) return 0;

  const isAfterHead = from === head;
  const isFilling = FILLED_DISHES.has(terms[head]) && to !== head;
  // "Cheese bread" is "Bread, cheese", but "bread cheese" and "yogurt strawberries" are lists.
  if (link === '')
    return (isAfterHead && !isJoined && !isFilling) || (inName === '&' && to < from && !isFilling)
      ? JOINED.oddly
      : JOINED.alike * 2;
  if (link === ',') return inName && to > from && !isAfterHead ? JOINED.loosely : JOINED.wrongly;
  if (link === 'with' && isFilling) return JOINED.loosely;
  // "Leek and potato soup" is "potato leek soup", but "apple and juice" is no apple juice.
  return isAfterHead || to === head ? JOINED.wrongly : JOINED.loosely;
}

/**
 * A match of no words yet. Its `cost` falls as words of the name are said. `unmatched` is the cost of
 * her words that the name lacks, and `mismatch` all that no further word can make good.
 */
export const emptyMatch = (name) => ({
  name,
  cost: name.unsaid,
  unmatched: 0,
  mismatch: 0,
  places: [],
  last: -1,
  link: '',
  hasFood: false,
});

/** The first place of one of `terms` in the name that no word has taken, after the last if it can. */
function freePlace({ name, places, last }, terms) {
  for (const term of terms) {
    const next = name.terms.indexOf(term, last + 1);
    const place = next < 0 ? name.terms.indexOf(term) : next;
    if (place >= 0 && !places.includes(place)) return place;
  }
  return -1;
}

/**
 * Adds a typed word to a match. A word has the `terms` that it may be, its own first, the `link`
 * before it ('', ',', 'and' or 'with'), whether it `isFood`, and the cost of leaving it `unmatched`.
 */
export function extend(match, word) {
  const { name } = match;
  const place = freePlace(match, word.terms);
  match.places.push(place);
  match.link = word.link || match.link;
  if (place < 0) {
    match.unmatched += word.unmatched;
    match.mismatch += word.isFood ? Infinity : word.unmatched;
    return;
  }
  const misfit =
    (name.terms[place] === word.terms[0] ? 0 : SAID.alike) +
    (match.last < 0 ? 0 : joinCost(match, word, place));
  match.mismatch += misfit;
  match.cost += misfit - name.costs[place];
  // A link stands until the next food: in "rice and fried egg" it is between the rice and the egg.
  if (word.isFood || !match.hasFood || name.clauses[place] !== name.clauses[match.last]) {
    match.last = place;
    match.link = '';
  }
  match.hasFood ||= word.isFood;
}
