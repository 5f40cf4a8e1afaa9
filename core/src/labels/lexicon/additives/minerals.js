export const raisingAgents = [
  {
    reason: 'Baking soda or a close relative, which helps dough rise.',
    members: {
      e500: 'Sodium carbonates | sodium bicarbonate/sesquicarbonate/bicarb | sodium hydrogen/acid carbonate | baking/bicarb/bicarbonate soda | bicarbonate of soda',
      e501: 'Potassium carbonates | potassium bicarbonate | potassium hydrogen carbonate',
      e503: 'Ammonium carbonates | ammonium bicarbonate | ammonium hydrogen carbonate',
    },
  },
  {
    reason: 'A phosphate salt that helps baking rise and keeps food moist.',
    members: {
      e450: 'Diphosphates | pyrophosphate | sodium acid pyrophosphate | sodium/disodium/tetrasodium diphosphate/pyrophosphate',
    },
  },
  {
    reason: 'A slow-acting part of baking powder. It adds a little aluminium.',
    members: {
      e541: 'Sodium aluminium phosphate | aluminium phosphate',
      e521: 'Sodium aluminium sulphate | aluminium sodium sulphate',
    },
  },
];

export const mineralSalts = [
  {
    reason: 'A phosphate salt that holds moisture in meat, fish and cheese.',
    members: {
      e451: 'Triphosphates | tripolyphosphate',
      e452: 'Polyphosphates | hexametaphosphate | metaphosphate',
    },
  },
  {
    reason: 'A mineral salt, often used in place of some table salt.',
    members: { e508: 'Potassium chloride' },
  },
  {
    reason: 'A mineral salt that keeps food firm or helps it set.',
    members: {
      e509: 'Calcium chloride',
      e511: 'Magnesium chloride | nigari',
      e516: 'Calcium sulphate | gypsum',
      e518: 'Magnesium sulphate*',
      e520: 'Aluminium sulphate',
      e522: 'Potassium alum | alum | potassium aluminium sulphate',
      e523: 'Ammonium alum',
    },
  },
  {
    reason: 'A mineral salt that steadies acidity or feeds yeast.',
    members: {
      e510: 'Ammonium chloride',
      e514: 'Sodium sulphate | sodium bisulphate | sodium acid sulphate',
      e515: 'Potassium sulphate',
      e517: 'Ammonium sulphate',
    },
  },
];

export const antiCakingAgents = [
  {
    risk: 'high',
    source: 'EU Regulation 380/2012',
    reason: 'A mineral that holds aluminium. The EU has withdrawn it as an additive.',
    members: {
      e556: 'Calcium aluminium silicate',
      e558: 'Bentonite',
      e559: 'Kaolin | aluminium silicate',
    },
  },
  {
    reason: 'A fine mineral that keeps powders from clumping.',
    members: {
      e504: 'Magnesium carbonate',
      e542: 'Bone phosphate',
      e551: 'Silicon dioxide | silica | silicone dioxide',
      e552: 'Calcium silicate',
      e553: 'Magnesium silicate | talc',
      e554: 'Sodium aluminosilicate | silicoaluminate | sodium aluminium silicate',
      e555: 'Potassium aluminium silicate | mica',
    },
  },
  {
    reason: 'A stable compound that keeps salt flowing, in tiny amounts.',
    members: {
      e535: 'Sodium ferrocyanide | prussiate of soda',
      e536: 'Potassium ferrocyanide',
      e538: 'Calcium ferrocyanide',
    },
  },
  {
    reason: 'Made from fat; keeps powders and tablets from sticking.',
    members: {
      e470: 'Salts of fatty acids | calcium/sodium stearate',
      e570: 'Stearic acid | fatty acid?',
      e572: 'Magnesium stearate',
    },
  },
];

export const flourTreatments = [
  {
    risk: 'high',
    source: 'EU Regulation 1333/2008, Annex II',
    reason: 'A dough strengthener that the EU does not allow in food.',
    members: { e924: 'Potassium bromate | bromate | bromated' },
  },
  {
    risk: 'high',
    source: 'EU Regulation 1333/2008, Annex II',
    reason: 'A dough conditioner that the EU does not allow in food.',
    members: { e927a: 'Azodicarbonamide' },
  },
  {
    reason: 'An amino acid that makes dough easier to work.',
    members: { e920: 'L-cysteine | cysteine' },
  },
  {
    reason: 'An iodine salt that strengthens dough.',
    members: { e916: 'Calcium iodate?', e917: 'Potassium iodate?' },
  },
  {
    reason: 'Whitens or strengthens flour, and breaks down in baking.',
    members: { e928: 'Benzoyl peroxide', e930: 'Calcium peroxide' },
  },
  { reason: 'Feeds yeast in dough, and softens chewing gum.', members: { e927b: 'Carbamide' } },
];
