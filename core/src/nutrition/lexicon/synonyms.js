// Each group is a term or terms, then the words and phrases that mean the same. Table and typed text
// both pass through it, so a change here needs the table to be rebuilt.
export const SYNONYMS = `
  and: n, &, and / or, aur | with: w, w/, including, featuring, containing, mixed with, shaken with, topped up with
  filled with: stuffed with | without: wo, w/o
  madewith: made with, made from, made of, made using, prepared with, flavoured with, flavored with, consisting of, using
  vada: vade | pani: paani | with: dengan | without: tanpa, tak nak, bina | extra: tambah | regular: biasa
  fried: over medium, over hard | iced: on the rocks | dozen: doz | shared with: share with
  scoop whey: scoop of protein, scoop protein | quarter: suku | ladle: senduk | spoon: sudu | cup: cawan
  1 pack: 1 bungkus | 2 pack: 2 bungkus | 1 slice: 1 potong | 2 slice: 2 potong
  baguette: bocadillo | the: juice of | rasher of bacon: rasher bacon | tomato: toms | vodka: voddy
  thousand island: 1000 island | eight treasure: 8 treasure | large tomato: beef tomato
  salad madewith: salad of | soup madewith: soup of | soup of the day: soup of the day
  curry madewith: curry of | stew madewith: stew of
  smoothie madewith: smoothie of | sandwich madewith: sandwich of | omelette with: omelette of | stirfry madewith: stir fry of
  with extra: add | scallion cream cheese: scallion cc, scallion schmear
  bagel with cream cheese: bagel w cc, bagel with cc | large: upsized, upsize
  guotie: guo tie | pack: snack bag, snack pack, mini bag, mini pack, lunchbox bag, lunchbox loaf, go bucket
  hsp: halal snack pack
  half: left some | ml nonfat milk: ml skim, ml skim milk, ml skimmed, ml skimmed milk | hash brown: hashie
  sabzi: shaak, tarkari | whey: wpi, wpc
  canned white bean: 4 bean mix, four bean mix | sweetened: gah dai
  oatmeal packet: oat so simple, oat so simple sachet | napa: hakusai | lou shu fan: loh shu fun
  sweet potato: sweet potato jacket, jacket sweet potato | sharebag: sharing size
  store: top juice | vodka cranberry: vodka cran
  servingspoon: serving spoon, serving spoonful, big spoonful, large spoonful
  half filter kaapi: by two coffee, by 2 coffee, by two filter coffee, by 2 filter coffee | half: by two, by 2
  phulka: phulke, fulke
  yogurt covered raisin: raisin covered in yogurt, raisin coated in yogurt | a little: sikit
  spicy: xiao la, zhong la, da la, wei la
  piece: bite sized piece, bite size piece | bowl of: dabba of | samosa: samose | vegetarian: mock | chaat seasoning: chaat masala
  siu yuk: siew yoke, siu yoke, siew yuk | tau pok: taufu pok, tofu pok | pita: leb bread, lebanese bread
  pudding: pud | shared between 3: split 3 way, split three way, shared 3 way | shared between 4: split 4 way, split four way
  shared: sharing, kongsi, between us, between the two of us | hand roll: handroll
  plus: served with, along with, together with, paired with, accompanied by, accompanied with, followed by, as well as, alongside, complemented by, washed down with
  zucchini: courgette | eggplant: aubergine, brinjal, baingan | arugula: rocket | beet: beetroot
  cilantro: coriander | rutabaga: swede | romaine: cos | chard: silverbeet | corn: sweetcorn, sweet corn
  snowpea: mangetout, snow pea, mange tout | chickpea: garbanzo, chick pea | avocado: avo
  vegetable: veg, veggie, vege, vegie | potato: spud, tattie | cantaloupe: rockmelon, rock melon
  papaya: pawpaw | kiwi: kiwifruit, kiwi fruit | raspberry: rasp | strawberry: strawb | blueberry: bloob
  cucumber: cuke | cauliflower: cauli | mushroom: shroom, mushy | mushy pea: mushy pea | beansprout: bean sprout
  passionfruit: passion fruit | dragonfruit: dragon fruit | watermelon: water melon | lychee: litchi
  flaxseed: linseed, flax seed, flax | chili: chilli, chile | chili chicken: chilly chicken
  chili paneer: chilly paneer, paneer chilly, paneer chilli | leaf: leave | half: halve | loaf: loave
  shrimp: prawn | chicken: chook, chx, chkn, murgh | sausage: snag, banger
  meatloaf: meat loaf | meatball: meat ball | hotdog: hot dog | fillet: filet | ribeye: rib eye
  fishball: fish ball | kebab: kabob, shishkabob, kabab | gyro: yiro
  omelette: omelet, scramble, scramble egg | barbecue: bbq, barbeque, barbecued
  yogurt: yoghurt, yog, yogourt, yoghourt | parmesan: parm, parmigiano | mozzarella: mozz
  halloumi: haloumi | soy: soya | margarine: marge | mayonnaise: mayo
  hummus: houmous, hommus, humous, hoummos | falafel: felafel | panini: panino | guacamole: guac
  pita: pitta | chapati: chapathi, chappatti, chapatti, chappati | dal: dhal, daal, dahl | lasagna: lasagne
  sabzi: sabji, subzi, subji, sabjee | paratha: parantha | puri: poori | dosa: thosai, dosai | idli: idly
  biryani: briyani, biriyani | pulao: pulav, pilao | khichdi: khichri, kitchari, khichadi | aloo: alu
  ladoo: laddu, laddoo | pakora: pakoda | vada: wada, vadai | moong: mung | gobi: gobhi | matar: mutter
  halwa: halva | barfi: burfi | papdi chaat: papdi chat, papri chat, papri chaat
  aloo chaat: aloo chat | samosa chaat: samosa chat | fruit chaat: fruit chat | chana chaat: chana chat
  date: khajur, khajoor, kurma date | chana: channa | chole: chhole | sambar: sambhar
  kimbap: gimbap | tteokbokki: topokki, ddeokbokki, tokbokki, dukbokki | jjigae: jigae, chigae
  galbi: kalbi | sundubu: soondubu | jajangmyeon: jjajangmyeon, jjajangmyun | ramyeon: ramyun
  beehoon: bee hoon, bihun, mee hoon | kwayteow: kway teow, kuey teow, kuay teow, koay teow
  charsiu: char siu, char siew | wonton: won ton, wanton, wantan | siumai: siu mai, siew mai, shumai, shu mai
  bao: pau | kueh: kuih | hong kong: hk | periperi: peri peri, piri piri
  couscous: cous cous | sourdough: sour dough | cornflake: corn flake | oatmeal: porridge
  sandwich: sarnie, sanga, butty, sando, sammie, sanger, sambo | biscuit: bikkie, biccy, bickie, bicky
  chocolate: choc, choccy, choco, chocolat | doughnut: donut | icing: frosting | icecream: ice cream
  milkshake: milk shake, thickshake, thick shake | cheesecake: cheese cake | popcorn: pop corn
  cheeseburger: cheese burger | licorice: liquorice | whiskey: whisky | espresso: expresso
  bacon and egg: b & e | bacon egg and cheese: bec | peanut butter: pb
  peanut butter and jelly: pbj, pb & j, pb and j, pb n j | gin and tonic: g & t, gnt | salt and vinegar: s & v
  glass of red wine: glass of red, glass of red wine | glass of white wine: glass of white, glass of white wine
  decaf: decaffeinated, decaff, caffeine free | canned: tinned | roasted: roast | flavored: flavoured, flavour, flavor
  cooked in: cooked with | baked in: baked with | fried in: fried with | oat in: oat cooked in, oat cooked with
  mocktail: virgin mojito, virgin cocktail, virgin margarita
  stirfry: stir fry, stir fried, stirfried | fried: pan fried, deep fried, panfried, fryed
  boiled: hard boiled, soft boiled, hardboiled, hb, half boiled | grilled: chargrilled, broiled, griddled, char grilled
  baked: air fried, oven baked | homemade: home made, home cooked, home recipe, ghar ka, ghar ki
  restaurant: takeaway, takeout, take away | fastfood: fast food
  wholemeal: whole wheat, wholewheat, whole grain, wholegrain, whole meal, ww
  multigrain: granary, multi grain, seeded | glutenfree: gluten free, gf
  nonfat: fat free, non fat, skim, skimmed, skinny, 0%, 0% fat, zero fat, zero percent | lowfat: low fat
  reducedfat: reduced fat, lower fat, half fat | light: lite, low calorie, low cal, reduced calorie
  white wine: house white | red wine: house red | rxbar: rx bar
  fivespice: five spice, 5 spice | threebean: three bean, 3 bean, five bean, 5 bean
  bean chili: 3 bean chilli, 5 bean chilli, three bean chilli, five bean chilli, three bean chili
  layer: seven layer, 7 layer
  thousandisland: thousand island, 1000 island | multigrain: 7 grain, 9 grain, 12 grain, seven grain, nine grain
  oreo: cookie and cream, cookie n cream, cookie & cream | cream and onion: cream and chive, cream & chive
  grabbag: grab bag | sharebag: share bag, sharing bag, family bag, family size bag, party bag
  pump syrup: pump vanilla, pump of vanilla, pump caramel, pump of caramel, pump vanilla syrup, pump of vanilla syrup, pump caramel syrup
  scoop of protein powder: scoop of vanilla whey, scoop of vanilla protein, scoop of vanilla protein powder
  sausage sandwich: sausage bap, sausage barm | roll: bap, barm, barm cake, stottie | sub: hero, hoagie | cobb salad: cob salad | protein shake: whey shake, whey protein shake
  no bun: protein style, lettuce bun, bunless, lettuce wrapped | no: left the
  half: aadha, adha, aadhi, separuh, setengah | handful: mutthi, muthi, fistful
  left three quarter: left most | pandaexpress bowl: panda bowl | pandaexpress plate: panda plate
  hello panda: hello panda | salad: salad bowl
  dry: before cooking, before boiling, precooked weight | dry with: made up with | battered: fried in batter
  ninety nine cone: 99 flake, 99 cone | century egg: 1000 year egg, thousand year egg | lager: kronenbourg 1664 | steak sauce: a 1 sauce
  extra a: another | one: ek | two roti: do roti | two chapati: do chapati | two aloo: do aloo
  two paratha: do paratha | three roti: teen roti
  bottle of red wine: bottle of red, bottle of red wine | bottle of white wine: bottle of white, bottle of white wine
  gin and tonic: g & ts | martini: tini | cosmopolitan: cosmo | threeinone: 3 in 1, three in one, 2 in 1 | iced: ais
  piece nugget: pack of nugget, pack nugget, pack of mcnugget, pack mcnugget | durian: seed durian, seed of durian
  tartar sauce: tartare sauce
  store: sushi hub, four leave, bengawan solo
  store: hi life, blue tokai, blue bottle
  store: third wave
  store: coffee bean and tea leaf, borough market
  store: bubble tea shop, coffee shop, kebab shop, food court, hawker centre
  toast: bread toast | bagel: beigel | pint of lager: pint of larger
  iced lemon: ice lemon | iced milo: ice milo | half rice: less rice | half noodle: less noodle
  diet: slimline | lowcarb: low carb | kj: kilojoule | kcal: cal, cals, calorie, kilocalorie
  semiskimmed: semi skimmed, semi skim, semi - skimmed | whole: entire, full fat, full cream
  sugarfree: sugar free, sf, zero sugar, 0% sugar, 0% sweet, 0% sweetness
  lowsugar: low sugar, lower sugar, reduced sugar, less sugar, less sweet, siew dai, siu dai, kurang manis, 70% sugar, 75% sugar, 80% sugar, 70% sweet, 75% sweet, 70% sweetness, 75% sweetness
  halfsugar: half sugar, half sweet, half sweetness, 50% sugar, 50% sweet, 50% sweetness
  quartersugar: quarter sugar, light sugar, 25% sugar, 30% sugar, 25% sweet, 30% sweet, 25% sweetness, 30% sweetness
  regular: full sugar, 100% sugar, 100% sweet, 100% sweetness, normal sugar | cold: ice cold
  iced: less ice, no ice, light ice, peng, on ice, over ice
  unsweetened: unsweet, kosong, no added sugar, no sugar added
  nondairy: non dairy, dairy free, plant based | vegetarian: meatless, vego, meat free
  skinless: no skin, without skin, without the skin, skin off, skin removed, skin not eaten, peel not eaten
  skinon: skin on, with skin, with the skin, skin eaten, with skin on, with the skin on, skin and all
  tablespoon: tbsp, tbsp ., tbs, tbl, tblsp, table spoon | teaspoon: tsp, tsp ., tspn, tea spoon
  g: gram, gramme, gr, gm, grm, gms | kg: kilo, kilogram, kgs | oz: ounce, oz . | lb: pound, lbs, lb ., lbs .
  ml: milliliter, millilitre, mls, mil, cc | l: liter, litre, ltr | floz: fl oz, fl . oz, fl oz ., fl . oz ., fluid ounce, fluid oz
  1%: one percent, 1 percent | 2%: two percent, 2 percent | medium: reg, med
  banana: nanner | nugget: nug, nugg, nuggie | drummette: drumette | wing: wing drum | shepherd: shepard | tomato: tomatoe
  black: blk | egg: egs, anda | piece: pc, pcs, pce, ct, count | packet: pkt, sachet | small: sm, sml | large: lg, lrg
  lactosefree: lactose free, lactaid | english: eng | broccoli: broc, brocc | double: dbl | cheese: chz | stick: baton
  lowsalt: low sodium, reduced sodium, lower sodium, low salt, reduced salt
  pierogi: perogy, pierogy, perogi | jr: junior | smear: thin layer, thin spread | skewer: satay stick
  crustless: nocrust | cake: sheet cake | protein: high protein | potpie: pot pie | thinmint: thin mint
  cheesesteak: cheese steak | grassfed: grass fed | tub: dipping cup, snack cup | bologna: baloney | california: cali
  frappuccino: frap, frapp | caesar: ceaser, ceasar | slice: sl, slc | mountain: mtn | sweet: sw, swt | honey: hunny
  walnut: walnut halves | pecan: pecan halves | sixinch: 6 inch, six inch, 6 in | footlong: foot long, 12 inch
  mini: miniature, bite size, bite sized | silverdollar: silver dollar
  funsize: fun size, snack size, fun sized | jumbo: extra large, xl, king size
  meat pie: 4 n 20 pie, four n twenty pie, four n twenty, servo pie
  ghee: tuppa, toop, desi ghee, nei
  hor fun: ho fun, horfun, ho fan | sandwich: sandwhich, sammy | parmigiana: parmagiana | chutney: chatni
  omelette: omlet, omlette | pakora: pakodi, bhajia | kadhi: kadi | khichdi: khichuri, khichdee
  papad: appalam, pappadum, pappadam, poppadum
  katori: vati, wati, katoris | glass: tumbler | jeon: jun | guk: gook | bokkeum: bokeum, bokkum | tteok: ddeok, dduk, tteock
  samgyeopsal: samgyupsal, samgyeobsal | naengmyeon: naengmyun | bingsu: bingsoo | mandu: mandoo | jjamppong: jjampong, champong
  karaage: kara age, karage | onigiri: onigri | espresso: spro | cappuccino: cappucino, capuccino | chai poh: chye poh
  kangkong: kang kong, kangkung | youtiao: you tiao, you char kway, yau char kwai | yong tau foo: yong tow foo, yong tau fu
  small: kecil, chota, chhota | large: besar, bada, oomori, omori | regular: namimori, nami
  piece: keping, tukda, ketul | item: biji, nos | 1 with: 1 more with, one more with | weak: half strength | skewer: cucuk | bowl: mangkuk | plate: pinggan | glass: gelas
  tteokguk: ddeokguk | two: dua | one: satu | three: tiga
`;
