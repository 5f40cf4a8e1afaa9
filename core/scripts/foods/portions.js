// Picks a food's household portions. The first is always what a bare number counts: "2 eggs".

const SURVEY_ONLY =
  /guideline|(?:cubic|surface|linear) inch|not specified|(?<!slice, crust )not eaten|school|child|100 calorie|with ice|^skin|^topping|(?:dry|raw|shell|unpopped).*yield|^1 (?:oz|lb)\b|^1 serving \d|NLEA|RACC|microwav|Keurig|Spaghettio/i;
const BRANDED = /[A-Z]/;
const MEASURE = /\b(?:cup|tablespoon|teaspoon|fl oz|quart|dash)\b/;
const ODD_SIZE =
  /small|large|mini|thin|thick|bite|snack|fun|king|jumbo|tiny|baby|cocktail|sharing|personal|popcorn|curd|half|^1\/2/;
const PART = /slice|piece|chunk|wedge|ring|strip|stick|section|cube|floret|leaf/;
const PACKAGING = /bag|pack|carton|container|pouch|box|tub|jar|\bcan\b|bottle|order|tray|sleeve/;
const FEEDS_SEVERAL =
  /pizza|loaf|baguette|\bpie\b|\bcake$|whole fish|melon|head|pot$|lasagna|quiche|moussaka|cornbread|roast/;
const WHOLE_ONE = /^1 (?:medium|regular|fruit|whole|egg|sandwich|drink|glass)\b/;

// The sources weigh servings. These are the packs that shops sell, for "half a pack of digestives".
const PACKS = [
  [/^sweet .*(?:biscuit|cookie|oreo|shortbread|custard cream|jaffa)/i, 'large pack', 250],
  [/^sweet .*(?:gummy|sweets|skittles|m&m|maltesers|licorice)/i, 'large bag', 150],
  [/^sweet (?:milk|dark|white) chocolate$/i, 'large bar', 110],
  [/^snack .*cracker/i, 'large pack', 200],
  [/^sauce (?:pesto|salsa|guacamole)/i, 'jar', 190],
  [/^(?:sauce .*sauce|nut .*butter|sugar (?:nutella|jam|honey))$/i, 'jar', 350],
  [/^vegetable (?:spinach|kale|arugula|salad leaves|watercress)$/i, 'bag', 120],
  [/^vegetable (?:broccoli|cauliflower)$/i, 'head', 350],
  [/^grain (?:\w+ )?(?:rice|quinoa)$/i, 'pouch', 250],
  [/^fish smoked salmon$/i, 'pack', 100],
  [/^cheese (?:camembert|brie)$/i, 'whole', 250],
  [/^fruit watermelon$/i, 'whole', 2500],
];

const WHOLE_CAKE_GRAMS = 900;

const LABEL_REWORDINGS = [
  [/\((?:\.?\d[\d.]* fl oz)[^)]*\)|\([^)]*\)?/g, ''],
  [/,? (?:NFS|NS as to \w+|any (?:size|cut)|yields)/g, ''],
  [/small\/regular|medium or regular|medium\/regular(?:\/sandwich size)?/, 'medium'],
  [/regular\/large|regular or small|regular\/thin|small or medium/, 'regular'],
  [/thin\/very thin/, 'thin'],
  [/single serving /, ''],
  [/\btbsp\b/i, 'tablespoon'],
  [/\btsp\b/, 'teaspoon'],
  [/slice, crust not eaten/, 'crustless slice'],
  // A label is shown even to someone who hides calorie numbers.
  [/100-calorie package/, 'portion pack'],
  [/floweret/, 'floret'],
  [/,? without refuse/, ''],
  [/\bitem\b/, 'piece'],
  [/prepackaged single serving/, 'mini box'],
  [/Bagel Thin|Naan|Potato|Belgian|French|English/, (word) => word.toLowerCase()],
  [/miniature(?:\/bite size)?/, 'mini'],
  [/fun\/snack size/, 'fun size'],
  [/pouch\/regular size/, 'regular pack'],
  [/large\/king size/, 'king size'],
  [/small\/medium/, 'medium'],
  [/(?<=[a-z]) ?\/ ?(?=[a-z])/gi, ' or '],
  [/\s+(?=[ ,]|$)/g, ''],
];

/** How unlikely it is that "one" of the food means this portion. */
function oddness({ label, grams, isTypical }, name, servingGrams) {
  const fromServing = Math.abs(Math.log(grams / servingGrams));
  const isNamesake = name.toLowerCase().includes(label.split(' ').at(-1).replace(/y$/, ''));
  return (
    (ODD_SIZE.test(label) ? 3 : 0) +
    (FEEDS_SEVERAL.test(label) ? 5 : 0) +
    (PACKAGING.test(label) ? 2.5 + 2 * fromServing : 0) +
    (PART.test(label) && !isTypical ? 1.5 : 0) -
    (isTypical || isNamesake || WHOLE_ONE.test(label) ? 1 : 0) +
    fromServing / 4
  );
}

const withoutRepeats = (portions) =>
  portions.filter(({ label }, at) => portions.findIndex((other) => other.label === label) === at);

export const householdPortions = (listed) =>
  listed
    .filter(({ label, grams }) => grams > 0 && !SURVEY_ONLY.test(label))
    .map(({ label, grams }) => ({
      label: LABEL_REWORDINGS.reduce((text, [from, to]) => text.replace(from, to), label),
      grams,
      isTypical: /NFS|NS as to|any (?:size|cut)|standard/.test(label),
    }))
    .filter(
      ({ label, grams }) =>
        /^1 [a-z\d].{0,36}$/.test(label) && !BRANDED.test(label) && grams <= 3000,
    );

function withCountedFirst({ names: [name], group, portions, servingGrams }) {
  // A chain's "medium" drink is half a litre or more, which is not what "a latte" means.
  const isDrink = /drink|cafe|shake/.test(group);
  const ranked = portions
    .filter(({ label, grams }) => !MEASURE.test(label) && !(isDrink && grams !== servingGrams))
    .map((portion) => ({ ...portion, oddness: oddness(portion, name, servingGrams) }))
    .sort((a, b) => a.oddness - b.oddness);
  const counted = ranked[0]?.oddness < 3 ? ranked[0] : { label: '1 serving', grams: servingGrams };
  // Where sizes share a label, such as three cans, the likeliest stands for them all.
  const likeliest = (portion) => ranked.find(({ label }) => label === portion.label) ?? portion;
  return withoutRepeats([counted, ...portions.map(likeliest)]);
}

/** Portions given in everydayFoods.csv come before the source's, and replace their namesakes. */
export function orderedPortions({ ownPortions = [], ...food }) {
  const [counted, ...rest] = withCountedFirst(food);
  const isACutCake = /cake$/i.test(food.names[0]) && /slice/.test(ownPortions[0]?.label);
  const packs = [...PACKS, ...(isACutCake ? [[/^sweet/, 'whole', WHOLE_CAKE_GRAMS]] : [])]
    .filter(([name]) => food.isEveryday && name.test(`${food.group} ${food.names[0]}`))
    .map(([, label, grams]) => ({ label: `1 ${label}`, grams }));
  if (ownPortions.length === 0 || MEASURE.test(ownPortions[0].label))
    return withoutRepeats([counted, ...ownPortions, ...rest, ...packs]);
  return withoutRepeats([
    ...ownPortions,
    ...[counted, ...rest].filter(({ label }) => label !== '1 serving'),
    ...packs,
  ]);
}
