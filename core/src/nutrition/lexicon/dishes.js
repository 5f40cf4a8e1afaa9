import { termSet } from '../words.js';

const dishRule = ([dishes, parts]) => ({ dishes: termSet(dishes), parts: termSet(parts) });

const BREADS = `bread toast bun roll bap sourdough rye wheat wholemeal multigrain ciabatta baguette
  tortilla brioche`;
const SANDWICHES = 'sandwich toastie sub blt melt burger hamburger cheeseburger hotdog gyro';

/** Dishes, and what their figures already include even if she goes on to name it. */
export const COMES_WITH = [
  ['cake cupcake doughnut brownie roll bun', 'icing buttercream sprinkles'],
  [`${SANDWICHES} wrap taco burrito fajita quesadilla`, `${BREADS} pita`],
  ['latte cappuccino mocha flat cortado chai chocolate milkshake frappuccino', 'milk'],
  ['sandwich sub', 'lettuce tomato ham turkey chicken'],
  ['icecream gelato', 'cone'],
  ['sushi maki', 'salmon tuna avocado cucumber'],
  ['bubble', 'pearls tapioca milk boba'],
  ['burrito poke bibimbap', 'rice beans chicken beef steak pork salmon tuna cheese vegetables egg'],
  ['smoothie', 'fruit banana berries strawberries blueberries mango spinach kale milk yogurt'],
  ['stirfry curry', 'sauce vegetables chicken beef shrimp tofu'],
  ['pizza', 'cheese mozzarella pepperoni mushrooms peppers onions ham pineapple sausage olives'],
  ['quesadilla cheeseburger lasagna nachos taco enchilada', 'cheese'],
  ['ramen pho laksa pad mein', 'noodles broth beef chicken pork tofu shrimp'],
  ['parfait', 'granola berries fruit'],
  ['mayonnaise', 'mayonnaise'],
].map(dishRule);

const FRUITS = `strawberry raspberry blueberry blackberry berry cherry cranberry mango peach apricot
  pineapple grape lemon lime coconut`;
const SWEET_THINGS = `chocolate caramel toffee honey maple cinnamon mint matcha pumpkin peanut pb almond
  hazelnut pecan walnut pistachio`;

/** The table's food groups, and what names a flavour or a kind when it stands just before one. */
export const FLAVOURS_BY_GROUP = new Map(
  [
    ['yogurt cereal sweet shake', `${FRUITS} ${SWEET_THINGS}`],
    ['drink', `${FRUITS} hazelnut caramel soy almond`],
    ['snack', `${SWEET_THINGS} cheese cheddar sour onion vinegar ranch barbecue chili jalapeno`],
    ['cured', 'chicken turkey beef pork honey maple'],
  ].flatMap(([groups, flavours]) => groups.split(' ').map((group) => [group, termSet(flavours)])),
);

export const WRAPPERS = termSet(BREADS);

export const MAIN_FILLINGS = termSet(
  'chicken beef pork lamb steak shrimp tuna ham vegetable tofu lentil pepperoni',
);

/** Dishes that are nothing but what is put in them. */
export const ASSEMBLED = termSet('smoothie shake bowl poke stirfry parfait');

/** Dishes, and the base whose stated amount shows that she is spelling the dish out. */
export const BUILT_FROM = [
  ['oatmeal overnight', 'oats'],
  [`${SANDWICHES} wrap taco burrito fajita quesadilla`, BREADS],
  ['toast', 'bread sourdough'],
  ['burger hamburger cheeseburger', 'patty'],
  ['shake smoothie', 'whey protein powder milk'],
  ['latte cappuccino flat', 'espresso milk'],
  ['bowl poke', 'rice quinoa noodles yogurt'],
  ['stirfry', 'chicken breast beef pork tofu shrimp vegetables'],
  ['side', 'lettuce romaine spinach kale greens leaves arugula'],
  ['parfait', 'yogurt'],
  ['omelette', 'whites'],
  ['pudding', 'chia seeds'],
  ['pasta bolognese carbonara', 'pasta spaghetti penne'],
  ['nachos', 'chips'],
  ['pancakes', 'flour'],
  ['tonic', 'gin vodka'],
].map(dishRule);
