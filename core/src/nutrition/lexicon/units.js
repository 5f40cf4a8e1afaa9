import { KJ_PER_KCAL } from '../../units/index.js';
import { stemOf, termSet } from '../words.js';

const byTerm = (entries) =>
  new Map(Object.entries(entries).map(([word, value]) => [stemOf(word), value]));

const numbered = (words, valueOf) => words.split(/\s+/).map((word, at) => [word, valueOf(at)]);

export const NUMBER_WORDS = new Map([
  ...numbered(
    `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen`,
    (at) => at + 1,
  ),
  ...numbered('twenty thirty forty fifty sixty seventy eighty ninety', (at) => 20 + at * 10),
]);
export const MULTIPLIERS = byTerm({ dozen: 12, hundred: 100, thousand: 1000 });
export const FRACTIONS = byTerm({ half: 1 / 2, third: 1 / 3, quarter: 1 / 4, eighth: 1 / 8 });
export const LOOSE_COUNTS = byTerm({ couple: 2, pair: 2, few: 3, several: 4 });

/** `labels` are the words that mark the size in a portion; `factor` serves where none does. */
export const SIZES = byTerm({
  mini: { labels: ['mini', 'small'], factor: 0.4 },
  funsize: { labels: ['funsize', 'mini', 'small'], factor: 0.4 },
  silverdollar: { labels: ['silverdollar', 'mini'], factor: 0.4 },
  tiny: { labels: ['tiny', 'mini', 'small'], factor: 0.5 },
  small: { labels: ['small'], factor: 0.75 },
  little: { labels: ['small'], factor: 0.6 },
  thin: { labels: ['thin'], factor: 0.7 },
  crustless: { labels: ['crustless'], factor: 0.8 },
  medium: { labels: ['medium', 'regular'], factor: 1 },
  regular: { labels: ['regular', 'medium'], factor: 1 },
  whole: { labels: ['whole', 'fruit'], factor: 1 },
  sixinch: { labels: ['sixinch'], factor: 1 },
  single: { labels: [], factor: 1 },
  level: { labels: [], factor: 1 },
  thick: { labels: ['thick'], factor: 1.4 },
  large: { labels: ['large'], factor: 1.25 },
  big: { labels: ['large'], factor: 1.3 },
  generous: { labels: ['large'], factor: 1.3 },
  heaped: { labels: [], factor: 1.4 },
  heaping: { labels: [], factor: 1.4 },
  jumbo: { labels: ['jumbo', 'large'], factor: 1.5 },
  huge: { labels: ['jumbo', 'large'], factor: 1.6 },
  massive: { labels: ['jumbo', 'large'], factor: 1.6 },
  giant: { labels: ['jumbo', 'large'], factor: 1.6 },
});

export const ENERGY_UNITS = byTerm({ kcal: 1, kj: 1 / KJ_PER_KCAL });

export const MACROS = byTerm({
  protein: 'proteinG',
  carb: 'carbsG',
  carbohydrate: 'carbsG',
  fat: 'fatG',
});

/** A number before one of these is no amount of food. */
export const OTHER_UNITS = termSet(`
  cm inch am pm o oclock hour hr min minute day week year km k mile step rs rupee dollar quid cent yen
  topping filling layer st nd rd th
`);

export const ML = { cup: 236.6, floz: 29.57, tablespoon: 14.79, teaspoon: 4.93 };

const PACKET = { labels: ['packet', 'pack', 'package', 'bag', 'pouch', 'container'], servings: 1 };
const POT = { labels: ['container', 'tub'], servings: 1 };
// A tin of beans or vegetables is drained.
const CAN = { labels: ['can'], grams: 240, ml: 330, ofADish: 400 };
const SPOON = { labels: ['spoon', 'tablespoon'], ml: ML.tablespoon, ofADish: 20, loose: true };
const SERVING = { labels: [], servings: 1, loose: true };

/**
 * An `exact` unit is a weight or a volume. Any other is first looked for among the food's own
 * portions, by its name and then its `labels`; failing that it is so many `grams`, `ml` or
 * `servings`, or else one piece, and may weigh more `ofADish`. A `loose` unit makes the item a guess.
 * Said with no food, a unit may be `of` one.
 */
export const UNITS = byTerm({
  g: { exact: true, grams: 1 },
  mg: { exact: true, grams: 0.001 },
  kg: { exact: true, grams: 1000 },
  oz: { exact: true, grams: 28.35 },
  lb: { exact: true, grams: 453.6 },
  jin: { exact: true, grams: 500 },
  // A liang of dumplings is the weight of their flour.
  liang: { grams: 50, ofADish: 115 },
  ml: { exact: true, ml: 1 },
  cl: { exact: true, ml: 10 },
  dl: { exact: true, ml: 100 },
  l: { exact: true, ml: 1000 },
  floz: { exact: true, ml: ML.floz },
  cup: { ml: ML.cup },
  tablespoon: { ml: ML.tablespoon },
  teaspoon: { ml: ML.teaspoon },
  dessertspoon: { ml: 10 },
  spoon: SPOON,
  spoonful: SPOON,
  servingspoon: { ml: 60, loose: true },
  quart: { ml: 946 },
  pint: { ml: 568, of: 'beer' },
  schooner: { ml: 425, of: 'beer' },
  glass: { ml: 240 },
  flute: { ml: 125 },
  mug: { ml: 300 },
  tall: { ml: 355 },
  grande: { ml: 473 },
  venti: { ml: 591 },
  carafe: { ml: 500 },
  stein: { ml: 1000, of: 'beer' },
  jug: { ml: 1000 },
  pitcher: { ml: 1500 },
  bucket: { servings: 3, loose: true },
  head: {},
  trenta: { ml: 887 },
  middy: { ml: 285, of: 'beer' },
  stubby: { ml: 375, of: 'beer' },
  peg: { ml: 30 },
  katori: { ml: 150 },
  shot: { ml: 35 },
  pump: { ml: 8 },
  bottle: { ml: 500 },
  can: CAN,
  tin: CAN,
  carton: { labels: ['box', 'container'], ml: 250 },
  bowl: { ml: 350, loose: true },
  plate: { ml: 400, loose: true },
  scoop: { ml: 110 },
  handful: { ml: 100, loose: true },
  ladle: { ml: 120, loose: true },
  ladleful: { ml: 120, loose: true },
  matchbox: { grams: 30, loose: true },
  thimble: { ml: 25, loose: true },
  splash: { ml: 30, loose: true },
  gulp: { ml: 40, loose: true },
  swig: { ml: 40, loose: true },
  sip: { ml: 20, loose: true },
  dollop: { ml: 30, loose: true },
  bite: { grams: 15, loose: true },
  mouthful: { grams: 20, loose: true },
  forkful: { grams: 15, loose: true },
  glug: { ml: 15, loose: true },
  swirl: { grams: 10, loose: true },
  dab: { grams: 5, loose: true },
  touch: { grams: 5, loose: true },
  hint: { grams: 3, loose: true },
  dusting: { grams: 3, loose: true },
  scattering: { grams: 10, loose: true },
  sprinkling: { grams: 4, loose: true },
  shaving: { grams: 8, loose: true },
  knob: { grams: 10, loose: true },
  drizzle: { grams: 7, loose: true },
  squeeze: { grams: 8, loose: true },
  squirt: { grams: 10, loose: true },
  smear: { grams: 7, loose: true },
  scrape: { grams: 4, loose: true },
  sprinkle: { grams: 4, loose: true },
  dash: { servings: 0.1, loose: true },
  drop: { servings: 0.1, loose: true },
  bit: { servings: 0.7, loose: true },
  pinch: { grams: 1, loose: true },
  pat: { grams: 7 },
  square: { labels: ['piece'] },
  cube: { grams: 8 },
  clove: { grams: 3 },
  thumb: { grams: 20, loose: true },
  sprig: { grams: 1 },
  leaf: { grams: 5 },
  floret: { grams: 12 },
  slice: { labels: ['piece', 'wedge'], grams: 30 },
  corner: { servings: 0.25, loose: true },
  taste: { grams: 15, loose: true },
  nibble: { grams: 10, loose: true },
  morsel: { grams: 10, loose: true },
  lick: { grams: 5, loose: true },
  sliver: { servings: 0.4, loose: true },
  hunk: { grams: 60, loose: true },
  slab: { servings: 1.4, loose: true },
  strip: { labels: ['slice'], grams: 15 },
  wedge: { labels: ['slice'], grams: 30 },
  triangle: { labels: ['triangular', 'slice', 'wedge'] },
  chunk: { labels: ['piece'], grams: 20 },
  segment: { labels: ['section'], grams: 15 },
  stick: { labels: ['stalk', 'skewer'] },
  link: {},
  ring: { labels: ['slice', 'piece'], grams: 10 },
  sleeve: { servings: 5, loose: true },
  finger: {},
  stalk: {},
  spear: {},
  ear: {},
  sheet: {},
  fillet: {},
  bar: {},
  ball: {},
  piece: { labels: ['slice'] },
  item: {},
  skewer: { labels: ['stick', 'bunch'] },
  basket: { servings: 1 },
  stack: { servings: 1.5, loose: true },
  block: { grams: 200, loose: true },
  rack: { grams: 420, loose: true },
  row: { grams: 25 },
  footlong: { servings: 2 },
  bag: PACKET,
  pack: PACKET,
  packet: PACKET,
  package: PACKET,
  pouch: PACKET,
  box: PACKET,
  tray: PACKET,
  tube: { labels: ['pack'], grams: 160, loose: true },
  loaf: { labels: ['whole'], grams: 700, loose: true },
  grabbag: { grams: 48 },
  sharebag: { labels: ['large'], grams: 150, loose: true },
  punnet: { grams: 200, loose: true },
  pot: POT,
  tub: POT,
  jar: POT,
  container: POT,
  order: { servings: 1 },
  serving: SERVING,
  serve: SERVING,
  portion: SERVING,
  helping: SERVING,
  plateful: SERVING,
  bowlful: SERVING,
  bed: SERVING,
  mound: SERVING,
  pile: SERVING,
  heap: SERVING,
  bunch: SERVING,
  side: SERVING,
});

export const AMOUNT_TERMS = new Set(
  [NUMBER_WORDS, MULTIPLIERS, FRACTIONS, LOOSE_COUNTS, SIZES, UNITS, ENERGY_UNITS].flatMap(
    (table) => [...table.keys()],
  ),
);
