import { anyOf, normaliseText } from './patterns.js';

// Where a food usually holds something (wheat in soy sauce, fish in kimchi), it counts.
const WORDS = {
  pork: `pork, ham, bacon, gammon, prosciutto, pancetta, guanciale, chorizo, salami, pepperoni, sausage,
    lard, lardon, mortadella, nduja, hot dog, frankfurter, black pudding, char siu, carbonara`,
  beef: 'beef, steak, veal, brisket, sirloin, ribeye, oxtail, pastrami, bresaola, bolognese, hamburger',
  meat: 'meat, meatball, chicken, turkey, duck, goose, lamb, mutton, venison, rabbit, liver, poultry, gelatine?',
  fish: `fish, seafood, salmon, tuna, cod, haddock, hake, pollock, trout, mackerel, sardine, anchov(?:y|ie),
    herring, kipper, tilapia, bass, bream, halibut, plaice, snapper, swordfish, monkfish, catfish, eel,
    roe, sashimi, bonito, dashi, worcestershire, kimchi, surimi, fishcake`,
  shellfish: `shellfish, seafood, prawn, shrimp, crab, lobster, crayfish, langoustine, scampi, mussel, clam,
    oyster, scallop, squid, calamari, octopus, kimchi`,
  eggs: 'egg, yolk, omelet(?:te)?, frittata, shakshuka, quiche, mayo(?:nnaise)?, aioli, meringue, custard, carbonara',
  dairy: `dairy, milk, buttermilk, butter, ghee, cream, creme, yogh?urt, skyr, kefir, quark, labneh, whey, cheese,
    cheesy, cheddar, feta, parmesan, pecorino, mozzarella, burrata, ricotta, mascarpone, halloumi, paneer,
    brie, camembert, gouda, gruyere, emmental, gorgonzola, stilton, tzatziki, raita, pesto, custard, latte,
    chocolate`,
  gluten: `gluten, wheat, flour, bread, flatbread, crispbread, breadcrumb, panko, crouton, sourdough, baguette,
    ciabatta, bagel, bun, croissant, pastry, pitt?a, naan, chapati, tortilla, pizza, cracker, biscuit, pasta,
    spaghetti, linguine, tagliatelle, penne, fusilli, macaroni, lasagn[ae], orzo, gnocchi, noodle, udon, soba,
    ramen, dumpling, couscous, bulgur, semolina, barley, rye, spelt, farro, seitan, oat, oatmeal, granola,
    muesli, soya? sauce, teriyaki, hoisin, beer, (?:on|of|with|some|wholemeal) toast`,
  nuts: `nut, almond, cashew, walnut, pecan, pistachio, hazelnut, macadamia, peanut, praline, marzipan, nutella,
    satay, pesto`,
  soy: 'soya?, soybean, tofu, tempeh, edamame, miso, tamari, teriyaki, hoisin, gochujang',
  sesame: "sesame, tahini, hummus, houmous, halva, za'?atar, baba ganoush",
  honey: 'honey',
};

const PLANTS = 'coconut|almond|cashew|peanut|nut|oat|soya?|rice|plant|cocoa|seed';

/** Names that borrow another food's word, and what to read in their place. */
const LOOKALIKES = [
  [new RegExp(`\\b(${PLANTS}) (?:milk|butter|cream|yogh?urt)\\b`, 'g'), '$1'],
  [
    /\b(rice|corn|chickpea|lentil|almond|coconut|glass|courgette) (?:noodle|tortilla|flour|pasta|cracker)s?\b/g,
    '$1',
  ],
  [/\b(tuna|salmon|cod|pork|gammon|lamb|turkey|tofu|cauliflower) steaks?\b/g, '$1'],
  [/\b(chicken|turkey|beef|lamb) (?:sausage|bacon|ham)s?\b/g, '$1'],
  [/\b(?:butter (?:bean|lettuce)|oyster mushroom|beef tomato|egg plant|lamb'?s lettuce)/g, ''],
];

const MEATS = ['meat', 'pork', 'beef'];
const MEAT_AND_FISH = [...MEATS, 'fish', 'shellfish'];
const ANIMAL_PRODUCTS = [...MEAT_AND_FISH, 'eggs', 'dairy', 'honey'];

/** "Gluten-free pasta" and "vegan cheese" are clear of one kind, and may still hold another. */
function freeFrom(kind) {
  const claims = [
    `${MEATS.includes(kind) ? 'meat' : kind.replace(/s$/, '')} free`,
    ...(ANIMAL_PRODUCTS.includes(kind) ? ['vegan', 'plant based'] : []),
    ...(MEAT_AND_FISH.includes(kind) ? ['vegetarian', 'veggie'] : []),
  ];
  return new RegExp(`\\b(?:${claims.join('|')})(?: ${anyOf(WORDS[kind]).source})*`, 'g');
}

const KINDS = Object.keys(WORDS).map((kind) => ({
  kind,
  named: anyOf(WORDS[kind]),
  cleared: freeFrom(kind),
}));

/** Which of the records' EXCLUSIONS the foods in a text fall under. */
export function foodKindsIn(text) {
  const foods = LOOKALIKES.reduce((rest, swap) => rest.replace(...swap), normaliseText(text));
  const kinds = KINDS.filter(({ named, cleared }) => named.test(foods.replace(cleared, ''))).map(
    ({ kind }) => kind,
  );
  return kinds.some((kind) => MEATS.includes(kind)) ? [...new Set(['meat', ...kinds])] : kinds;
}

export const namesExcludedFood = (text, exclusions) =>
  foodKindsIn(text).some((kind) => exclusions.includes(kind));
