const words = (text) => text.trim().split(/\s+/);

/** Words that end an ingredient's name, so a sugar straight after one has lost its comma. */
export const STAPLES = words(
  'water flour oil salt milk cream butter vinegar starch oat egg yeast powder paste puree mass tomatoes peanut',
);

/** Things that are eaten. A text with few of them is not an ingredient list. */
export const FOODS = words(`
  acai acerola acidophilus adzuki ajwain alcohol ale alfalfa algae allspice almond aloe amchur amla anchovies anchovy
  anise aniseed aronia arrowroot artichoke arugula asafoetida ashwagandha asiago asparagus atta aubergine avocado bacillus
  bacon bagel bajra balsamic bamboo baobab basil basmati bass batter bay beef beer bergamot berries berry besan bifidobacterium
  bifidus biotin biscuit bison blackberries blueberries borlotti bouillon bourbon brandy brazil bread breadcrumb breading brie brine
  brisket broccoli broth brownie buckwheat buffalo bulgaricus bulgur butterfat buttermilk butternut butteroil cabbage cacao
  caffeine cake camembert candy cannellini canola cantaloupe caper capsicum caraway cardamom carnitine carrot casei casein caseinate
  cashew cauliflower cayenne celeriac celery cereal chamomile chana chard cheddar cheese cherries chervil chestnut chia chick chicken
  chickpea chile chili chilies chilli chillies chip chipotle chive chlorella chocolate cholecalciferol choline chorizo chromium
  chutney cider cilantro cinnamon clam clementine clove cocoa cod coffee cola collagen condiment cookie coriander cornflour cornmeal
  cottonseed courgette couscous crab cracker cranberries creamer creme cress crouton crumb crust cucumber cumin curd currant curry custard
  cyanocobalamin dairy dal dandelion dijon dill dough dressing dripping duck durum edam edamame eggplant elderberry elderflower emmental
  espresso essence farro fava fennel fenugreek feta fish flavouring flax flaxseed folate folic fraiche fudge galangal garam garbanzo garlic
  gelatin gelatine germ ghee gherkin gin ginger ginseng gluten goat goji gooseberry gouda graham grain gram granola gravy groundnut guarana
  habanero haddock hake halloumi ham haricot hazelnut hemp herb herring hibiscus honeydew hop horseradish hummus inositol iodate iodide iodine
  jackfruit jalapeno jam jasmine jelly jowar juniper kale kefir ketchup kidney kimchi koji kombucha lactase lactis lactobacillus lamb lard lavender
  leaves leek lemon lemongrass lentil lettuce licorice linseed liquor liquorice liver lobster lovage lucuma lupin maca macadamia macaroni mace
  mackerel maida manganese margarine marjoram marshmallow marzipan masa masala mascarpone matcha mayonnaise meal meat methi milkfat millet mint
  mirin miso moong moringa mozzarella mulberries mung mussel mustard mutton mycoprotein nectarine nettle niacin niacinamide nicotinamide nigella
  noodle nori nougat nut nutmeg oatmeal octopus okra olein olive onion oregano oyster palmitate palmolein paneer pantothenate pantothenic
  parmesan parsley parsnip passata pasta pastry pecan pecorino pepita pepper peppercorn peppermint pepperoni pesto pickle pimento pine pinto
  pistachio polenta pollock popcorn poppy porcini pork potatoes prawn pretzel probiotic protein provolone psyllium pulp pyridoxine quark quince quinoa
  radish ragi raspberries rennet retinyl rhubarb ricotta rocket romaine romano rooibos rose rosehip rum rusk rye safflower sage sago salami salmon
  salsa sardine sauce sauerkraut sausage scallion scallop seasoning seitan selenite semolina sesame shallot shea sherry shiitake shortening shrimp
  skipjack sourdough spaghetti spearmint spelt spice spinach spirulina sprout squash squid stock strawberries streptococcus suet sultana sumac swede
  sweetcorn tahini tallow tamari tamarind taro tarragon taurine tea teff tempeh thermophilus thiamin thiamine thyme tilapia toffee tofu tomatillo
  tomato tortilla triticale trout truffle tulsi tuna turkey turnip urad vanilla vanillin veal venison vermicelli vodka wafer walnut wasabi watercress
  wheatflour wheatgrass whey whisky wholegrain wholemeal wholewheat wine yam yoghurt yogurt yolk yuzu zest zinc zucchini
`);

/** Words that describe an ingredient: how it was grown, cut, cooked or measured. */
export const DESCRIPTIONS = words(`
  active added aged agent albacore alkali alkalised amino anhydrous animal anti arabica artificial atlantic australian autolysed baby baked baker base bell
  belgian bitter bittersweet blanched blend blended boiled boneless breast brewed british broad candied carbonated caught certified chargrilled chopped
  chunk clarified coarse coated coating cold compound condensed cooked cow cracked creamed crisp crisped crispy crushed cultured cured cut dark
  decaffeinated defatted degermed desiccated diced dietary distilled double dry dutch edible english enriched expeller extra fair fairtrade farmed
  fcf fed fermented fillet filling filtered fine flake flaked flavoured floret fortified fractionated freeze french fresh fried frozen full fully
  glazed grade granule grass grated greek grilled grit ground half halves hard heart heavy himalayan homogenised hot hulled husk hydrochloride ice identical
  infused instant iodised irish isolate isolated italian jumbo kalamata kernel kibbled kosher lake lean light live long low lowfat marinated mature mechanically
  medium medjool microbial mild milled mince minced minimum mix mixed mononitrate natural nature navy nib nonfat nutritional oleic organic parboiled pasteurised
  pearl peel peeled permeate permitted pickled piece pink pitted pod popped prepared pressed proportion puffed pure purified purple range reconstituted reduced
  rehydrated rich rind ripe roast roasted rolled salted scottish sea seasoned seedless semi semisweet separated sheep shelled shredded single skim skimmed skinless
  slice sliced smoke smoked soft soluble sour soured sparkling spirit split spring sprouted star steamed steel stone substance sun sundried sustainable sweet sweetened
  swiss synthetic textured thigh toasted toned topping tree ultra unbleached unrefined unsalted unsweetened varying vine virgin vital whipping whole wild
`);

/** The small words between names, and the rest of a pack's everyday wording. They prove nothing. */
export const PLAIN_WORDS = words(`
  about advice after all amount an any are as at average away bold can containing cool derived each following fresh has have if including ingredient ins into is it
  its least less maintain more one only other our pack percent place please prevent protect quality quantity retain see some source than the these this to up used
  when will with within you your energy cholesterol
`);

/** Everyday label words of other languages. One of them may be a sugar that we cannot see. */
export const FOREIGN_WORDS = words(`
  sucre sirop eau sel farine huile lait ble miel beurre oeuf oeufs poudre arome aromes amidon levure jus chocolat fraise pomme
  azucar jarabe agua harina aceite leche trigo huevo ingredientes acucar xarope farinha leite oleo
  zucker wasser salz mehl weizenmehl milch honig zutaten und sirup glukosesirup zucchero sciroppo acqua olio latte miele ingredienti
  suiker zout melk stroop ingredienten socker sukker vatten sokeri cukier cukr woda seker gula garam
`);
