// A set of foods with its word index. The table, her own foods and foods from the server are each one.
import QuickLRU from 'quick-lru';
import { memoize } from '../memoize/index.js';
import { foodOfOwn } from './items.js';
import { ALIKE } from './lexicon/foodWords.js';
import { indexedName, indexOf } from './names.js';
import { weighedName } from './score.js';
import { inAny } from './sets.js';
import { isIn, placeOf } from './sorted.js';
import { phoneTable } from './table.js';
import { capitalised, isCjk, termsOf } from './words.js';

const MAX_SLANG_LENGTH = 5;
const NAMES_CACHED = 2000;
const UNUSED = { first: Number.MAX_SAFE_INTEGER, size: 0 };
const NONE = new Set();

function rememberedNames(namesOfTerm) {
  const known = memoize((term) => {
    const names = namesOfTerm(term);
    return names.size > 0 && names;
  });
  return (term) => known(term) || NONE;
}

export function catalogueOf({ terms, phrases, postingsAt, usageAt, nameAt, foodAt }) {
  /** The numbers of the names that have this term, likeliest first. */
  const namesWith = rememberedNames((term) => {
    const place = placeOf(terms(), term);
    return terms()[place] === term ? new Set(postingsAt(place)) : NONE;
  });
  const usageOf = memoize((term) => {
    const place = placeOf(terms(), term);
    return { term, ...(terms()[place] === term ? usageAt(place) : UNUSED) };
  });
  const weighedAt = memoize(
    (number) => {
      const { row, written, rarity, terms: said } = nameAt(number);
      return Object.assign(weighedName(said), { rarity, written, food: () => foodAt(row) });
    },
    new QuickLRU({ maxSize: NAMES_CACHED }),
  );
  return {
    terms,
    nameAt: weighedAt,
    knows: memoize((term) => isIn(terms(), term) || isIn(terms(), `?${term}`)),
    namesWith,

    /** Those, and the names that have it as a keyword or have a word that will do for it. */
    namesLike: rememberedNames((term) =>
      inAny([term, `?${term}`, ...(ALIKE.get(term) ?? [])].map(namesWith)),
    ),

    /** Some of many terms: those in the likeliest names, and those in the most names. */
    commonest(some, count) {
      if (some.length <= count) return some;
      const top = (order) =>
        some
          .map(usageOf)
          .sort(order)
          .slice(0, count / 2);
      const chosen = [...top((a, b) => a.first - b.first), ...top((a, b) => b.size - a.size)];
      return chosen.map(({ term }) => term);
    },

    /** Looks up words joined without spaces: the `whole` name that they are, and whether one `goesOn`. */
    phrase(key) {
      const line = phrases()[placeOf(phrases(), key)] ?? '';
      if (!line.startsWith(`${key} `)) return { goesOn: line.startsWith(key) };
      const [, number, ...lengths] = line.split(' ');
      let end = 0;
      const words = [...lengths, key.length].map((length) => key.slice(end, (end += +length)));
      return { goesOn: true, whole: { words, name: () => weighedAt(+number) } };
    },
  };
}

const namesOf = memoize((food) => food.names.map(indexedName), new WeakMap());

function catalogueOfFoods(foods) {
  const names = foods
    .flatMap((food, row) =>
      namesOf(food).map(({ terms, phrase }, written) => {
        return { terms, phrase, row, written, rarity: food.rarity };
      }),
    )
    .sort((a, b) => a.terms.length - b.terms.length);
  const { terms, postings, phrases } = indexOf(names);
  return catalogueOf({
    terms: () => terms,
    phrases: () => phrases,
    postingsAt: (place) => postings[place],
    usageAt: (place) => ({ first: postings[place][0], size: postings[place].length }),
    nameAt: (number) => names[number],
    foodAt: (row) => foods[row],
  });
}

const ownFood = memoize(foodOfOwn, new WeakMap());
const ownCatalogue = memoize((records) => catalogueOfFoods(records.map(ownFood)), new WeakMap());
const onlineCatalogue = memoize(catalogueOfFoods, new WeakMap());
const table = catalogueOf(phoneTable);

/** Works out the terms of some of her foods ahead of a search, which then has less to do. */
export const prepareOwnFoods = (records) => records.map(ownFood).forEach(namesOf);

/** Her own foods, the table, and foods from the server. An index lasts as long as its array does. */
export const cataloguesWith = ({ ownFoods = [], onlineFoods = [] } = {}) => [
  ...(ownFoods.length > 0 ? [ownCatalogue(ownFoods)] : []),
  table,
  ...(onlineFoods.length > 0 ? [onlineCatalogue(onlineFoods)] : []),
];

export const nameCalled = (name) => table.phrase(termsOf(name).join('')).whole?.name();

/** The table's everyday food that goes by exactly this name. */
export const foodCalled = (name) => nameCalled(name)?.food();

/** What to call a food that was found by this name: Quavers, not Wotsits, but not slang or pinyin. */
export function titleOf(name) {
  const food = name.food();
  const written = food.names[name.written] ?? food.name;
  const isSlang = written.length <= MAX_SLANG_LENGTH && /^[a-z]/.test(written) && !isCjk(written);
  return isSlang && !food.own ? food.name : capitalised(written);
}
