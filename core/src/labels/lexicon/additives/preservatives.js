export const preservatives = [
  {
    risk: 'high',
    source: 'EU Directive 2006/52/EC',
    reason: 'A preservative that the EU no longer allows in food.',
    members: {
      e216: 'Propylparaben | propyl paraben/hydroxybenzoate | propyl p/para hydroxybenzoate | propyl p/para hydroxy benzoate/benzoic',
      e217: 'Sodium propylparaben | sodium propyl paraben | sodium propyl p/para hydroxybenzoate',
    },
  },
  {
    risk: 'high',
    source: 'EU Regulation 2018/98',
    reason: 'A preservative that the EU has withdrawn, for lack of safety data.',
    members: { e203: 'Calcium sorbate' },
  },
  {
    risk: 'high',
    source: 'EU Regulation 1333/2008, Annex II',
    reason: 'A preservative that the EU allows in no food but caviar.',
    members: { e284: 'Boric acid', e285: 'Borax | sodium tetraborate/borate | tetraborate' },
  },
  {
    risk: 'medium',
    source: 'IARC Monographs, volume 94',
    reason:
      'A curing salt. IARC rates it a probable hazard (group 2A) where it forms nitroso compounds in the body.',
    members: {
      e249: 'Potassium nitrite',
      e250: 'Sodium nitrite | nitrite',
      e251: 'Sodium nitrate | nitrate',
      e252: 'Potassium nitrate | saltpetre | saltpeter',
    },
  },
  {
    reason: 'Keeps mould and yeast from growing.',
    members: {
      e200: 'Sorbic acid',
      e201: 'Sodium sorbate',
      e202: 'Potassium sorbate | sorbate',
    },
  },
  {
    reason: 'Keeps acidic foods and drinks from spoiling.',
    members: {
      e210: 'Benzoic acid',
      e211: 'Sodium benzoate | benzoate',
      e212: 'Potassium benzoate',
      e213: 'Calcium benzoate',
    },
  },
  {
    reason: 'A paraben preservative that the EU still allows within limits.',
    members: {
      e214: 'Ethylparaben | ethyl paraben | ethyl p hydroxybenzoate',
      e215: 'Sodium ethylparaben',
      e218: 'Methylparaben | methyl paraben | methyl p hydroxybenzoate',
      e219: 'Sodium methylparaben | sodium methyl paraben',
    },
  },
  {
    reason:
      'A sulphite that keeps colour and freshness. It can bother people with asthma or a sulphite sensitivity.',
    members: {
      e220: 'Sulphur dioxide | sulphiting agent | sulphite?',
      e221: 'Sodium sulphite',
      e222: 'Sodium bisulphite | sodium hydrogen sulphite',
      e223: 'Sodium metabisulphite | metabisulphite | sodium disulphite',
      e224: 'Potassium metabisulphite',
      e225: 'Potassium sulphite',
      e226: 'Calcium sulphite',
      e227: 'Calcium bisulphite',
      e228: 'Potassium bisulphite | potassium hydrogen sulphite',
    },
  },
  {
    reason: 'Keeps mould off the peel of citrus fruit.',
    members: { e231: 'Orthophenyl phenol', e233: 'Thiabendazole' },
  },
  {
    reason: 'A preservative made by fermentation, mostly for cheese.',
    members: { e234: 'Nisin', e235: 'Natamycin | pimaricin' },
  },
  {
    reason: 'Holds back bacteria and yeasts, in very small amounts.',
    members: {
      e239: 'Hexamine | hexamethylene tetramine',
      e242: 'Dimethyl dicarbonate',
      e243: 'Ethyl lauroyl arginate | lauric arginate',
    },
  },
  {
    reason: 'Keeps mould off bread and cakes.',
    members: {
      e280: 'Propionic acid',
      e281: 'Sodium propionate',
      e282: 'Calcium propionate',
      e283: 'Potassium propionate',
    },
  },
  {
    reason: 'An enzyme from egg white that protects cheese and wine.',
    members: { e1105: 'Lysozyme' },
  },
];

export const antioxidants = [
  {
    risk: 'high',
    source: 'EU Regulation 2018/1481',
    reason: 'Keeps fats fresh. The EU has withdrawn it, for lack of safety data.',
    members: { e311: 'Octyl gallate', e312: 'Dodecyl gallate | lauryl gallate' },
  },
  {
    risk: 'medium',
    source: 'IARC Monographs, volume 40',
    reason:
      'Keeps fats fresh. IARC rates it a possible hazard (group 2B), from studies in animals.',
    members: { e320: 'BHA | butylated hydroxyanisole' },
  },
  {
    reason: 'A synthetic antioxidant that keeps fats fresh. It is allowed only in small amounts.',
    members: {
      e319: 'TBHQ | butylhydroquinone | butyl/butylated hydroquinone',
      e321: 'BHT | butylated hydroxytoluene',
      e310: 'Propyl gallate',
    },
  },
  {
    reason: 'A form of vitamin C that keeps food fresh.',
    members: {
      e300: 'Ascorbic acid | vitamin c?',
      e301: 'Sodium ascorbate',
      e302: 'Calcium ascorbate',
      e303: 'Potassium ascorbate',
      e304: 'Ascorbyl palmitate | fatty acid ester of ascorbic acid',
      e305: 'Ascorbyl stearate',
    },
  },
  {
    narrowedBy: /^e30[789]/,
    reason: 'Vitamin E from plant oils, which keeps fats fresh.',
    members: { e306: 'Tocopherols | vitamin e?' },
  },
  {
    reason: 'A form of vitamin E that keeps fats fresh.',
    members: { e307: 'Alpha-tocopherol', e308: 'Gamma-tocopherol', e309: 'Delta-tocopherol' },
  },
  {
    reason: 'A relative of vitamin C that keeps colour bright.',
    members: {
      e315: 'Erythorbic acid | isoascorbic acid',
      e316: 'Sodium erythorbate | erythorbate | isoascorbate',
    },
  },
  {
    reason: 'Protects the colour and taste of food in jars and tins.',
    members: {
      e385: 'Calcium disodium EDTA | edta | calcium disodium',
      e386: 'Disodium EDTA',
      e512: 'Stannous chloride',
    },
  },
  {
    reason: 'An extract of the herb that keeps fats fresh.',
    members: { e392: 'Rosemary extract | extract/extractive of rosemary' },
  },
];
