// Reads MenuStat, which lists each size of an item apart and per serving, into one food an item.
import { grouped, readCsv } from './csv.js';
import { menuGroup } from './groups.js';

const CHAIN_NAMES = {
  'Chick-Fil-A': 'Chick-fil-A',
  Dominos: "Domino's",
  "Dunkin' Donuts": 'Dunkin',
  'In-N-Out Burger': 'In-N-Out',
  'Jamba Juice': 'Jamba',
  "Moe's Southwest Grill": "Moe's",
  'Panera Bread': 'Panera',
  'Potbelly Sandwich Shop': 'Potbelly',
};
const NOT_AN_ORDER =
  /\bfor |Kid|Only|Add On|Jr Meal|^Extra (?!Value|Crispy)|Family|Catering|Party|55\+|^1\/2|Gallon|Liter/;
const SIZE =
  /^(?:Extra |X-)?(?:Small|Medium|Large|Regular|Short|Tall|Grande|Venti|Trenta|Mini|Giant|Snack Size|Cup|Bowl|Half|Full|Whole|Footlong|6 in|[\d.]+ (?:fl )?oz)(?: Iced)?$/;
const USUAL_SIZE = /medium|grande|regular|6 in|full|16 /;
const REWORDINGS = [
  [
    / w\/ (?:2%|Whole) Milk(?: & Whipped Cream)?| Blended (?:Beverage|Coffee|Creme)| Starbucks| Beverage$/g,
    '',
  ],
  [/^#\d+ |McCafe |Caffe |Teavana |^The |^Chick Fil a /i, ''],
  [/ on (?:Original|Hand Tossed) Crust/, ''],
  [/Waffle Potato/, 'Waffle'],
  [/w\/o/g, 'without'],
  [/w\//g, 'with'],
];
// Where no weight is given it is worked out from the macros, which are about this share of it.
const SOLIDS = {
  sweet: 0.7,
  bread: 0.65,
  soup: 0.15,
  cafe: 0.12,
  drink: 0.1,
  shake: 0.3,
  other: 0.42,
};
const DRINK_GRAMS = 470;
// A dish or a sweet that is listed with less than this is one wing or one doughnut hole.
const MAX_PIECE_KCAL = 140;
const SLICES_IN_A_PIZZA = 8;

function readRow(row) {
  const [, pieces, rest] = /^(?:(\d{1,2}) (?!oz|in\b|Cheese|Meat|Layer|Grain))?(.*)/.exec(row.name);
  const segments = rest.split(', ');
  const isSlice =
    /Slice|of Pizza/.test(row.serving) || /Crust/.test(rest) || /Slice$/.test(segments.at(-1));
  const size = segments
    .slice(1)
    .find((segment) => SIZE.test(segment))
    ?.toLowerCase();
  const plain = segments.filter(
    (segment, at) => at === 0 || !(SIZE.test(segment) || /^(?:1 )?Slice$/.test(segment)),
  );
  let name = REWORDINGS.reduce((text, [from, to]) => text.replace(from, to), plain.join(', '));
  if (/6 in|footlong/.test(size) && !/Sub|Flatbread/.test(name)) name += ' Sub';
  if (/Crust/.test(rest) && !/Pizza|Crusted/.test(name))
    name = name.replace(/(?= on )|$/, ' Pizza');
  return {
    ...row,
    name,
    size,
    pieces: Number(pieces),
    isSlice: isSlice && /Pizza/.test(name) && row.kcal < 600,
  };
}

function gramsOf(row, group) {
  const given = Number(row.serving_g) || Number(/^(\d+) mL/.exec(row.serving)?.[1]);
  const solids = Number(row.protein_g) + Number(row.carbs_g) + Number(row.fat_g);
  if (given >= solids) return given;
  if (/cafe|drink/.test(group)) return Math.max(DRINK_GRAMS, solids / SOLIDS.shake);
  return Math.max(
    10,
    solids / (/salad/i.test(row.name) ? SOLIDS.soup : (SOLIDS[group] ?? SOLIDS.other)),
  );
}

function menuFood(sizes) {
  sizes.sort((a, b) => a.kcal - b.kcal);
  const row =
    sizes.find(({ size }) => USUAL_SIZE.test(size)) ?? sizes[Math.floor((sizes.length - 1) / 2)];
  const group = menuGroup(row.name);
  const grams = Math.round(gramsOf(row, group));
  // Another size weighs what gives its own energy at this size's figures.
  const weightOf = (other) =>
    row.kcal > 20 ? (grams * other.kcal) / row.kcal : gramsOf(other, group);
  const noun = row.isSlice ? ' slice' : '';
  return {
    id: `m${row.id}`,
    names: [...new Set([row.name, row.name.replace(/ (?:Sub|Pizza)$/, '')])].map(
      (name) => `${CHAIN_NAMES[row.group] ?? row.group} ${name}`,
    ),
    figures: [row.kcal, row.protein_g, row.carbs_g, row.fat_g].map(
      (value) => (100 * value) / grams,
    ),
    group,
    servingGrams: grams,
    portions: [],
    ownPortions: [
      row.pieces
        ? { label: '1 piece', grams: grams / row.pieces }
        : {
            label: `1${noun || (row.kcal < MAX_PIECE_KCAL && /dish|sweet/.test(group) ? ' piece' : ' order')}`,
            grams,
          },
      ...sizes
        .filter(({ size }) => size)
        .map((other) => ({
          label: `1 ${other.size.replace(' iced', '')}${noun}`,
          grams: weightOf(other),
        })),
      ...(row.isSlice ? [{ label: '1 whole pizza', grams: SLICES_IN_A_PIZZA * grams }] : []),
    ].filter((portion) => portion.grams >= 1 && portion.grams <= 3000),
    keywords: '',
    timesReported: 0,
    isOnAMenu: true,
  };
}

export function readMenus(folder) {
  const rows = readCsv(folder, 'menustat-foods.csv')
    .filter(({ flag, name }) => !flag && !NOT_AN_ORDER.test(name))
    .map(readRow);
  return [...grouped(rows, ({ group, name }) => `${group} ${name}`).values()].map(menuFood);
}
