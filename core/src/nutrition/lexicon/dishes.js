// What dishes are made of, for telling a dish's own parts from what was eaten with it.
import { termSet } from '../words.js';

const groups = (list) => new Set(list.split(' '));

const MAINS = 'meat cured fish egg bean cheese';

/** The table's food groups, by the part that they play in a meal. */
export const GROUPS = {
  composite: groups('dish sandwich soup'),
  drink: groups('cafe drink alcohol milk shake'),
  made: groups('cafe drink alcohol shake yogurt sweet snack cereal powder'),
  main: groups(MAINS),
  host: groups('dish soup sandwich cafe sweet snack cereal'),
  side: groups('dish soup meat cured fish bean cheese sweet snack yogurt'),
  topping: groups('cereal nut sugar sauce'),
  condiment: groups('sauce sugar spice fat'),
  cooked: groups('grain bean meat cured'),
  soldByThePiece: groups('yogurt sweet snack bread sandwich meat fish cheese'),
};

/** Dishes named after what is in them, so that "soup with leek" is leek soup. */
export const FILLED_DISHES = termSet(`
  sandwich toastie panini wrap sub burger burrito taco quesadilla enchilada fajita pizza pie pasty
  quiche omelette frittata soup stew casserole curry risotto stirfry dumpling gyoza ravioli
  tortellini lasagna ramen pho biryani sausage meatball patty nugget fritter skewer kebab schnitzel
  onigiri empanada momo bao kimbap samosa calzone paratha kulcha
`);

/** Whole meals, which are whatever she lists after them: "nasi padang, rendang and sayur". */
export const SETS = termSet(`
  meal deal set thali bento teishoku platter padang kandar campur fan png tapas sum cha mezze omakase pot hotpot
  steamboat char oden 关东煮 卤味 火锅 便当 烧烤 盖饭 盖浇饭
`);

/** Flavours, which belong to the food after them: "mango protein shake". */
export const FLAVOURS = termSet(`
  chocolate strawberry raspberry blueberry blackberry berry cherry cranberry mango peach lemon lime
  coconut passionfruit lychee caramel toffee mint hazelnut pistachio almond cinnamon maple honey
  matcha ginger garlic sesame pumpkin taro oreo biscoff cocoa grapefruit cilantro basil herb
  rosemary chili pepper miso soy barbecue teriyaki harissa periperi masala truffle
`);

const SAVOURY = `${MAINS} vegetable nut sauce fat grain potato bread dish sandwich soup`;
const SWEET = 'fruit nut sweet sugar sauce';

/** For each group, the groups that may be only what it is made of or flavoured with. */
export const MAY_HOLD = new Map(
  [
    ['dish', `${SAVOURY} other`],
    ['snack', `${SAVOURY} ${SWEET} snack yogurt cereal`],
    [
      'sweet yogurt shake cereal powder',
      `${SWEET} snack cereal yogurt shake powder milk fat grain potato vegetable`,
    ],
    ['cafe drink milk', `${SWEET} cafe drink milk fat vegetable`],
    ['alcohol', `${SWEET} cafe drink alcohol fat vegetable`],
    ['sauce sugar nut', `${SWEET} vegetable cheese yogurt`],
  ].flatMap(([hosts, held]) => [...groups(hosts)].map((host) => [host, groups(held)])),
);

/** Words that may follow a food only to say what sort it is: "Doritos chips", "tuna fish". */
export const AISLES = termSet(`
  cheese cereal candy sweets lollies chocolate chips crisps crackers biscuits cookies sauce dip
  dressing bread pasta noodles fish meat nuts fruit melon lettuce soda beer wine cocktail coffee tea
  yogurt soup sausage peppers beans sushi sandwich burger dumplings icecream cake pastry curry juice
  milk oil pizza muffin
`);

/** Before one of these, "oat" or "almond milk" only says which milk it was made with. */
export const MILKY_DRINKS = termSet(`
  latte cappuccino cap capp flat mocha chai matcha cortado piccolo macchiato frappuccino shaken
`);

export const MILKS = new Map([
  ['oat', 'barista oat milk'],
  ['soy', 'soy milk'],
  ['almond', 'sweetened almond milk'],
  ['coconut', 'coconut milk drink'],
  ['nonfat', 'skimmed milk'],
  ['whole', 'whole milk'],
]);

/** How much of a drink's sugar is left, and what to call that. */
export const SWEETNESS = new Map([
  ['sugarfree', { share: 0, words: 'no sugar' }],
  ['unsweetened', { share: 0, words: 'no sugar' }],
  ['-sugar', { share: 0, words: 'no sugar' }],
  ['-syrup', { share: 0, words: 'no syrup' }],
  ['quartersugar', { share: 0.3, words: 'a little sugar' }],
  ['halfsugar', { share: 0.5, words: 'half sugar' }],
  ['lowsugar', { share: 0.7, words: 'less sugar' }],
]);

/** What she may leave out of a dish, or have less of. */
export const STAPLES_OF_DISHES = termSet('rice noodles bun');

/** Words after a meat or a fish that leave it the same food. */
export const CUTS = termSet('breast thigh fillet mince patty belly steak loin shoulder meat yolk');

/** Dishes, and the words or groups of what their figures include though their names do not say so. */
export const COMES_WITH = new Map();
for (const [dishes, parts] of [
  ['caesar', 'romaine lettuce croutons parmesan dressing anchovies'],
  ['waldorf', 'apple celery walnuts mayonnaise grapes'],
  ['cobb', 'chicken bacon egg avocado cheese tomato lettuce'],
  ['nicoise', 'tuna egg potato beans olives anchovies'],
  ['caprese margherita', 'mozzarella tomato basil'],
  ['carbonara', 'bacon pancetta guanciale egg cheese cream'],
  ['carbonara bolognese alfredo lasagna mac macaroni', 'pasta spaghetti penne fettuccine macaroni'],
  ['bolognese lasagna moussaka', 'beef mince tomato onion ragu bechamel'],
  ['alfredo risotto mac', 'cheese cream butter milk'],
  ['risotto paella biryani', 'rice stock onion peas'],
  ['paella', 'chicken shrimp mussels squid chorizo'],
  ['shepherd', 'lamb beef mince mash potato peas carrot'],
  ['carne', 'beef mince beans tomato onion'],
  ['quiche frittata', 'egg cheese cured vegetable cream'],
  ['benedict benny florentine royale', 'egg muffin hollandaise ham'],
  ['banh', 'pork pate carrot cucumber cilantro'],
  ['french', 'egg bread'],
  ['shakshuka', 'egg tomato pepper onion'],
  ['pad', 'egg peanuts beansprout lime'],
  ['california', 'crab avocado cucumber rice'],
  ['club blt', 'bacon lettuce tomato mayonnaise turkey chicken'],
  ['reuben', 'beef sauerkraut cheese dressing'],
  ['hotdog', 'bun sausage frankfurter'],
  ['fajita', 'pepper onion'],
  ['guacamole', 'avocado lime onion tomato'],
  ['coleslaw', 'cabbage carrot mayonnaise'],
  ['milkshake sundae float affogato', 'icecream'],
  ['tiramisu', 'mascarpone cocoa'],
  ['mojito margarita martini negroni cosmopolitan', 'rum tequila gin vodka lime mint sugar syrup'],
  ['spritz mimosa bellini', 'prosecco champagne soda juice'],
  ['cake cupcake doughnut brownie', 'icing buttercream sprinkles'],
  ['gyro souvlaki kebab', 'meat'],
  ['sandwich toast wrap taco burrito fajita quesadilla', 'bread'],
  ['burger hamburger cheeseburger', 'patty beef'],
  ['latte cappuccino mocha cortado chai milkshake frappuccino', 'milk espresso coffee'],
  ['icecream gelato', 'cone'],
  ['sushi maki', 'fish vegetable avocado rice sushi'],
  ['burrito poke bibimbap', 'rice bean meat fish cheese vegetable egg'],
  ['stirfry curry stew casserole soup', 'sauce vegetable meat shrimp tofu'],
  ['pizza', 'cheese cured vegetable pineapple olives sauce'],
  ['quesadilla cheeseburger lasagna nachos taco enchilada', 'cheese meat'],
  ['ramen pho laksa pad mein', 'noodles broth meat tofu shrimp vegetable'],
  ['thali bento', 'meat vegetable'],
  ['fried', 'egg peas'],
  ['deal meal', 'snack drink shake fruit potato'],
  ['parfait', 'granola fruit yogurt'],
  ['oatmeal overnight', 'oats water'],
  ['overnight', 'milk'],
  ['sandwich', 'sub'],
  ['onigiri nigiri kimbap temaki sushi maki', 'rice nori seaweed fish'],
  [
    'dumpling gyoza wonton mandu momo bao baozi xiaolongbao jiaozi guotie',
    'meat shrimp vegetable wrapper',
  ],
  ['samosa pakora dosa pasty knish', 'potato peas onion pastry'],
  ['pie pasty empanada', 'meat pastry gravy'],
  ['pancake waffle crepe cake muffin brownie cookie scone', 'flour'],
  ['falafel hummus', 'chickpeas'],
  ['don gyudon katsudon oyakodon congee idli pulao khichdi', 'rice'],
  ['tiramisu affogato', 'espresso'],
  ['dal khichdi', 'lentils'],
  ['jelly', 'jam'],
  ['omelette', 'egg'],
])
  for (const dish of termSet(dishes))
    COMES_WITH.set(dish, [...(COMES_WITH.get(dish) ?? []), ...termSet(parts)]);

const bread = (base) => ({ base, unless: groups('bread'), isFilled: true });
const ricePlate = { base: 'rice and greens', unless: groups('grain'), isFilled: true };

/**
 * Dishes that are only what is put in them. Each is its `base` plus its fillings, `unless` a
 * filling is of a group that is the base; it is then the `bare` food, if any, plus its fillings.
 */
export const BASES = new Map(
  Object.entries({
    sandwich: bread('sandwich bread and spread'),
    toasty: bread('sandwich bread and spread'),
    panini: bread('panini bread'),
    ciabatta: bread('panini bread'),
    focaccia: bread('panini bread'),
    pita: bread('pita'),
    flatbread: bread('flatbread'),
    bagel: bread('bagel'),
    croissant: bread('croissant'),
    sub: bread('sub roll and spread'),
    baguette: bread('baguette and spread'),
    roll: bread('roll and spread'),
    bun: bread('roll and spread'),
    bloomer: bread('sandwich bread and spread'),
    cob: bread('roll and spread'),
    wrap: bread('wrap and sauce'),
    brioche: bread('brioche bun'),
    'brioche bun': bread('brioche bun'),
    'tortilla wrap': bread('wrap and sauce'),
    'wholemeal wrap': bread('wrap and sauce'),
    bowl: { base: 'rice and greens', unless: groups('grain cereal yogurt potato') },
    poke: ricePlate,
    'poke bowl': ricePlate,
    'sushi bowl': ricePlate,
    'Economy rice': ricePlate,
    'Nasi padang': { base: 'rice', unless: groups('grain') },
    salad: { base: 'dressed salad leaves', unless: groups('sauce fat'), bare: 'salad leaves' },
    oatmeal: { base: 'porridge', unless: groups('cereal') },
    stirfry: { base: 'stir-fry oil and sauce', unless: groups('sauce fat') },
    smoothy: { base: 'milk', unless: groups('milk yogurt drink') },
    shake: { base: 'protein powder', unless: groups('powder sweet') },
    'protein shake': { base: 'protein powder', unless: groups('powder') },
    'protein smoothy': { base: 'protein powder', unless: groups('powder') },
  }),
);

/** The most of a group that goes into a sandwich or onto a dish, in grams, when she does not say. */
export const FILLING_GRAMS = {
  cheese: 45,
  vegetable: 40,
  sauce: 20,
  fruit: 40,
  egg: 60,
  meat: 80,
  cured: 80,
  fish: 80,
  bean: 80,
  nut: 25,
  sugar: 20,
  dish: 100,
};

/** How densely each group fills a cup, where the table does not say. Any other is as water. */
export const GRAMS_PER_ML = {
  snack: 0.15,
  bread: 0.25,
  powder: 0.45,
  cheese: 0.5,
  nut: 0.55,
  vegetable: 0.55,
  meat: 0.6,
  cured: 0.6,
  fish: 0.6,
  fruit: 0.65,
  sweet: 0.7,
  grain: 0.7,
  potato: 0.7,
  bean: 0.75,
  dish: 0.85,
  milk: 1.03,
  drink: 1.04,
};

/** What a piece of something in each group weighs, where the table does not say. */
export const PIECE_GRAMS = {
  dish: 35,
  soup: 35,
  meat: 35,
  fish: 30,
  bean: 25,
  potato: 30,
  sweet: 25,
  cheese: 15,
  cured: 12,
  fruit: 20,
  vegetable: 15,
  snack: 3,
  nut: 1.5,
};
