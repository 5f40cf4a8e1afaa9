// Wording around the names that changes what they mean. The notation is that of names.js.

/** How labels name an additive's job. Numbers that follow one are additive numbers. */
export const JOB_NAMES = {
  colour: 'colour | colouring | coloured | colourant | dye',
  preservative: 'preservative | preserved | preserve | mould/mold inhibitor',
  antioxidant: 'antioxidant | oxidant | freshness',
  sweetener: 'sweetener',
  'flavour enhancer': 'enhancer | flavour enhancer',
  'acidity regulator': 'acid | acidity | regulator | acidulant | acidifier | acidifying | buffer',
  'raising agent': 'raising | leavening | baking powder',
  'mineral salt': 'mineral/emulsifying salt | firming | sequestrant | coagulant',
  'anti-caking agent': 'caking | anticaking | free flow/flowing',
  'flour treatment': 'treatment | improver | conditioner',
  thickener: 'thickener | thickening | stabiliser | stabilising | gelling | gum | bulking | binder',
  emulsifier: 'emulsifier | emulsifying',
  humectant: 'humectant',
  glaze: 'glazing',
  'processing aid': 'enzyme | antifoam | antifoaming | foaming | additive | carrier',
  gas: 'propellant | packaging gas',
  nutrient: 'vitamin | mineral',
};

/** Foods and nutrients whose names hold the name of a sugar or an additive. */
export const LOOKALIKES = `sugar snap/pea/pumpkin/alcohol/beet/kelp | sugar cane fibre | honey dew/melon/mushroom/bush/bee
  | agave inulin/fibre | fibre/inulin/oligofructose/chicory/root/allulose syrup | acacia fibre
  | lactic acid culture/starter/bacteria/bacterial | ferric/iron pyrophosphate/diphosphate
  | tocopherol acetate | cellulose casing | glycine max | sugar content/level | blood sugar/glucose | thiamin/thiamine nitrate
  | honey crisp | resistant maltodextrin | sugar apple/substitute | chocolate liquor/mass/malt/extract
  | rice/fish/oat/corn/crab/potato/noodle/press cake | cake flour | marshmallow root/leaf | fleur de sel
  | royal/grass/pork/petroleum jelly | orange b vitamin/carotene`;

/** Claims: what follows is not in the food. */
export const CLAIMS =
  'free from/of | not contain/include | contain no | made without | never | not sweetened with';

/** Trace warnings: what follows is not an ingredient. */
export const TRACES = `may contain/include | may also contain | may be present | contain trace
  | facility/factory/equipment/premises that/which
  | made/produced/processed/packed/packaged/manufactured in/on a facility/factory/plant/line`;

/** A warning of one of these is about one ingredient, and the list goes on after it. */
export const HARD_PARTS = 'bone | pip | pit | shell | stalk | stone';

/** The next name is not in the food. At the start of a sentence, nor are those listed after it. */
export const NEGATIONS = 'no | non | not | without | zero | nothing | trace of | instead of';

/** These open like a denial, but what follows them is in the food. */
export const NOT_DENIALS = `no/not more/less than | not from/exceeding | no salt added
  | may contain one/2/less | may also contain one/2/less`;

/** Words that open the name and address of a maker. */
export const MAKERS = `manufactured/distributed/packed/packaged/produced/marketed/imported/made/bottled/mfd/mfg/mkt/mktd/dist by/for
  | product/produce of | www | tel | customer | consumer`;

/** Words that show a name or an address, wherever they stand in it. */
export const ADDRESS_WORDS =
  'lane | road | street | avenue | drive | ltd | limited | inc | llc | plc | pty | pvt | gmbh | company';

/** Words that open the rest of a pack's print: advice, panels and storage. */
export const ASIDES = `allergy | allergen | for allergen | nutrition | nutritional information/value/fact
  | supplement fact | typical value | per serving/serve | serving size/per/suggestion | daily value/intake
  | total fat/sugar/carbohydrate | of which | saturated/trans fat | saturates | calories | kcal | kj
  | naturally occurring | store | storage | keep | once opened | refrigerate | best before/by | use by
  | net wt/weight | suitable for | warning | caution | direction | instruction | shake well
  | made/produced/manufactured in | question or comment`;

/** Beside "sugar", these make it a claim or a row of a nutrition panel. */
export const ABOUT_SUGAR = `low | lower | less | reduced | total | added | amount | source | content | gram
  | naturally | which | fairtrade | trade | traded | certified`;

/** What allergen lines and trace warnings name. */
export const ALLERGENS = `milk | dairy | egg | fish | shellfish | crustacean | mollusc | nut | peanut | groundnut
  | almond | hazelnut | walnut | cashew | pecan | pistachio | macadamia | coconut | wheat | barley | rye | oat
  | spelt | gluten | cereal | soy | soya | soybean | sesame | celery | mustard | lupin | sulphite | sulphur
  | anchovy | anchovies | shrimp | prawn | crab | tuna | salmon | phenylalanine`;

/** Ingredients whose parts nearly always follow in brackets, and the parts that tend to come first. */
export const COMPOUNDS =
  'seasoning | sauce | batter | marinade | dressing | filling | topping | coating | bread | pastry | dough | wafer';
export const FIRST_PARTS =
  'water | salt | flour | oil | starch | milk | vinegar | tomatoes | spice';
