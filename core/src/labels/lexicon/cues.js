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
  | honey crisp | resistant maltodextrin | sugar apple/substitute`;

/** What follows is not in the food, up to the end of the sentence. */
export const DENIALS = `free from/of | may contain/include | may also contain | may be present | contain trace
  | not contain/include | contain no | made without | facility/factory/equipment/premises that/which
  | made/produced/processed/packed/packaged/manufactured in/on a facility/factory/plant/line | never`;

/** The next name is not in the food. At the start of a sentence, nor are those listed after it. */
export const NEGATIONS = 'no | non | not | without | zero | nothing | trace of | instead of';

/** These open like a denial, but what follows them is in the food. */
export const NOT_DENIALS = `no/not more/less than | not from/exceeding | no salt added
  | may contain one/2/less | may also contain one/2/less`;

/** Words that open the rest of a pack's print: advice, panels, storage and addresses. */
export const ASIDES = `allergy | allergen | nutrition fact/information | nutritional information/value/fact
  | supplement fact | typical value | per serving/serve | serving size/per/suggestion | daily value/intake
  | total fat/sugar/carbohydrate | of which | saturated/trans fat | saturates | calories | kcal | kj | carbohydrate
  | naturally occurring | store | storage | keep | once opened | refrigerate | best before/by | use by
  | manufactured/distributed/packed/produced/marketed/imported/made by/for | product/produce of
  | net wt/weight | suitable for | warning | direction | instruction | www | tel | customer | consumer`;
