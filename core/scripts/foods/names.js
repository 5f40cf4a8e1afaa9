// Turns a source's catalogue entry, "Soup, tomato, NFS", into what people say, "Tomato soup".

import { capitalised } from '../../src/nutrition/words.js';

const REWORDINGS = [
  [/\s+/g, ' '],
  [/ ?,(?=\S)| ,|;/g, ', '],
  [/"/g, ''],
  [/ \((?:includes|may|formerly|[^)]*spp)[^)]*\)/gi, ''],
  [/,? including carrots,? broccoli, and\/or dark[- ]+green leafy/, ' (carrots or greens)'],
  [/,? excluding carr\w+, broccoli, +and(?:\/or)? dark[- ]+green leafy/, ''],
  [/, +(?:no|excluding) potatoes(?:, potatoes reported separately)?/, ''],
  [/, chicken and\/or turkey,.*(?=, no dressing)/, ''],
  [/ other than dark.green and\/or tomatoes| other than pepperoni|, excluding honey roasted/, ''],
  [/NS as to fresh, smoked or cured| or NFS/, ''],
  [/\bNS as to [^,]*|\bNFS\b/g, ''],
  [/flavors other than \w+/, 'flavored'],
  [/baked, broiled, or roasted/, 'roasted'],
  [/baked or broiled/, 'baked'],
  [/grilled without sauce/, 'grilled'],
  [/(grilled|fried|cooked|roasted) (with|no) /, '$1, $2 '],
  [/skin(?: \/ coating)? not eaten/, 'skinless'],
  [/(?:skin(?: \/ coating)?|peel) eaten/, 'skin on'],
  [/peel not eaten/, 'peeled'],
  [/lean and fat eaten/, 'with fat'],
  [/lean only eaten/, 'lean'],
  [/fast food \/ restaurant|restaurant (?:or|\/) fast food/, 'restaurant'],
  [/made from home recipe or purchased at (?:a )?bakery/, 'bakery'],
  [/(?:made )?(?:from )?home recipe/, 'homemade'],
  [/from (fast food|restaurant|frozen|canned|fresh|pre-?cooked)/, '$1'],
  [/, \d (\w+) patt(?:y|ies)/, ', $1'],
  [/ready-to-heat/, 'ready-made'],
  [/not reconstituted/, 'powder'],
  [/pre-lightened/, 'whitened'],
  [/pre-sweetened/, 'sweetened'],
  [/(tomato|soy|cream)[- ]based? sauce/g, '$1 sauce'],
  [/and\/or/g, 'or'],
  [/\d+ Calorie/, 'Lowfat'],
  [/added vegetables/, 'vegetables'],
  [/^Chicken or turkey/, 'Chicken'],
  [/chicken or turkey|(?<=with |and |sauce, )poultry/, 'chicken'],
  [/^Egg omelet or scrambled egg/, 'Omelette'],
  [/^Egg, whole/, 'Egg'],
  [/^Macaroni or noodles with cheese/, 'Mac and cheese'],
  [/^Macaroni or pasta salad/, 'Pasta salad'],
  [/^Cake or cupcake/, 'Cake'],
  [
    /^(?:Cereal or granola|Nutrition) bar \((?:General Mills |Kellogg's )?(.*?)(?: [Bb]ar)?\)/,
    '$1 bar',
  ],
  [/^Cereal or granola bar/i, 'Granola bar'],
  [/^Hot chocolate \/ cocoa/, 'Hot chocolate'],
  [/^Nutritional powder mix(?:, (?:high )?protein)?/, 'Protein powder'],
  [/^Nutritional drink or shake/, 'Nutrition shake'],
  [/^Fried (?=broccoli|cauliflower|mushrooms|green beans|eggplant|summer)/, 'Battered '],
  [/, (?:broilers? or fryers|retail parts|domesticated)| \(n x [\d.]+\)/, ''],
  [/^Egg white,? omelet, scrambled, or fried/, 'Egg white omelette'],
  [/with regular peanut butter, (?:regular jelly, )?/, ''],
  [/^Tea, hot, with milk/, 'Chai latte'],
  [/^Soybean curd/, 'Tofu'],
  [/^Summer squash, (?:yellow or )?green/, 'Zucchini'],
  [/^Classic mixed/, 'Mixed'],
  [/chocolate candy/i, 'chocolate'],
  [/prepackaged or deli, luncheon meat/, 'deli'],
  [/(nonfat|low fat) milk(?=, (?:plain|fruit|flavored))/, '$1'],
  [/wheat or cracked wheat/, 'wheat'],
  [/sour dough/, 'sourdough'],
  [/Bluberries/, 'Blueberries'],
  [/Turrnip/, 'Turnip'],
  [/Chesnut/, 'chestnut'],
  [/mulligatawany/, 'mulligatawny'],
];

const oneOf = (list) => new RegExp(`^(?:${list.trim().split(/,\s+/).join('|')})$`, 'i');

const SAYS_NOTHING = oneOf(`other, 100%, regular, regular or quick, from raw, from other sources,
  reconsi?tituted, reheated, ready-to-eat, all \\w+( varieties)?, mixed species, retail, average,
  year round average, (un)?enriched, (un)?fortified, mature seeds, fluid, commercial`);
const AISLE = oneOf('fish, spices, nuts, seeds, crustaceans, mollusks, melons, leavening agents');
const STANDS_ALONE = oneOf(`(iced )?(latte|cafe mocha), cappuccino, espresso, macchiato, brownie,
  french fries, home fries, hash brown, cola, root beer, ginger ale, cream soda, arugula`);
const FOLLOWS_THE_NAME = oneOf(`steak, chop, ribs, shortribs, brisket, tenderloin, belly, bacon,
  oxtails, roll, breast, leg, drumstick, thigh, wing, neck, back, tail, nuggets, stick, cake, cake or patty,
  ears, bones, cracklings, salad, Benedict, yolk only, white only, leaves, flour, powder`);
const PREPARATION = oneOf(`raw, cooked, baked, boiled, fried, grilled, roasted, steamed, stewed,
  sauteed, smoked, toasted, canned, dried, dry, frozen, pickled, rotisserie, ground, iced, plain`);
const JOINING_WORD =
  /\b(?:with|without|and|or|on|in|from|for|no|not|made|added|only|type|style)\b|[(\d]/i;
const PROPER = /^(?:French|Greek|Italian|Brussels|Brazil|Spanish|Canadian|Asian|Cornish|Swiss)/;

const lowered = (text) => (PROPER.test(text) ? text : text[0].toLowerCase() + text.slice(1));

function withKind(name, kind) {
  if (FOLLOWS_THE_NAME.test(kind)) return `${name} ${kind}`;
  const repeatsName = kind.toLowerCase().includes(name.toLowerCase());
  const needsNoName = STANDS_ALONE.test(kind) || (AISLE.test(name) && !PREPARATION.test(kind));
  if (repeatsName || needsNoName) return kind;
  const fitsInFront = !JOINING_WORD.test(kind) && `${kind} ${name}`.split(' ').length <= 4;
  return fitsInFront ? `${kind} ${lowered(name)}` : undefined;
}

export function spokenName(description) {
  const reworded = REWORDINGS.reduce((text, [from, to]) => text.replace(from, to), description);
  const [first, ...details] = reworded
    .split(/,(?![^(]*\))/)
    .map((part) => part.trim())
    .filter((part) => part && !SAYS_NOTHING.test(part));

  let name = first;
  if (details.length > 0 && !JOINING_WORD.test(first)) {
    const joined = /^(?:fresh|restaurant|fast food)$/.test(details[0])
      ? undefined
      : withKind(first, details[0]);
    if (joined) details.shift();
    name = joined ?? first;
    const preparation = details.findIndex((part) => PREPARATION.test(part));
    if (preparation >= 0 && !PREPARATION.test(name.split(' ')[0]))
      name = `${details.splice(preparation, 1)[0]} ${lowered(name)}`;
  }
  return [capitalised(name), ...details]
    .join(', ')
    .replace(/ +/g, ' ')
    .replace(/\b(\w+) \1\b/, '$1');
}
