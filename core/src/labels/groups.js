// Names that a label may word in any order, or several at once: juice concentrates and salts.
// Each token is given a letter for the part that it plays, and the wordings are patterns of those.
import { SWEET_FRUITS } from './lexicon/sugars.js';
import { substanceNamed } from './names.js';

const setOf = (words) => new Set(words.toLowerCase().split(' '));

const FRUITS = setOf(SWEET_FRUITS.join(' '));
const METALS = setOf(
  'sodium potassium calcium ammonium magnesium titanium disodium trisodium soda potash',
);
const OLD_NAMES = { soda: 'sodium', potash: 'potassium' };
const SHADES = setOf('red white black green yellow blood passion');
const LESS_WATER = setOf('reduced evaporated condensed boiled dehydrated dried powdered');
const WHAT_IS_LEFT = setOf('reduction powder solid crystal');
const MARK_LETTERS = { open: '(', close: ')', comma: ',', colon: ':', percent: '' };
const WORD_LETTERS = new Map(Object.entries({ and: '&', or: '&', of: 'o' }));

const CONCENTRATES = {
  trigger: /^juice$|^conc(?:entrated?)?$|^(?:de)?ionized$/,
  // F is a sweet fruit, V another food, U an unknown one, J juice, C concentrate, K concentrates
  // and D concentrated or deionised, which also leaves little but the sugar. So do R (reduced or
  // dried) and P (powder), but only of a juice.
  letterOf({ stem, kind, spelling }) {
    if (spelling === 'concentrates') return 'K';
    if (stem === 'juice') return 'J';
    if (this.trigger.test(stem)) return stem === 'concentrate' ? 'C' : 'D';
    if (LESS_WATER.has(stem)) return 'R';
    if (WHAT_IS_LEFT.has(stem)) return 'P';
    if (kind === 'description' || kind === 'number' || SHADES.has(stem)) return '';
    if (FRUITS.has(stem)) return 'F';
    return { food: 'V', unknown: 'U' }[kind];
  },
  wordings: [
    // "juice concentrates (apple, pear)", "concentrated juices of apple and pear"
    /(?:F?J[CK]|F[CK]|DF?J)(?:\([FVUJRP&,]*F[FVUJRP&,]*|[o:][FVU]+(?:[,&]+[FVU]+)*)/,
    /[CK]o[FVU]+(?:[,&]+[FVU]+)*J?/,
    // "fruit juice (apple, pear) concentrate", "concentrate (apple juice, pear juice)"
    /F?J\([FVU&,]+\)[CK]/,
    /(?<![^,(:])[CK]\([FVU]+J[FVUJ&,]*/,
    // "concentrated apple, grape and pear juice"
    /[CD](?:[FVU]+(?:(?:,[FVU]+)*,?&+[FVU]+)?)?J/,
    // "apple, grape, pear juice concentrates"
    /(?:F,)+FJK/,
    // "apple and pear juice concentrates", "grape juice (concentrated)"
    /(?:(?:F,)*[FV]+,?&+)?[FVU]*(?:\(?J\(?[CKD]|J,[CD](?![FVUJ]))/,
    /(?:(?:F,)*F,?&+)?F[CK]/,
    // "reduced grape juice", "apple juice powder", "pear juice (evaporated)", "reduction of fig juice"
    /(?:R|Po)U?F+(?:&F+)?J[CKP]?|(?:F&)?F+J(?:P|\(R\))/,
  ],
  substancesIn(parts, before) {
    const fruits = parts.filter(({ letter }) => letter === 'F').map(({ stem }) => stem);
    const named = fruits.filter((fruit) => fruit !== 'fruit');
    const isSweet = fruits.length > 0 || !parts.some(({ letter }) => letter === 'V');
    const isMonkFruit = [before, ...parts].some((part) => part?.stem === 'monk');
    const kinds = named.length === 0 && isSweet && !isMonkFruit ? ['fruit'] : named;
    return kinds.map((fruit) => substanceNamed([fruit, 'juice', 'concentrate']));
  },
};

const SALTS = {
  trigger: /ium$|^soda$|^potash$/,
  // M is a metal and A what is left of the acid.
  letterOf({ stem, kind }) {
    if (METALS.has(stem)) return 'M';
    return kind === 'food' && /(?:[ai]te|ide)$/.test(stem) ? 'A' : undefined;
  },
  wordings: [
    // "carbonates of ammonium and sodium", "nitrates (sodium, potassium)"
    /A(?:&A)?oM(?:(?:,M)*,?&+M(?!A))?/,
    /A\(M(?:[,&]+M)*(?=\))/,
    // "sodium and potassium nitrates", "sodium nitrite and nitrate"
    /(?:M,)*M,?&+MA|MA&+A(?!o)/,
  ],
  substancesIn(parts) {
    const stems = (wanted) =>
      parts.filter(({ letter }) => letter === wanted).map(({ stem }) => OLD_NAMES[stem] ?? stem);
    return stems('M').flatMap((metal) => stems('A').map((acid) => substanceNamed([metal, acid])));
  },
};

function groupsOf(grammar, tokens) {
  if (!tokens.some(({ stem }) => grammar.trigger.test(stem))) return [];
  const parts = tokens
    .map(({ mark, stem, ...word }, at) => {
      const letter =
        MARK_LETTERS[mark] ?? WORD_LETTERS.get(stem) ?? grammar.letterOf({ stem, ...word });
      return { at, stem, letter: letter ?? '.' };
    })
    .filter(({ letter }) => letter);
  const anyWording = new RegExp(grammar.wordings.map(({ source }) => source).join('|'), 'g');
  const letters = parts.map(({ letter }) => letter).join('');
  return [...letters.matchAll(anyWording)].map(({ 0: { length }, index }) => {
    const own = parts.slice(index, index + length);
    const substances = grammar.substancesIn(own, parts[index - 1]).filter(Boolean);
    return { from: own[0].at, to: own.at(-1).at, substances };
  });
}

/** The groups among `tokens`, as `{ to, substances }` by the index of their first token. */
export const groupsIn = (tokens) =>
  new Map(
    [CONCENTRATES, SALTS]
      .flatMap((grammar) => groupsOf(grammar, tokens))
      .filter(({ substances }) => substances.length > 0)
      .map((group) => [group.from, group]),
  );
