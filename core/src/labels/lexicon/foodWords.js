const words = (text) => text.trim().split(/\s+/);

/** Words that end an ingredient's name, so a sugar straight after one has lost its comma. */
export const STAPLES = words(
  'water flour oil salt milk cream butter vinegar starch oat egg yeast powder paste puree mass tomatoes peanut',
);

/** Things that are eaten. A text with few of them is not an ingredient list. */
export const FOODS = words(`
  abalone acai acerola acidophilus adobo adzuki aioli ajowan ajwain alanine albumen alcohol ale
  alfalfa algae allspice almond aloe amchur amla amylopectin ancho anchovies anchovy animalis
  anise aniseed aqua aquafaba arame arbol aroma aronia arrowroot artichoke arugula asafoetida
  ashwagandha asiago asparagus aspergillus atta aubergine avocado bacillus bacon badam bagel
  baguette bajra balm balsamic bamboo baobab bark basa basil basmati bass batavia batter bay
  bechamel beef beer beet bergamot berries berry besan beverage bifidobacterium bifidus
  bioflavonoid biotin biryani biscuit bison blackberries blueberries bok boletus bolognese bone
  bonito borage borealis borlotti bouillon bourbon boysenberry brandy brassica brazil bread
  breadcrumb breading brie brine brioche brisket broccoli broth brownie buckwheat buffalo
  bulgaricus bulgur bun butterfat buttermilk butternut butteroil cabbage cacao caffeine cake
  calamansi camellia camembert camomile candy cannellini canola cantaloupe caper cappuccino
  capsicum caraway cardamom carnitine carrot carthamus casei casein caseinate cashew cauliflower
  cavatappi cavolo cayenne celeriac celery cep cereal cfu chalcogramma chamomile champagne
  champignon chana chanterelle chard cheddar cheese chelate cherries chervil chestnut chia chick
  chicken chickpea chile chili chilies chilli chillies chip chipotle chive chlorella choc choco
  chocolate choi cholecalciferol choline chorizo choy chromium chutney chymosin cider cilantro
  cinnamon clam clementine cloudberry clove clupea coagulans cobalamin cocoa cod coffee cognac
  cola colby collagen compote condiment cookie cordyceps coriander cornflour cornmeal cornstarch
  cotton cottonseed courgette couscous crab cracker cranberries crayfish creamer creatine creme
  cremoris cress croissant crouton crumb crumble crust crustacean cucumber cumin cupric curd
  currant curry custard cuttlefish cyanocobalamin daikon dairy dal dandelion dashi delbrueckii dha
  dhal dijon dill dillweed dough dressing dripping duck dulse dumpling durum echinacea edam
  edamame edulis eel eggplant einkorn elaichi elderberry elderflower electrolyte emblica emmental
  emmer encrasicolus engraulis enoki ergocalciferol espresso essence ethanol eucalyptus faba
  falafel farro fava fennel fenugreek feta filbert fish flageolet flatbread flavourant flavouring
  flax flaxseed folate folic fontina fraiche freekeh fromage fructooligosaccharide fruit fudge
  fungus gadus galactooligosaccharide galangal garam garbanzo garlic gasseri gelatin gelatine germ
  ghee gherkin gin ginger ginkgo ginseng gizzard glucoamylase glutamine gluten gnocchi goat
  gochugaru gochujang goji gooseberry gorgonzola gouda graham grain gram granola gravy groundnut
  gruyere guajillo guarana habanero haddock hake halibut halloumi ham harengus haricot harissa
  havarti hazelnut hemp herb herring hibiscus hijiki hispanica hoisin hoki honeycomb honeycrisp
  honeydew hop horseradish houmous huckleberry hummus hvp hypophthalmus hyssop illipe inositol
  iodate iodide iodine isoleucine isomaltooligosaccharide jackfruit jalapeno jam jasmine jeera
  jelly jowar jujube juniper kaju kale kalonji kamut katsuwonus kefir kesar ketchup khus kidney
  kimchi kohlrabi koji kokum kombu kombucha krill labneh lactase lactis lactobacillus lactococcus
  lamb lard lasagne lassi lavender leaves leek legume lemon lemongrass lentil lettuce leuconostoc
  licorice lima lingonberry lingzhi linseed liquor liquorice litchi litopenaeus liver lobster loin
  lollo longan longum lotus lovage lucuma lupin lysine maca macadamia macaroni mace mackerel maida
  makrut manchego manganese margarine marinade marinara marjoram marshmallow marzipan masa masala
  mascarpone masoor matcha mayo mayonnaise meal meat menaquinone menthol methi micronutrient
  milkfat millet mint mirin miso mizuna mollusc molybdate molybdenum moong morhua moringa mousse
  mozzarella muesli mugwort mulberries mulberry mung muskmelon mussel mustard mutton mycoprotein
  naan nata nectarine nerka nettle neufchatel niacin niacinamide nicotinamide nicotinic nigella
  nigra nonpareil noodle nori nougat nucleotide nut nutmeg nutrient oatmeal octopus officinale
  officinalis okra olein oligosaccharide olive omega omelette oncorhynchus onion oolong oregano
  oryzae oyster padano palmitate palmolein panax pancake pancetta pandalus pandan paneer pangasius
  panko pantothenate pantothenic papaya pappardelle paracasei parmesan parmigiano parsley parsnip
  passata pasta pastry pecan pecorino pelamis penaeus penicillium penne pepita pepper peppercorn
  peppermint pepperoni peptide perilla persimmon pesto phyllanthus phylloquinone phytonadione
  pickle picolinate pie pilau pilchard pilchardus pimento pine pinto piri pistachio pita pizza
  plaice plantain plantarum poblano polenta pollock pomace pomelo popcorn poppy porcini pork
  portobello potatoes prawn pretzel probiotic prosciutto protein provolone psyllium pudding pudina
  pulp pulse pyridoxine quark quince quinine quinoa radicchio radish ragi rajma ramen raspberries
  rava rebaudiana regato reggiano reishi relish rennet retinyl reuteri rhamnosus rhubarb ricotta
  risotto rocket roe romaine romano rooibos roquefort rose rosehip rum rusk rutabaga rye safflower
  sage sago sake sal salad salami salar salmo salmon salsa salvia sambal samphire sardina sardine
  satay sauce sauerkraut sausage scallion scallop scampi scomber scombrus seasoning seitan
  selenite selenium semolina sencha serrano sesame shallot shea shellfish sherry shiitake shiso
  shortening shrimp sinensis sirloin skipjack skyr sloe soba sole sorrel soup sourdough spaghetti
  spearmint spelt spice spinach spirulina sponge sprat sprattus sprout squash squid sriracha
  stanol steak sterol stilton stock strawberries streptococcus suet suji sultana sumac surimi
  sushi swede sweetcorn tabasco tahini tallow tamari tamarillo tamarind tannin taro tarragon
  tastemaker taurine tea teff tempeh teriyaki theanine theragra thermophilus thiamin thiamine
  threonine thunnus thyme tikka tilapia toffee tofu tomatillo tomato topside tortilla torula
  triglyceride triticale trout truffle tryptophan tulsi tuna turkey turnip tyrosine udon urad urd
  valerian valine vanaspati vanilla vanillin vannamei veal veggie venison vera vermicelli vodka
  wafer wakame walnut wasabi watercress wheatflour wheatgrass whey whisky whitener whiting
  wholegrain wholemeal wholewheat wine wintergreen wombok worcester worcestershire xylanase xylose
  yam yerba yoghurt yogurt yolk yuzu zest zinc zucchini
`);

/** Words that describe an ingredient: how it was grown, cut, cooked or measured. */
export const DESCRIPTIONS = words(`
  active added african aged agent aid alaskan albacore alkali alkalised american amidated amino
  ancient anhydrous animal anti arabica arborio argentina argentinian aril aromatic artificial
  asian assorted atlantic australia australian autolysed baby baked baker bar barbecue base
  battered bbq beechwood belgian belgium bell beluga bengal binding bio biodynamic bite bits
  bitter bittersweet blanched blend blended boiled boneless bonnet botanical bovine bramley
  brazilian breaded breast brew brewed britain british broad browned brussels bulb caffeinated
  cage cajun california californian canada canadian candied canned capsule carbonated carbonating
  caribbean caught certified ceylon chain chargrilled chemically china chinese chopped chunk
  clarified classic clotted cluster coarse coated coating cocktail cold colombia colombian common
  component compound compounded condensed converted cooked cooking cornish cos cottage country
  couverture covering cow cracked creamed crisp crisped crispy crunchy crushed cube cultured cured
  curing curly cut danish dark deactivated decaffeinated decolourised decoration defatted degermed
  dehulled deionised denmark derivative deseeded desiccated dessert dibasic diced dietary
  digestive dip distilled double drink drinking drizzle drops dry dusting dutch dutched ecuador
  edible egypt elemental emulsion encapsulated england english enriched erucic ethoxylated europe
  european ewe expeller extra extracted extruded eye fair fairtrade fancy farm farmed fcf fed
  fermented fillet filling filtered fine finely firm flake flaked flat flavoured floret florida
  formulated fortified fractionated fragrant frais france freeze french fresh freshly fried frozen
  fuji full fully garden garnish germany ghana glazed glutinous grade grana granular granulated
  granule grass grated greece greek grey grilled grit ground halal half halves hand hard hardened
  heart heavy hen herbal hickory highly himalayan hog holland homestyle homogenised hot hulled
  husk hydrochloride ice iceberg identical imitation india indian indonesia infused infusion inner
  instant interesterified iodised ionised ireland irish irradiated isolate isolated italian italy
  jack jamaican japan japanese jerusalem jumbo kaffir kalamata kalamon kashmiri kasoori kasuri
  kenya kernel kibbled king korea korean korma kosher lake lanka large layer leafy lean leg
  leicester light lightly lite live local long low lowfat madagascan madras malaysia manuka
  marinated mash mashed mature mct mechanically mediterranean medium medjool mesquite mexican
  mexico micellar microbial microgram mild milky milled mince minced mini minimum mix mixed
  mixture modena moisture mononitrate monterey montmorency morello moroccan morocco moth mountain
  multi native natural nature navy netherlands new nib nibbed nonfat norway norwegian nugget
  nutritional nutritive oak oaten oleic organic origin original outer pacific pak parboiled
  pasteurised pearl pearled peel peeled pentasodium permeate permitted peru peruvian petal
  philippines pickled pickling piece pink pitted pod poland polished popped portion portugal
  portuguese potable precooked premium premix preparation prepared pressed pretoasted processing
  proportion proprietary puff puffed pure purified purple purpose quick raised range ready real
  recombined reconstituted reduced reduction reformed regular rehydrated rendered replacer
  retention rib rich rind ring ripe ripened ripple roast roasted rolled rosso royal rub rubbed
  runner sachet salted sanding sauteed savoury savoy scotch scotland scottish sea seasoned seeded
  seedless selected self semi semisweet separated seville shaving sheep shell shelled short
  shoulder shredded sichuan sicilian singapore single skim skimmed skin skinless slice sliced slow
  small smoke smoked smooth snack snf sockeye soft softgel soluble solution sour soured southern
  spain spanish sparkling speckled spirit split spp spray spread spring sprouted squeezed sri
  stalk standardised star steamed steel stem sticky stone strained streaky strip stuffed stuffing
  style substance sugarless sun sundried sustainable sweden sweet sweetened swirl swiss
  switzerland synthetic szechuan taiwan tandoori tart tender tepary tertiary textured texturised
  thai thailand thigh toasted toned topping traditional tree tribasic triple tropical turkish
  turtle type uht ultra unbleached uncooked unenriched unflavoured unhomogenised unmodified
  unpasteurised unpeeled unrefined unsalted unsweetened variable variety varying vegan vegetal
  vegetarian vietnam vine vintage virgin vital wales wax waxy wedge welsh whipped whipping whole
  wild wing wood yellowfin young zealand
`);

/** The small words between names, and the rest of a pack's everyday wording. They prove nothing. */
export const PLAIN_WORDS = words(`
  about addition advantage advice after all alliance amount an answer any approved approx
  approximately are as at atmosphere average avg away batch before below bold call can cause
  cholesterol company composed consisting consumption containing cook cool country date dated day
  delicious derived does each effect energy enjoy equivalent every excessive expiry finished
  following food fresh friendly genetically good great handle handled handy has have healthy heat
  help if ignore inc incl including ingredient ins international into is it its lane laxative
  least less listed lot ltd maintain make maximum min minutes month more msc name nos number numbering
  one only open other our oven pack packaging panel pdo percent pgi place please preserving
  prevent previous process production promote protect protective qty quality quantity rainforest
  recipe registered responsibly retain road rspca rspo safe say see serve sin some source sourced
  street subsp system taste than the these this time to trademark two up usa used using various
  veg visit vit week weight when where will with within year you your
`);

/** Words of a sentence, which no bare list has. */
export const PROSE_WORDS = words(
  'ate bought buy eat had he her his like love me my need she the they want was we were you',
);

/** Before any food is named, these open advice or a claim: "Serve with rice", "Rich in iron". */
export const ADVICE_WORDS = words('add for in into on over source to with');

/** These open a list in the same way: "Made with oats". */
export const LEAD_INS = words(
  'baked blended brewed contain cooked cured fried made marinated prepared produced roasted smoked',
);

/** With the sweet fruits, the tastes that a range of products comes in. */
export const FLAVOURS = words('coconut coffee lemon lime matcha mint vanilla');

/** Sugar, syrup and honey in other languages. */
export const FOREIGN_SUGARS = words(`
  acucar azucar cukier cukor cukr glukosesirup gula honig honing jarabe miel miele sciroppo secer
  seker sirop sirup socker sokeri stroop sucre suiker sukker xarope zahar zucchero zucker
`);

/** Everyday label words of other languages. */
export const FOREIGN_WORDS = words(`
  aceite acqua agua amidon arome aromes beurre ble chocolat eau farine farinha fraise harina huevo
  huile ingredienten ingredientes ingredienti jus lait leche leite levure mehl melk milch oeuf oeufs
  oleo olio pomme poudre salz sel trigo und vatten wasser weizenmehl woda zout zutaten
`);

/** Ingredients so like a name in the lexicon that they would be "corrected" to it. */
export const NEAR_TWINS = words(`
  amylose arginine aspartate belly carbonic cellulase chlorine cockle cystine galactosidase
  glucuronolactone glycerophosphate isomalto jellyfish lactone ling maltase nigiri pectinase
  saccharide saccharomyces seedling silicon tocopheryl unbromated unhydrogenated
`);

/** Other real words that are never corrected, though we do not know them as ingredients. */
export const LEFT_AS_SPELT = words(`
  bromide cigar citranaxanthin colophony cryptoxanthin flavoxanthin insert inspection maleic money
  nitric rhodoxanthin saccharate sucrase sugary sulphide thiodipropionic violaxanthin
`);
