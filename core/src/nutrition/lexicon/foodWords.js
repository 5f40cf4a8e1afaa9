import { termSet, termsOf } from '../words.js';

/** Words that tie the parts of a name together: "mac and cheese", "beans on toast". */
export const JOINERS = termSet('and with on in');

/** Words that a name can gain or lose and stay the same name. */
export const PARTICLES = termSet('a an the of or made from style type');

/** Words that describe a food without making it a different one. */
export const DESCRIPTORS = termSet(`
  raw cooked fresh freshly plain natural organic homemade regular classic original simple whole
  boiled steamed poached grilled baked roasted toasted sauteed seared stewed braised microwaved
  smoked charred wilted blanched reheated leftover frozen canned bottled boxed packaged instant
  chopped sliced diced grated shredded crumbled crushed mashed smashed melted shaved cubed peeled
  pitted drained squeezed rolled flaked ground mixed assorted ripe baby hot cold warm chilled iced
  crispy crunchy smooth soft hard firm thin thick lean boneless skinless skinon seedless spicy mild
  mature sharp strong weak salted unsalted unsweetened seasoned marinated undressed dry extra virgin
  white brown red green yellow black wild king free range runny restaurant bakery deli flavored
  vanilla crusty soaked overnight steeped pressed milled pureed halved julienned
  fluffy tender juicy tangy savoury savory salty fizzy still sparkling short traditional
  japanese chinese korean thai indian mexican italian vietnamese asian scrambled dark pink purple golden steaming wholesome unflavored vine roma button english
  lowsalt smokehouse blackened cajun heirloom grassfed artisan chunky chewy spreadable jarred powdered
  caramelized caramelised blistered spiralized shelled unpeeled deseeded quartered flaky storebought granules
`);

/** Words that change a food's figures, so a match that ignores one is a guess. */
export const VARIANTS = termSet(`
  fried battered breaded crumbed creamy cheesy buttered buttery glazed candied stuffed loaded
  dried sweetened sweet diet zero light lowfat nonfat reduced fat sugarfree lowsugar lowcarb lactosefree glutenfree nondairy
  vegan vegetarian keto protein decaf double triple uncooked pickled frosted dressed
`);

/** Versions of a food that nobody means without saying so. */
export const LIGHTENED = termSet(
  'diet light lowfat nonfat reduced lowsugar sugarfree unsweetened decaf',
);

/** A word for a lighter version, then those that will do for it, nearest first. */
export const LIGHTER_ALIKE = new Map(
  [
    'nonfat lowfat light reduced',
    'lowfat reduced light nonfat',
    'reduced lowfat light',
    'light reduced lowfat lowsugar diet nonfat sugarfree',
    'sugarfree diet unsweetened light lowsugar',
    'diet sugarfree light',
    'zero diet sugarfree nonfat',
    'lowsugar light sugarfree',
  ]
    .map((words) => words.split(' '))
    .map((words) => [words[0], words]),
);

/** Dishes named after what is in them, perhaps two things: "leek and potato soup". */
export const FILLED_DISHES = termSet(`
  sandwich toasty panini wrap sub baguette burger burrito taco quesadilla enchilada pizza pie pasty
  quiche omelette frittata soup stew casserole curry risotto stirfry salad dumpling gyoza ravioli
  tortellini lasagna smoothie muffin pasta crumble tart crisp mcmuffin
`);

/** Foods named after a flavour or a main ingredient: "strawberry jam" is jam. */
export const FLAVOURED_FOODS = termSet(`
  jam jelly yogurt icecream gelato sorbet cake cupcake cheesecake cookie biscuit brownie scone
  danish doughnut croissant pancake waffle crepe pudding mousse bar ball bread loaf bagel bun roll
  juice tea latte milkshake shake soda water kombucha lemonade lassi cider margarita martini syrup
  creamer sauce dressing vinaigrette dip gravy chutney salsa hummus pesto oil vinegar broth stock
  chip cracker granola oatmeal ramen pho laksa noodle pasta congee biryani korma masala kebab gyro
  shawarma skewer satay samosa sushi nigiri sashimi fritter sausage meatball patty nugget dal bao linguine spaghetti penne tagliatelle gnocchi stroganoff tagine
  paella chowder fajita nachos schnitzel madras jalfrezi vindaloo bhuna balti rib wing
  boba frappuccino mocha chai macaron mochi
`);

/** Flavours, which belong to the food after them however long its name: "mango protein shake". */
export const FLAVOURS = termSet(`
  chocolate strawberry raspberry blueberry berry cherry mango peach lemon lime coconut caramel mint
  hazelnut pistachio cinnamon maple honey matcha ginger garlic sesame pumpkin
`);

/** Too slight to log apart from the food that they season: "lemon pepper chicken". */
export const SEASONINGS = termSet('garlic lemon lime cilantro basil herb ginger chili');

/** Words that may follow a food only to say what sort it is: "Doritos chips", "tuna fish". */
export const AISLE_WORDS = termSet(`
  cheese cereal candy sweets lollies chocolate chips crisps crackers biscuits cookies sauce dip
  dressing bread pasta noodles fish nuts melon lettuce soda beer wine coffee tea yogurt soup sausage
  peppers beans sushi sandwich burger dumplings icecream cake pastry curry juice milk oil pizza muffin
`);

/** Words that may only announce the food after them: "fish, two tilapia fillets". */
export const FOOD_GROUPS = termSet('fish steak cereal fruit cheese nuts candy sweets');

/** A word that means another food when one of its cues is near. */
export const SENSES = [
  ['chips', 'salsa guacamole queso', 'tortilla chips'],
  ['chips', 'bag packet pack handful dip oz sandwich sub', 'potato crisps'],
  ['beans', 'toast jacket heinz', 'baked beans'],
  [
    'biscuit',
    'gravy chicken egg sausage bacon honey mcdonalds popeyes kfc pillsbury',
    'buttermilk biscuit',
  ],
  ['fish', 'chips', 'battered fish'],
  ['cod', 'chips', 'battered cod'],
  ['pie', 'chips mash', 'meat pie'],
  ['white', 'egg', 'egg white'],
  ['wrap', 'with', 'tortilla'],
  ['caesar', 'tablespoon teaspoon packet', 'caesar dressing'],
  ['turkey', 'slice', 'deli turkey'],
  ['ramen', 'pack packet package block', 'instant noodles'],
  ['hot dog', 'no-bun', 'frankfurter'],
  ['burger', 'no-bun', 'beef patty'],
  ['hamburger', 'no-bun', 'beef patty'],
  ['veggie burger', 'no-bun', 'veggie patty'],
  ['tomato sauce', 'pie chips sausage', 'ketchup'],
  ['hot chocolate', 'teaspoon tablespoon', 'hot chocolate powder'],
  ['milo', 'teaspoon tablespoon', 'hot chocolate powder'],
  ['cocoa', 'teaspoon tablespoon g', 'cocoa powder'],
  ['squash', 'glass pint ml', 'cordial'],
  ['pepper', 'pinch teaspoon salt', 'black pepper'],
  ['chili', 'pinch teaspoon garlic ginger lime', 'chili pepper'],
  ['coconut milk', 'smoothie coffee cereal glass', 'coconut milk drink'],
].map(([said, cues, meant]) => ({
  said: termsOf(said).join(' '),
  cues: termSet(cues),
  meant: termsOf(meant).join(' '),
}));
