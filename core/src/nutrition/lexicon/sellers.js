import { sellerTerms, termSet } from '../words.js';
import { RESTAURANT_NAMES, SHOP_AND_MAKER_NAMES } from './sellerNames.js';

/** For each chain, the food that its name alone most likely means. */
export const SIGNATURE_DISHES = new Map(
  Object.entries({
    cheeseburger: 'burgerking carlsjr innout jackinthebox lotteria mosburger wendys whitecastle',
    'pub burger': 'fiveguy honestburger gbk byron',
    'smash burger': 'shakeshack',
    'chicken burger': 'chickfila oporto',
    'fried chicken': 'kfc marrybrown popeyes jollibee kyochon bonchon',
    'chicken wings': 'wingstop buffalowildwings',
    'charcoal chicken': 'elpolloloco eljannah redrooster',
    "Nando's meal": 'nandos',
    "Domino's pizza": 'dominos littlecaesar papajohn pizzahut sbarro',
    'Pizza Express pizza': 'pizzaexpress californiapizzakitchen',
    sub: 'subway jerseymike jimmyjohn',
    burrito: 'chipotle deltaco gyg moes qdoba stuffd tacobell zambrero',
    'Sweetgreen salad': 'sweetgreen chopt',
    'Leon rice box': 'leon farmerj',
    'Itsu rice bowl': 'itsu',
    'Wagamama yaki soba': 'wagamama',
    'conveyor belt sushi': 'yosushi',
    Tunacado: 'joeandthejuice',
    gyudon: 'matsuya sukiya yoshinoya',
    'tonkotsu ramen': 'ichiran ippudo',
    'Japanese curry': 'cocoichi',
    'hot pot': 'haidilao',
    'kaya toast set': 'toastbox yakun',
    'Krispy Kreme Original Glazed': 'krispykreme',
    'bakery cookie': 'crumbl',
    'soft pretzel': 'auntieanne',
    'cinnamon roll': 'cinnabon',
    'poke bowl': 'pokeworks',
    'acai bowl': 'playabowls oakberry',
    'chicken and chips': 'morleys',
    'Sunday roast': 'tobycarvery',
    'doner kebab': 'gdk',
    'ice cream': 'baskinrobbin',
    'Panda Express bowl': 'pandaexpress',
    'fresh milk tea': 'chagee',
    'curry puff': 'oldchangkee',
    'bubble tea': 'bobaguys chatime gongcha heytea koi liho mixue',
    'Boost smoothie': 'boostjuice jamba smoothieking',
  }).flatMap(([dish, chains]) => [...termSet(chains)].map((chain) => [chain, dish])),
);

/** Their portions are larger than those at home. */
export const RESTAURANTS = new Set(sellerTerms(RESTAURANT_NAMES));

/** When she names one of these, its own foods come first, and the server is asked for more. */
export const SELLERS = new Set([...RESTAURANTS, ...sellerTerms(SHOP_AND_MAKER_NAMES)]);
