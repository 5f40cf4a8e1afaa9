import { piecesOf } from '../foods/index.js';
import { lettuceCups, omelette, pitta, sandwich, summerRolls, tacos, wrap } from './filled.js';
import { composed, dip, grainBowl, stirFry, tossed } from './plated.js';
import { creamyBowl, smoothie, soupOf, stew } from './spooned.js';
import { frittata, jacketPotato, pancakeStack, pizza, toast } from './topped.js';

const has =
  (...kinds) =>
  (foods) =>
    foods.some(({ id, role }) => kinds.includes(role) || kinds.includes(id));

function hasMainAndSides(foods) {
  const pieces = piecesOf(foods);
  return has('main')(foods) && (pieces.length > 2 || pieces.some(({ look }) => look.aligned));
}

/**
 * The first dish whose `title` matches, and whose `needs` the foods meet, is the one drawn. Bread is
 * served beside it unless it `holdsBread`.
 */
const DISHES = [
  { title: /smoothie(?! bowl)|shake\b|lassi\b/, draw: smoothie, vessel: 'glass' },
  { title: /mug of/, draw: soupOf(60), vessel: 'mug' },
  {
    title: /soup|broth|ramen|\bpho\b|laksa|chowder|minestrone/,
    draw: soupOf(75),
    vessel: 'bowl',
    utensil: 'spoon',
  },
  { title: /pizza/, draw: pizza, holdsBread: true },
  { title: /pancakes/, draw: pancakeStack, utensil: 'fork' },
  { title: /pancake|frittata|quiche/, draw: frittata, utensil: 'fork' },
  { title: /omelet/, draw: omelette, utensil: 'fork' },
  { title: /(summer|paper) rolls/, draw: summerRolls, utensil: 'chopsticks' },
  { title: /lettuce (cup|wrap)/, needs: has('leaves'), draw: lettuceCups },
  { title: /tacos?$/, needs: has('bread'), draw: tacos, holdsBread: true },
  { title: /(wrap|burrito)s?$/, needs: has('bread'), draw: wrap, holdsBread: true },
  { title: /pitt?as?$|quesadilla/, needs: has('bread'), draw: pitta, holdsBread: true },
  { title: /toastie|sandwich|melt$/, needs: has('bread'), draw: sandwich, holdsBread: true },
  {
    title: /toasts?\b|on rye|crispbread|bruschetta/,
    needs: has('bread'),
    draw: toast,
    holdsBread: true,
    utensil: 'fork',
  },
  {
    title: /(loaded|jacket|baked|stuffed) (sweet )?potato/,
    needs: has('potato', 'sweet potato'),
    draw: jacketPotato,
    utensil: 'fork',
  },
  {
    title: /curry|\bdh?al\b|saag|masala|korma|stew|tagine|chill?i$|con carne|in \w+ sauce/,
    draw: stew,
    vessel: 'bowl',
    utensil: 'spoon',
  },
  { title: /skillet|shakshuka|ratatouille|\bhash\b|^roast|pan-roast/, draw: tossed, vessel: 'pan' },
  {
    title:
      /\boat(s|meal)|porridge|congee|yogh?urt( bowl| pot|$)|parfait|chia p|turkish eggs|smoothie bowl/,
    draw: creamyBowl,
    vessel: 'bowl',
    utensil: 'spoon',
  },
  { title: /bowl/, draw: grainBowl, vessel: 'bowl', utensil: 'fork' },
  {
    title: /salad|fried rice|risotto|pilaf|paella|biryani|noodle|soba/,
    draw: tossed,
    vessel: 'bowl',
    utensil: 'fork',
  },
  {
    title: /stir-fr|sticky/,
    needs: has('grain'),
    draw: stirFry,
    vessel: 'bowl',
    utensil: 'chopsticks',
  },
];

/** For a title that names no kind of dish, the foods decide. */
const PLAIN_DISHES = [
  { title: /with .*\bdip\b|\bsticks with/, needs: has('cream'), draw: dip },
  { needs: has('noodles', 'pasta'), draw: tossed, utensil: 'fork' },
  { needs: has('grain'), draw: composed, vessel: 'bowl', holdsBread: true, utensil: 'fork' },
  {
    title: /with|plate/,
    needs: hasMainAndSides,
    draw: composed,
    holdsBread: true,
    utensil: 'fork',
  },
  { needs: has('leaves', 'side', 'main'), draw: tossed, utensil: 'fork' },
];

/** For what cannot be drawn truly: a pot with its lid on. */
export const COVERED = { draw: () => [], vessel: 'covered', holdsBread: true, utensil: 'spoon' };

// Once baked, set or moulded, ingredients no longer look like themselves.
const RESHAPED = [
  /(burger|(?<!pan)cake|(?<!summer |paper )roll|(?<!chia )pudding)s?$/,
  /\b(bread|loaf|muffin|cookie|biscuit|brownie|flapjack|bar|ball|bite|waffle|cr[eê]pe)s?$/,
  /\b(pie|tart|crumble|bake|gratin|casserole|lasagn[ea]|moussaka|enchilada|dumpling|gyoza)s?$/,
  /\b(fritter|patty|pattie|r[oö]sti|falafel|nugget|sushi|mousse|ice cream|sorbet|juice|latte)s?$/,
  /\b(hummus|guacamole|mash)$|stuffed (?!date|(sweet )?potato)/,
];
const MAX_UNKNOWN_SHARE = 0.3;
const MAX_SEASONING_GRAMS = 25;

const gramsOf = (foods) => foods.reduce((sum, { grams }) => sum + grams, 0);

/** Whether the picture would be of some other dish without the foods that are not known. */
function missesTooMuch(foods) {
  const unknown = foods.filter(({ role }) => !role);
  return (
    gramsOf(unknown) >= gramsOf(foods) * MAX_UNKNOWN_SHARE ||
    unknown.some(({ inTitle, grams }) => inTitle && grams > MAX_SEASONING_GRAMS)
  );
}

export function dishFor(title, foods) {
  const name = title.trim().toLowerCase();
  // Salmon with a salad is not a salad.
  const [head] = name.split(' with ');
  if (missesTooMuch(foods) || RESHAPED.some((words) => words.test(head))) return COVERED;
  const fitting = (words) => (dish) =>
    (dish.title?.test(words) ?? true) && (dish.needs?.(foods) ?? true);
  return DISHES.find(fitting(head)) ?? PLAIN_DISHES.find(fitting(name)) ?? COVERED;
}
