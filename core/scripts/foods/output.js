// The text of a generated table, which src/nutrition/table.js reads back.
import { pinyin } from 'pinyin-pro';
import { SELLERS } from '../../src/nutrition/lexicon/sellers.js';
import { CHATTER } from '../../src/nutrition/lexicon/chatter.js';
import { AISLES } from '../../src/nutrition/lexicon/dishes.js';
import { DESCRIPTORS } from '../../src/nutrition/lexicon/foodWords.js';
import { indexedName, indexOf, isLink } from '../../src/nutrition/names.js';
import { weighedName } from '../../src/nutrition/score.js';
import { isEnglishWord } from '../../src/nutrition/spelling.js';
import { termsOf } from '../../src/nutrition/words.js';
import { roundToTenth } from '../../src/units/index.js';
import { textModule } from '../textModule.js';
import { orderedPortions } from './portions.js';

const HEADING =
  'Written by core/scripts/foods/build.js. docs/credits.md names the sources and their licences.';
const MAX_KEYWORDS = 12;
const MAX_NOTE_WORDS = 3;
const MIN_PINYIN_LENGTH = 6;
const RARITY = {
  everyday: 0,
  menu: 0.1,
  other: 0.2,
  unmeasured: 0.26,
  online: 0.45,
  note: 0.25,
  perHalving: 0.012,
  halvings: 14,
};
// A dish has no count of reports. It ranks with an everyday food that was reported this often.
const DISH_REPORTS = 6;

function rarityOf({ portions, isEveryday, isOnAMenu, onPhone, timesReported = DISH_REPORTS }) {
  const kind =
    (isEveryday && 'everyday') ||
    (isOnAMenu && 'menu') ||
    (!onPhone && 'online') ||
    (portions.length > 1 ? 'other' : 'unmeasured');
  return RARITY[kind] + RARITY.perHalving * (RARITY.halvings - Math.log2(1 + timesReported));
}

const wordsOf = (text = '') => indexedName(text).terms.filter((term) => /^[a-z]{3,}$/.test(term));

const inPinyin = (name) =>
  /^\p{Script=Han}{2,}$/u.test(name)
    ? pinyin(name, { toneType: 'none', separator: '' }).replace(/ü/g, 'u')
    : '';

/** A source's note with a word that no name has, a brand above all, is one more name: "Chianti". */
function withNotedNames(foods) {
  const named = new Set(
    foods.flatMap((food) => wordsOf([...food.names, food.description].join(', '))),
  );
  const isNew = (term) =>
    term.length > 3 &&
    !named.has(term) &&
    !isEnglishWord(term) &&
    !CHATTER.has(term) &&
    !SELLERS.has(term);
  return foods.map((food) => {
    const notes = food.keywords
      .split(';')
      .map((note) => note.replace(/,.*/, '').trim())
      .filter((note) => termsOf(note).length <= MAX_NOTE_WORDS && wordsOf(note).some(isNew));
    return { ...food, names: [...food.names, ...notes], notesFrom: food.names.length };
  });
}

/** A food is found by its names, by the pinyin of the Chinese ones, and by its source's description. */
function namesOf(food, row, everyday) {
  const rarity = rarityOf(food);
  const unwritten = food.names.length;
  // A name that is only a part of the first is shown as the first: "red lentils" as "Dry red lentils".
  const written = food.names.map(indexedName).map((name, at, [first]) => ({
    ...name,
    isTaken: food.takenNames?.includes(food.names[at]),
    written: name.terms.every((term) => first.terms.includes(term)) ? 0 : at,
  }));
  const spelt = food.names
    .map(inPinyin)
    .filter((word) => word.length >= MIN_PINYIN_LENGTH && !isEnglishWord(word))
    .filter((word) => !everyday.has(word))
    .map((word) => ({ ...indexedName(word), written: unwritten }));

  // The survey's "NS as to fat" says nothing of the food, so its words are only keywords.
  const unspecified = food.description?.match(/NS as to [^,]*|NFS/g)?.join(' ') ?? '';
  const { terms } = food.description
    ? indexedName(food.description.replace(/,? (?:NS as to [^,]*|NFS)/g, ''))
    : written[0];
  const notes = wordsOf(food.keywords).filter(
    (term) => !terms.includes(term) && !CHATTER.has(term) && !SELLERS.has(term),
  );
  const keywords = [...termsOf(unspecified), ...[...new Set(notes)].slice(0, MAX_KEYWORDS)];
  const described = {
    terms: [...terms, ...keywords.map((term) => `?${term}`)],
    written: unwritten,
  };
  const distinct = new Map();
  for (const name of [...written, ...spelt, described]) {
    const isNote = name.written >= food.notesFrom && name.written < unwritten;
    const isTaken =
      name.isTaken || (name === described && (everyday.get(terms.join('')) ?? food.id) !== food.id);
    if (!isTaken && name.terms.length > 0 && !distinct.has(String(name.terms)))
      distinct.set(String(name.terms), {
        ...name,
        row,
        rarity: rarity + (isNote ? RARITY.note : 0),
        phrase: food.isEveryday && !isNote ? name.phrase : undefined,
      });
  }
  return [...distinct.values()];
}

/** The words for what a food is made of, whichever of its names she uses. */
function partsOf({ parts, description, names, isEveryday }) {
  const named = isEveryday && names.length > 1 ? wordsOf(names[0]) : [];
  const described = isEveryday
    ? wordsOf(description?.replace(/(?:NS as to|excluding|other than) .*/, ''))
    : [];
  return [...new Set([...named, ...(parts ?? described)])].filter(
    (term) => !DESCRIPTORS.has(term) && !CHATTER.has(term),
  );
}

/** The word that goes without saying after a food of one word: "cheese" for cheddar. */
function impliedWords(foods) {
  const implied = new Map();
  for (const { names, description = '' } of foods.filter(({ isEveryday }) => isEveryday)) {
    const all = names.map(termsOf);
    const [aisle, kind] = description.split(', ').map(termsOf);
    for (const [word] of all.filter(({ length }) => length === 1)) {
      const pair = all.find(
        (terms) => terms.length === 2 && terms[0] === word && AISLES.has(terms[1]),
      );
      const after = pair?.[1] ?? (String(kind) === word && aisle.length === 1 && aisle[0]);
      if (after) implied.set(word, after);
    }
  }
  return implied;
}

// A name's numbers are in base 36, and its terms are their places in the list of terms.
const packed = (number) => number.toString(36);

const numbered = (list) => new Map([...new Set(list)].map((each, at) => [each, at]));

export function tableModule(unsorted) {
  const foods = withNotedNames(unsorted)
    .map((food) => ({ ...food, portions: orderedPortions(food) }))
    .sort((a, b) => (`${a.id}|` < `${b.id}|` ? -1 : 1));
  const labels = numbered(foods.flatMap(({ portions }) => portions.map(({ label }) => label)));
  const portionsText = ({ portions }) =>
    portions
      .map(({ label, grams }) => `${labels.get(label)}=${roundToTenth(grams) || 0.1}`)
      .join(';');
  const portionSets = numbered(foods.map(portionsText));
  const groups = numbered(foods.map(({ group }) => group));
  const rows = foods.map((food) =>
    [
      food.id,
      food.names.join(';'),
      food.figures.map(roundToTenth).join(' '),
      Math.max(1, Math.round(food.servingGrams)),
      portionSets.get(portionsText(food)),
      groups.get(food.group),
      Math.round(100 * rarityOf(food)),
      partsOf(food).join(' '),
    ].join('|'),
  );

  // The survey's "Coconut milk" is the drink, but we have given that name to the tinned kind.
  const everyday = new Map(
    unsorted
      .filter(({ isEveryday }) => isEveryday)
      .flatMap(({ id, names, takenNames = [] }) =>
        names
          .filter((name) => !takenNames.includes(name))
          .map((name) => [indexedName(name).terms.join(''), id]),
      ),
  );
  const implied = impliedWords(foods);
  const marked = (term, at, terms) => {
    const kind =
      at === 0 && terms[1] === ',' && !/^[a-z]/.test(terms[3] ?? '') ? terms[2] : terms[at - 1];
    return implied.get(kind) === term ? `~${term}` : term;
  };
  const names = foods
    .flatMap((food, row) => namesOf(food, row, everyday))
    .map((name) => ({
      ...name,
      terms: name.terms.map(marked),
      cost: weighedName(name.terms).unsaid + 2 * name.rarity,
    }))
    .sort((a, b) => a.cost - b.cost);
  const { terms, postings, phrases } = indexOf(names);
  const places = numbered(terms);
  const packedTerm = (term) =>
    isLink(term) ? term : term.replace(/[^~].*/, (word) => packed(places.get(word)));
  const lists = {
    GROUPS: [...groups.keys()],
    LABELS: [...labels.keys()],
    PORTION_SETS: [...portionSets.keys()],
    ROWS: rows,
    NAMES: names.map((name) =>
      [name.row, name.written, Math.round(100 * name.rarity)]
        .map(packed)
        .concat(name.terms.map(packedTerm))
        .join(' '),
    ),
    TERMS: terms,
    POSTINGS: postings.map((numbers) =>
      numbers.map((number, at) => number - (numbers[at - 1] ?? 0)).join(),
    ),
    PHRASES: phrases,
  };
  return textModule(HEADING, lists);
}
