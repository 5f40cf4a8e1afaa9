import { termSet } from '../words.js';

/** Words that tie the parts of a name together: "mac and cheese", "beans on toast". */
export const JOINERS = termSet('and or with madewith on in');

/** Words that a name can gain or lose and stay the same name. */
export const PARTICLES = termSet('a an the of made from');

/** Words that describe a food without making it a different one. */
export const DESCRIPTORS = termSet(`
  raw cooked fresh freshly plain natural organic homemade regular classic original simple whole
  boiled steamed poached grilled baked roasted toasted sauteed seared stewed braised microwaved
  smoked charred wilted blanched reheated leftover frozen canned bottled boxed packaged instant
  minced overripe softened beaten rinsed trimmed
  chopped sliced diced grated shredded crumbled crushed mashed smashed melted shaved cubed peeled
  pitted drained squeezed rolled flaked ground mixed assorted ripe baby hot cold warm chilled iced
  crispy crunchy smooth soft hard firm thin thick lean boneless skinless skinon seedless spicy mild
  mature sharp strong weak salted unsalted unsweetened seasoned marinated undressed dry extra virgin
  white brown red green yellow black wild king free range runny restaurant fastfood bakery deli
  flavored vanilla crusty soaked overnight steeped pressed milled pureed halved julienned brewed
  fluffy tender juicy tangy savoury savory salty fizzy still sparkling short traditional spiced
  woodfired stonebaked cantonese japanese chinese korean thai indian mexican italian vietnamese asian taiwanese malaysian
  scrambled dark pink purple golden steaming wholesome unflavored vine roma button english
  barbecue moroccan persian lebanese nigerian viral
  lowsalt smokehouse blackened cajun heirloom grassfed artisan chunky chewy spreadable jarred powdered
  caramelized caramelised blistered spiralized shelled unpeeled deseeded quartered flaky storebought
  fivespice decaf creamy buttery crisp wholemeal multigrain granules prepackaged reconstituted enriched fortified milky frothy silky gooey sticky jammy smoky
`);

/** Words that change a food's figures, so a match that ignores one is a guess. */
export const VARIANTS = termSet(`
  fried battered breaded crumbed coated cheesy buttered glazed candied stuffed loaded dried
  sweetened sweet diet zero light lowfat nonfat reducedfat sugarfree lowsugar halfsugar quartersugar
  lowcarb lactosefree glutenfree nondairy vegan vegetarian keto protein double triple uncooked
  pickled frosted dressed fat
`);

/** Describing words that are true of a food unless its name says otherwise. */
export const ASSUMED = termSet('plain fresh regular classic simple original hot cold ripe');

/** Versions of a food that nobody means without saying so. */
export const LIGHTENED = termSet(
  'diet light lowfat nonfat reducedfat lowsugar sugarfree unsweetened decaf',
);

/** A word, and the words of a name that will do for it where no name has the word itself. */
export const ALIKE = new Map(
  Object.entries({
    nonfat: 'lowfat light reducedfat',
    lowfat: 'reducedfat light nonfat',
    reducedfat: 'lowfat light',
    light: 'reducedfat lowfat lowsugar diet',
    sugarfree: 'diet unsweetened zero',
    diet: 'sugarfree light zero',
    zero: 'diet sugarfree nonfat',
    lowsugar: 'light',
    baked: 'roasted grilled cooked',
    roasted: 'baked grilled cooked',
    grilled: 'baked roasted cooked',
    seared: 'grilled sauteed',
    steamed: 'boiled poached cooked',
    boiled: 'steamed poached cooked',
    poached: 'steamed boiled stewed',
    braised: 'stewed cooked',
    sauteed: 'cooked',
    minced: 'mince ground',
    mince: 'minced',
    breaded: 'coated battered',
    coated: 'covered',
    dipped: 'covered coated',
    covered: 'coated',
    crumbed: 'breaded coated',
    dry: 'uncooked dried raw',
    dried: 'dry',
    raw: 'uncooked dry',
    uncooked: 'dry raw',
    vegan: 'vegetarian nondairy',
    restaurant: 'fastfood',
  }).map(([term, others]) => [term, others.split(' ')]),
);

/** Foods that are weighed before they are `made` up, if the weight is no more than so many `grams`. */
export const DRY_FORMS = [
  { made: /^(?:Porridge|Overnight oats)/, grams: 90, name: 'oats' },
  {
    made: /^(?:Instant noodles|Maggi|Ramyeon|Buldak|Mi goreng)/,
    grams: 140,
    name: 'dry instant noodles',
  },
  { made: /^(?:Hot chocolate|Milo)$/, grams: 50, name: 'hot chocolate powder' },
  { made: /^Grits/, grams: 60, name: 'dry grits' },
  { made: /^Polenta/, grams: 60, name: 'dry polenta' },
  { made: /^Cream of wheat/, grams: 60, name: 'dry cream of wheat' },
  { made: /^Protein shake/, grams: 70, name: 'protein powder' },
];

/** A word that means another food when one of its cues is beside it: [word, cues, food]. */
export const SENSES = [
  ['chips', 'salsa guacamole queso chipotle', 'tortilla chips'],
  ['chips', 'bag packet pack handful dip oz sandwich sub', 'potato crisps'],
  ['beans', 'tin can toast jacket heinz nuggets fingers sausages waffles bacon', 'baked beans'],
  ['biscuit', 'gravy chicken egg sausage bacon honey mcdonalds popeyes kfc', 'buttermilk biscuit'],
  ['porridge', 'century bilis youtiao pork fish teochew floss', 'congee'],
  ['yorkie', 'gravy roast roasties beef', 'Yorkshire pudding'],
  ['fish cake', 'hoon lemak mee laksa', 'fried fish cake'],
  ['buttermilk', 'roti dal sabzi khichdi sambar thali glass', 'chaas'],
  ['cod', 'chips', 'battered cod'],
  ['pie', 'chips mash sauce', 'meat pie'],
  ['caesar', 'tablespoon teaspoon packet', 'caesar dressing'],
  ['caesar salad', '-dressing tablespoon undressed', 'undressed caesar salad'],
  ['chicken caesar salad', '-dressing tablespoon undressed', 'undressed chicken caesar salad'],
  ['chicken caesar', '-dressing undressed', 'undressed chicken caesar salad'],
  ['greek salad', 'dressing undressed vinaigrette oil', 'undressed greek salad'],
  ['cobb salad', 'dressing undressed vinaigrette ranch', 'undressed cobb salad'],
  ['turkey', 'slice sandwich wrap bagel baguette', 'deli turkey'],
  ['salmon', 'bagel benedict benny scrambled', 'smoked salmon'],
  ['ramen', 'pack packet package block', 'instant noodles'],
  ['tomato sauce', 'pie chips sausage', 'ketchup'],
  ...['hot chocolate', 'milo', 'bournvita', 'horlicks', 'ovaltine', 'nesquik'].map((drink) => [
    drink,
    'teaspoon tablespoon spoon',
    'hot chocolate powder',
  ]),
  ['cocoa', 'teaspoon tablespoon smoothie oats oatmeal banana yogurt', 'cocoa powder'],
  ['squash', 'glass pint ml', 'cordial'],
  ['pepper', 'pinch teaspoon salt cayenne', 'black pepper'],
  [
    'chili',
    'pinch teaspoon garlic ginger lime avocado fried extra noodles pav coriander mee mian sambal salt cucumber',
    'chili pepper',
  ],
  [
    'coconut milk',
    'smoothie coffee latte matcha cereal glass chia oats oatmeal',
    'coconut milk drink',
  ],
  ['chutney', 'idli dosa vada sambar uttapam upma', 'coconut chutney'],
  ['curry', 'prata canai murtabak', 'curry gravy'],
  ['fish curry', 'prata canai murtabak', 'curry gravy'],
  ['pepperoni', 'beer coke soda knots seltzer sicilian ranch', 'pepperoni pizza'],
  ['muffin', 'poached egg bacon sausage hollandaise toasted', 'English muffin'],
  ['tartare', 'fish finger chips scampi cod with', 'tartar sauce'],
  ['filter coffee', 'idli dosa vada chutney sambar upma pongal marie bath poha', 'filter kaapi'],
  ['饭团', 'familymart lawson seveneleven store', 'tuna onigiri'],
  ['sprouts', 'katori moong chaat', 'sprouts salad'],
  ['pickle', 'curd paratha dal khichdi thepla roti', 'achar'],
  ['carrot cake', 'black white hawker plate', 'fried carrot cake'],
  ['roast chicken', 'trimmings', 'Sunday roast'],
  ['roast beef', 'trimmings', 'roast beef dinner'],
  ['roast lamb', 'trimmings', 'roast beef dinner'],
  ['roast pork', 'trimmings', 'roast beef dinner'],
  ['slider', 'daves', 'hot chicken slider'],
  ['barley', 'lowsugar iced glass sugarfree hot', 'barley drink'],
  ['烧卖', '虾饺 鱼蛋 肠粉 凤爪 叉烧包', 'siu mai'],
  [
    'tea',
    'poha upma paratha thepla samosa vada khari rusk parle dosa idli pakora marie',
    'masala chai',
  ],
  ['breakfast bowl', 'egg kale quinoa halloumi bacon potato', 'halloumi stack'],
  ['brekky bowl', 'egg kale quinoa halloumi bacon potato', 'halloumi stack'],
  ['pav', 'cream berries passionfruit slice', 'pavlova'],
  ['sundae', 'tteokbokki gukbap twigim eomuk kimbap liver', 'soondae'],
  ['wrap', 'fajita', 'flour tortilla'],
  ['chai', 'oat soy skinny iced starbucks', 'chai latte'],
  ['soda', 'vodka gin wine tequila whiskey lime mint mojito aperol campari', 'soda water'],
  ['bourbon', 'tea cuppa chai 2 3 4', 'bourbon biscuit'],
  ['cranberry', 'brie turkey stuffing gravy', 'cranberry sauce'],
  ['cranberry', 'vodka gin', 'cranberry juice'],
  ['soy', 'ml smoothie alpro cereal oats latte cappuccino coffee flat chai mocha', 'soy milk'],
  ['syrup', 'latte coffee pump americano matcha', 'coffee syrup'],
  ['bubble tea', '-pearls -boba -tapioca -toppings', 'milk tea'],
  ['bolognese', 'zucchini courgetti zoodles noodles potato rice', 'bolognese sauce'],
  ['matcha', 'milk oat soy almond store starbucks', 'matcha latte'],
  ['jelly', 'pot icecream custard', 'Jello'],
  ['jelly', 'tea boba', 'grass jelly'],
  ['boba', '-pearls', 'milk tea'],
  ['boba', 'tea latte matcha', 'tapioca pearls'],
].map(([said, cues, meant]) => ({
  said: [...termSet(said)].join(' '),
  cues: termSet(cues),
  meant,
}));
