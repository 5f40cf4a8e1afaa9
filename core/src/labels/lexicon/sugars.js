import { readNames } from './names.js';

/** Fruits whose juice concentrate sweetens. Lemon and lime do not. */
export const SWEET_FRUITS =
  `Fruit Apple Apricot Banana Blackberry Blackcurrant Blueberry Cherry Clementine Cranberry Date Fig
  Grape Grapefruit Guava Kiwi Lychee Mandarin Mango Melon Nectarine Orange Papaya Passionfruit Peach
  Pear Pineapple Plum Pomegranate Prune Raisin Raspberry Strawberry Tangerine Watermelon`.split(
    /\s+/,
  );

const FAMILIES = [
  {
    reason: 'Plain added sugar, from cane or beet.',
    kinds: [
      'Sugar | white/granulated/refined/table/liquid sugar | gula',
      'Sucrose | saccharose',
      'Cane sugar',
      'Beet sugar',
      'Caster sugar | castor sugar',
      'Icing sugar | powdered/confectioner sugar',
      'Rock sugar | mishri',
      'Fondant',
    ],
  },
  {
    reason: 'Less refined than white sugar, but the body treats it the same.',
    kinds: [
      'Brown sugar | brown cane sugar',
      'Raw sugar | raw cane sugar',
      'Demerara sugar | demerara',
      'Muscovado sugar | muscovado',
      'Turbinado sugar | turbinado',
      'Jaggery | gur',
      'Gula melaka | gula jawa/aren',
      'Panela | rapadura | piloncillo',
      'Sucanat',
      'Khandsari',
      'Coconut sugar | coconut palm/blossom sugar',
      'Palm sugar',
      'Date sugar',
      'Maple sugar',
    ],
  },
  {
    reason: 'Another name for sugar from cane.',
    kinds: [
      'Cane juice | evaporated/dried/dehydrated cane juice | sugarcane juice | sugar cane juice | cane crystal',
      'Cane syrup | cane sugar syrup | sugar cane syrup',
    ],
  },
  {
    reason: 'A syrup made from cane or beet sugar.',
    kinds: [
      'Sugar syrup | simple syrup',
      'Invert sugar | invert/inverted sugar/syrup | invert/inverted sugar/cane syrup | invert cane sugar',
      'Golden syrup',
      'Refiner’s syrup | refiner syrup',
      'Molasses | cane/sugar molasses | cane sugar molasses | sugar cane molasses | blackstrap molasses',
      'Treacle',
      'Beet syrup | sugar beet syrup',
    ],
  },
  {
    reason: 'Sugar that has been cooked until brown.',
    kinds: [
      'Caramelised sugar | caramelised/burnt sugar syrup | burnt sugar',
      'Caramel syrup | caramel sugar syrup',
    ],
  },
  {
    reason: 'An added sugar made from starch.',
    kinds: [
      'Glucose syrup | liquid glucose | glucose solid | glucose syrup solid',
      'Corn syrup | maize syrup | corn sweetener',
      'Corn syrup solids',
      'Tapioca syrup | cassava syrup',
      'Wheat syrup',
      'Oat syrup',
      'Starch syrup',
      'Sorghum syrup',
      'Maltose syrup | high maltose corn syrup',
    ],
  },
  {
    reason: 'An added sugar made from rice starch.',
    kinds: ['Rice syrup | rice malt syrup | rice malt', 'Brown rice syrup'],
  },
  {
    reason: 'A starch syrup, made sweeter by turning some of it to fructose.',
    kinds: [
      'High-fructose corn syrup | hfcs',
      'Glucose-fructose syrup | glucose fructose | fructose glucose syrup | isoglucose',
      'Fructose syrup',
    ],
  },
  {
    reason: 'A simple sugar that is absorbed quickly.',
    kinds: ['Glucose | grape sugar', 'Dextrose | corn sugar', 'Maltose | malt sugar', 'Galactose'],
  },
  {
    reason: 'Fruit sugar, added without the fruit’s fibre.',
    kinds: ['Fructose | fruit sugar | levulose'],
  },
  { reason: 'Milk sugar, added as an ingredient of its own.', kinds: ['Lactose'] },
  {
    reason: 'A less sweet sugar that still counts as added.',
    kinds: ['Trehalose', 'Isomaltulose | palatinose'],
  },
  {
    reason: 'Barely sweet, but digests as fast as sugar.',
    kinds: ['Maltodextrin | malto dextrin | maltodextrine'],
  },
  {
    reason: 'A sweet extract of sprouted grain, mostly maltose.',
    kinds: [
      'Malt extract | barley malt extract | malted/malt barley extract',
      'Malt syrup | barley malt syrup | barley syrup',
    ],
  },
  {
    reason: 'Natural, but it counts as added sugar all the same.',
    kinds: [
      'Honey | acacia honey',
      'Maple syrup',
      'Agave syrup | agave | agave nectar',
      'Date syrup | date nectar',
      'Coconut nectar | coconut syrup | coconut blossom/flower nectar/syrup',
      'Palm syrup',
      'Carob syrup',
      'Yacon syrup',
      'Birch syrup',
      'Fruit syrup | apple/pear/grape/fig syrup | boiled/reduced cider | cider reduction',
      'Concentrated grape must | cooked/boiled/reduced grape must | grape must concentrate/reduction',
    ],
  },
  { reason: 'Sugar dissolved in water.', mayBeAFood: true, kinds: ['Syrup'] },
  {
    reason: 'A sweet made mostly of cooked sugar.',
    mayBeAFood: true,
    kinds: ['Caramel', 'Toffee', 'Butterscotch'],
  },
  {
    reason: 'Juice boiled down until it is mostly sugar.',
    canColour: true,
    kinds: SWEET_FRUITS.map((fruit) => `${fruit} juice concentrate`),
  },
  {
    reason: 'Made with sugar, though the label doesn’t list its parts.',
    isSweetened: true,
    kinds: [
      'Sweetened condensed milk | sweetened condensed | condensed milk | condensed sweetened milk',
      'Dulce de leche',
      'Sweetened food | sweetened | presweetened | sugared | honeyed',
      'Candied fruit | candied | glace | crystallised ginger/fruit/pineapple/papaya | maraschino | mixed peel | tutti frutti',
      'Milk chocolate',
      'White chocolate',
      'Dark chocolate | plain/sweet/semisweet/bittersweet chocolate',
      'Chocolate pieces | chocolate/choc/choco chip/chunk/drop/piece/flake/curl/button',
      'Sweet coating | chocolate/chocolatey/yoghurt/yogurt/candy/compound/confectionery coating/coated/covered | chocolate/yoghurt/yogurt flavour/flavoured coating/chip/chunk/compound | compound chocolate | couverture',
      'Chocolate spread | chocolate sauce | nutella | gianduja | ganache',
      'Jam | jelly | marmalade | conserve | fruit/strawberry/raspberry/apricot/grape/cherry preserve | lemon curd',
      'Caramel sauce | caramel/toffee/butterscotch sauce/filling/chip | salted caramel piece',
      'Mincemeat',
      'Marzipan | almond marzipan | frangipane',
      'Nougat',
      'Praline',
      'Fudge',
      'Halva | halwa',
      'Honeycomb',
      'Marshmallow',
      'Meringue',
      'Candy | candies | sprinkles | nonpareil | turkish delight | jelly bean | gummies',
      'Icing | frosting | buttercream',
      'Biscuit | cookie | shortbread | gingerbread | graham cracker | speculoos | amaretti',
      'Cake | brownie | sponge cake',
      'Ice cream | sorbet | gelato',
      'Ketchup | catsup',
      'Chutney | sweet relish | sweet pickle relish',
      'Sweet sauce | sweet chilli/chili/soy/soya sauce | sweet and sour sauce | barbecue/bbq/plum/cranberry sauce | hoisin/teriyaki sauce | kecap manis',
      'Sweet bean paste | sweet red bean paste | anko',
      'Mirin',
      'Liqueur',
      'Cordial | grenadine | lemonade',
    ],
  },
  {
    reason: 'Usually made with sugar, and the label doesn’t list its parts.',
    isSweetened: true,
    // A US label means cocoa mass by it, and then names the sugar or sweetener too.
    countsAlone: true,
    kinds: ['Chocolate'],
  },
];

/** Each kind of added sugar. Its risk depends on where a list puts it, so it has none here. */
export const SUGARS = FAMILIES.flatMap(({ kinds, ...shared }) =>
  kinds.map((names) => ({ category: 'hidden_sugar', ...shared, ...readNames(names) })),
);
