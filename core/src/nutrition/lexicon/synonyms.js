// Each group is one term, then the words and two-word phrases that mean the same. Table and typed
// text both pass through it, so British, Australian and American words meet in the middle.
export const SYNONYMS = `
  and: n, & | with: w, w/ | without: wo, w/o
  zucchini: courgette | eggplant: aubergine, brinjal | arugula: rocket | beet: beetroot
  cilantro: coriander | rutabaga: swede | romaine: cos | chard: silverbeet | corn: sweetcorn, sweet corn
  snowpea: mangetout, snow pea, mange tout | chickpea: garbanzo, chick pea | avocado: avo
  vegetable: veg, veggie, vege, vegie | potato: spud, tattie | cantaloupe: rockmelon, rock melon
  papaya: pawpaw | kiwi: kiwifruit, kiwi fruit | raspberry: rasp | strawberry: strawb
  cucumber: cuke | cauliflower: cauli | mushroom: shroom | beansprout: bean sprout
  passionfruit: passion fruit | dragonfruit: dragon fruit | watermelon: water melon
  flaxseed: linseed, flax seed, flax | chili: chilli, chile, chilly | leaf: leave | half: halve
  shrimp: prawn | mince: minced | chicken: chook, chx, chkn | sausage: snag, banger
  meatloaf: meat loaf | meatball: meat ball | hotdog: hot dog | fillet: filet | ribeye: rib eye
  kebab: kabob, shishkabob | gyro: yiro | omelette: omelet, scramble, scramble egg | barbecue: bbq, barbeque, barbecued
  yogurt: yoghurt, yog, yogourt, yoghourt | parmesan: parm, parmigiano | mozzarella: mozz
  halloumi: haloumi | soy: soya | margarine: marg, marge | mayonnaise: mayo
  hummus: houmous, hommus, humous, hoummos | falafel: felafel | guacamole: guac
  pita: pitta | chapati: chappatti, chapatti, chappati | dal: dhal, daal, dahl | lasagna: lasagne
  couscous: cous cous | sourdough: sour dough | cornflake: corn flake | oatmeal: porridge
  sandwich: sarnie, sanga, butty, sando, sammie, sanger | biscuit: bikkie, biccy, bickie, bicky
  chocolate: choc, choccy, choco | doughnut: donut | icing: frosting | icecream: ice cream
  milkshake: milk shake, thickshake, thick shake | cheesecake: cheese cake | popcorn: pop corn
  cheeseburger: cheese burger | licorice: liquorice | whiskey: whisky | espresso: expresso
  decaf: decaffeinated, decaff, caffeine free | canned: tinned | roasted: roast | flavored: flavoured
  stirfry: stir fry, stir fried, stirfried | fried: pan fried, deep fried, panfried
  boiled: hard boiled, soft boiled, hardboiled, hb | grilled: chargrilled, broiled, griddled
  baked: air fried, oven baked | homemade: home made | restaurant: takeaway, takeout, take away
  wholemeal: whole wheat, wholewheat, whole grain, wholegrain, whole meal, ww
  multigrain: granary, multi grain, seeded | glutenfree: gluten free, gf
  nonfat: fat free, non fat, skim, skimmed, skinny, 0%, zero fat, zero percent | lowfat: low fat | light: lite, low calorie, low cal, reduced calorie
  lowsugar: low sugar, lower sugar, reduced sugar, less sugar | lowcarb: low carb | kj: kilojoule
  semiskimmed: semi skimmed, semi skim | whole: entire, full fat, full cream | sugarfree: sugar free, sf, zero sugar
  nondairy: non dairy, dairy free, plant based | vegetarian: meatless, meat free
  skinless: no skin, without skin, skin off, skin removed | skinon: skin on, with skin
  tablespoon: tbsp, tbs, tbl, tblsp, table spoon | teaspoon: tsp, tspn, tea spoon
  g: gram, gramme, gr, gm, grm, gms | kg: kilo, kilogram, kgs | oz: ounce | lb: pound, lbs
  ml: milliliter, millilitre, mls, mil | l: liter, litre, ltr | floz: fl oz, fluid ounce
  1%: one percent, 1 percent | 2%: two percent, 2 percent | medium: reg
  banana: nanner | nugget: nug, nugg, nuggie | drummette: drumette | tomato: tomatoe
  black: blk | egg: egs | piece: pc, pcs, pce, ct | packet: pkt, sachet | medium: med | small: sm, sml | large: lg, lrg
  lactosefree: lactose free | english: eng | broccoli: broc | double: dbl | cappuccino: cappucino | cheese: chz | stick: baton
  lowsalt: low sodium, reduced sodium, lower sodium, low salt, reduced salt | unsweetened: unsweet
  wonton: won ton | pierogi: perogy, pierogy, perogi | jr: junior | the: teh | smear: thin layer
  crustless: nocrust | cake: sheet cake | protein: high protein | potpie: pot pie | thinmint: thin mint
  cheesesteak: cheese steak | grassfed: grass fed | tub: dipping cup, snack cup | bologna: baloney | california: cali
  frappuccino: frap, frapp | caesar: ceaser, ceasar | slice: sl, slc | mountain: mtn | sweet: sw, swt
  covered: dipped, coated | lactosefree: lactaid | walnut: walnut halves | pecan: pecan halves
  mini: miniature, bite size | silverdollar: silver dollar | funsize: fun size, snack size | jumbo: extra large, xl, king size
`;
