const words = (text) => text.trim().split(/\s+/);

/** Words that end an ingredient's name, so a sugar straight after one has lost its comma. */
export const STAPLES = words(
  'water flour oil salt milk cream butter vinegar starch oat egg yeast powder paste puree mass tomatoes peanut',
);

/** Things that are eaten. A text with few of them is not an ingredient list. */
export const FOODS = words(`
  acai acerola acidophilus adzuki ajwain albumen alcohol ale alfalfa algae allspice almond aloe
  amchur amla anchovies anchovy anise aniseed aquafaba aronia arrowroot artichoke arugula
  asafoetida ashwagandha asiago asparagus atta aubergine avocado bacillus bacon bagel baguette
  bajra balsamic bamboo baobab basil basmati bass batter bay beef beer bergamot berries berry
  besan bifidobacterium bifidus biotin biscuit bison blackberries blueberries borlotti bouillon
  bourbon brandy brazil bread breadcrumb breading brie brine brisket broccoli broth brownie
  buckwheat buffalo bulgaricus bulgur bun butterfat buttermilk butternut butteroil cabbage cacao
  caffeine cake camembert camomile candy cannellini canola cantaloupe caper cappuccino capsicum
  caraway cardamom carnitine carrot casei casein caseinate cashew cauliflower cayenne celeriac
  celery cereal chamomile chana chard cheddar cheese cherries chervil chestnut chia chick chicken
  chickpea chile chili chilies chilli chillies chip chipotle chive chlorella choc choco chocolate
  cholecalciferol choline chorizo chromium chutney cider cilantro cinnamon clam clementine clove
  cobalamin cocoa cod coffee cognac cola collagen condiment cookie coriander cornflour cornmeal
  cottonseed courgette couscous crab cracker cranberries creamer creme cress crouton crumb crust
  crustacean cucumber cumin curd currant curry custard cyanocobalamin dairy dal dandelion dhal
  dijon dill dough dressing dripping duck durum edam edamame eggplant elderberry elderflower
  electrolyte emmental ergocalciferol espresso essence falafel farro fava fennel fenugreek feta
  fish flavouring flax flaxseed folate folic fraiche freekeh fructooligosaccharide fudge
  galactooligosaccharide galangal garam garbanzo garlic gelatin gelatine germ ghee gherkin gin
  ginger ginseng gluten goat goji gooseberry gorgonzola gouda graham grain gram granola gravy
  groundnut gruyere guarana habanero haddock hake halloumi ham haricot hazelnut hemp herb herring
  hibiscus hoisin hoki honeycomb honeycrisp honeydew hop horseradish huckleberry hummus inositol
  iodate iodide iodine isoleucine isomaltooligosaccharide jackfruit jalapeno jam jasmine jelly
  jowar juniper kale kalonji kefir ketchup kidney kimchi koji kombucha lactase lactis
  lactobacillus lactococcus lamb lard lasagne lavender leaves leek lemon lemongrass lentil lettuce
  licorice linseed liquor liquorice liver lobster lotus lovage lucuma lupin lysine maca macadamia
  macaroni mace mackerel maida manganese margarine marinade marjoram marshmallow marzipan masa
  masala mascarpone matcha mayonnaise meal meat menthol methi milkfat millet mint mirin miso
  mollusc molybdate moong moringa mousse mozzarella mulberries mulberry mung mussel mustard mutton
  mycoprotein nectarine nettle niacin niacinamide nicotinamide nigella nonpareil noodle nori
  nougat nut nutmeg oatmeal octopus okra olein oligosaccharide olive onion oolong oregano oyster
  padano palmitate palmolein pandan paneer pantothenate pantothenic parmesan parmigiano parsley
  parsnip passata pasta pastry pecan pecorino penne pepita pepper peppercorn peppermint pepperoni
  peptide pesto phytonadione pickle pie pimento pine pinto pistachio pita pizza poblano polenta
  pollock popcorn poppy porcini pork potatoes prawn pretzel probiotic prosciutto protein provolone
  psyllium pulp pyridoxine quark quince quinoa radish ragi raspberries rava reggiano relish rennet
  retinyl rhubarb ricotta rocket romaine romano rooibos rose rosehip rum rusk rye safflower sage
  sago sake salad salami salmon salsa sardine sauce sauerkraut sausage scallion scallop seasoning
  seitan selenite selenium semolina sesame shallot shea shellfish sherry shiitake shortening
  shrimp skipjack skyr soup sourdough spaghetti spearmint spelt spice spinach spirulina sponge
  sprat sprout squash squid stock strawberries streptococcus suet suji sultana sumac surimi sushi
  swede sweetcorn tahini tallow tamari tamarind taro tarragon taurine tea teff tempeh teriyaki
  theanine thermophilus thiamin thiamine thyme tikka tilapia toffee tofu tomatillo tomato tortilla
  torula triglyceride triticale trout truffle tulsi tuna turkey turnip urad valine vanaspati
  vanilla vanillin veal venison vermicelli vodka wafer walnut wasabi watercress wheatflour
  wheatgrass whey whisky whitener wholegrain wholemeal wholewheat wine worcestershire xylanase yam
  yoghurt yogurt yolk yuzu zest zinc zucchini
`);

/** Words that describe an ingredient: how it was grown, cut, cooked or measured. */
export const DESCRIPTIONS = words(`
  active added aged agent alaskan albacore alkali alkalised amino anhydrous animal anti arabica
  artificial atlantic australian autolysed baby baked baker barbecue base battered bbq belgian
  bell bengal bits bitter bittersweet blanched blend blended boiled boneless bramley breaded
  breast brewed british broad cajun californian candied capsule carbonated caught certified ceylon
  chain chargrilled chopped chunk clarified classic clotted coarse coated coating cold common
  compound condensed cooked cornish cottage couverture cow cracked creamed crisp crisped crispy
  crunchy crushed cube cultured cured cut dark deactivated decaffeinated defatted degermed
  derivative desiccated dibasic diced dietary distilled double drops dry dutch edible english
  enriched ethoxylated expeller extra fair fairtrade farm farmed fcf fed fermented fillet filling
  filtered fine finely flake flaked flavoured floret florida fortified fractionated freeze french
  fresh freshly fried frozen full fully garden glazed glutinous grade grana granulated granule
  grass grated greek grilled grit ground halal half halves hard heart heavy herbal hickory
  himalayan homogenised hot hulled husk hydrochloride ice identical indian infused infusion
  instant iodised irish isolate isolated italian jack japanese jumbo kaffir kalamata kernel
  kibbled kosher lake large lean leg light lite live long low lowfat marinated mature mct
  mechanically mediterranean medium medjool mesquite mexican microbial mild milled mince minced
  minimum mix mixed mixture moisture mononitrate monterey multi natural nature navy nib nonfat
  nutritional oleic organic origin original pacific parboiled pasteurised pearl peel peeled
  pentasodium permeate permitted petal pickled piece pink pitted pod popped premium premix
  preparation prepared pressed proportion puff puffed pure purified purple raised range real
  reconstituted reduced rehydrated rib rich rind ripe ripened roast roasted rolled royal rubbed
  runner sachet salted savoury scottish sea seasoned seedless semi semisweet separated sheep shell
  shelled shoulder shredded sicilian single skim skimmed skinless slice sliced small smoke smoked
  smooth sockeye soft softgel soluble solution sour soured sparkling spirit split spray spread
  spring sprouted star steamed steel stone streaky strip style substance sun sundried sustainable
  sweet sweetened swiss synthetic tandoori tertiary textured thai thigh toasted toned topping tree
  tribasic turtle uht ultra unbleached unrefined unsalted unsweetened varying vegan vegetarian
  vine virgin vital waxy whipping whole wild
`);

/** The small words between names, and the rest of a pack's everyday wording. They prove nothing. */
export const PLAIN_WORDS = words(`
  about advice after all amount an answer any approx are as at average away bold call can
  cholesterol company containing cook cool delicious derived each energy enjoy finished following
  food fresh friendly good great has have healthy heat if ignore inc including ingredient ins into
  is it its lane least less ltd maintain make min minutes more one only open other our oven pack
  percent place please prevent previous protect quality quantity recipe retain road safe say see
  serve some source street taste than the these this to up used veg visit vit when will with
  within you your
`);

/** Everyday label words of other languages. One of them may be a sugar that we cannot see. */
export const FOREIGN_WORDS = words(`
  aceite acqua acucar agua amidon arome aromes azucar beurre ble chocolat cukier cukr eau farine
  farinha fraise glukosesirup gula harina honig huevo huile ingredienten ingredientes
  ingredienti jarabe jus lait latte leche leite levure mehl melk miel miele milch oeuf oeufs oleo
  olio pomme poudre salz sciroppo seker sel sirop sirup socker sokeri stroop sucre suiker sukker
  trigo und vatten wasser weizenmehl woda xarope zout zucchero zucker zutaten
`);

/** Real words so like a name in the lexicon that they would be "corrected" to it. */
export const NEAR_TWINS = words(`
  amylose arginine aspartate bromide carbonic cellulase chlorine cigar cystine galactosidase
  glucuronolactone insert inspection isomalto lactone maleic maltase money nitric pectinase
  saccharate saccharide saccharomyces silicon sucrase sugary sulphide tocopheryl unbromated
  unhydrogenated colophony citranaxanthin cryptoxanthin flavoxanthin rhodoxanthin violaxanthin
  glycerophosphate thiodipropionic
`);
