export const colours = [
  {
    risk: 'high',
    source: 'US FDA, 21 CFR 81.10',
    reason: 'A synthetic red dye that the US no longer allows in food.',
    members: { e123: 'Amaranth dye | amaranth?', e125: 'Ponceau SX (Red 4) | ponceau sx' },
  },
  {
    risk: 'high',
    source: 'US FDA, 90 FR 4628',
    reason: 'A synthetic pink dye. The US FDA has withdrawn its approval for food.',
    members: { e127: 'Erythrosine (Red 3) | erythrosine | erythrosin' },
  },
  {
    risk: 'high',
    source: 'EU Regulation 884/2007',
    reason: 'A synthetic red dye that the EU no longer allows in food.',
    members: { e128: 'Red 2G' },
  },
  {
    risk: 'high',
    source: 'EU Regulation 1333/2008, Annex II; US FDA',
    reason: 'A synthetic dye that the EU does not allow, and the US FDA has moved to withdraw.',
    members: { e121: 'Citrus Red 2 | citrus red | citrus red no 2' },
    unnumbered: ['Orange B'],
  },
  {
    risk: 'high',
    source: 'EU Regulation 1129/2011',
    reason: 'A synthetic dye that the EU no longer allows in food.',
    members: { e154: 'Brown FK', e160f: 'Apocarotenoic ester' },
  },
  {
    risk: 'high',
    source: 'EU Regulation 2022/63',
    reason: 'A whitener that the EU has withdrawn from food as a precaution.',
    members: { e171: 'Titanium dioxide | titanium oxide' },
  },
  {
    risk: 'medium',
    source: 'EU Regulation 1333/2008, Annex V',
    reason:
      'A synthetic dye. The EU requires a note that it may affect children’s activity and attention.',
    members: {
      e102: 'Tartrazine (Yellow 5) | tartrazine',
      e104: 'Quinoline yellow | food yellow 13',
      e110: 'Sunset yellow (Yellow 6) | sunset yellow | orange yellow s | food yellow 3',
      e122: 'Carmoisine | azorubine | acid red 14',
      e124: 'Ponceau 4R | ponceau | cochineal red a | brilliant scarlet | food red 7',
      e129: 'Allura red (Red 40) | allura red | allura | food red 17',
    },
  },
  {
    risk: 'medium',
    source: 'IARC Monographs, volume 101',
    reason:
      'A brown colour that can hold traces of 4-MEI, which IARC rates a possible hazard (group 2B).',
    members: {
      e150c: 'Ammonia caramel | caramel iii | caramel colour/class iii | class iii caramel',
      e150d:
        'Sulphite ammonia caramel | ammonia sulphite caramel | caramel iv | caramel colour/class iv | class iv caramel | acid proof caramel',
    },
  },
  {
    risk: 'medium',
    source: 'EU Regulation 1333/2008, Annex II',
    reason: 'A synthetic dye that is not among those the EU allows in food.',
    members: {
      e107: 'Yellow 2G',
      e143: 'Fast green (Green 3) | fast green',
    },
  },
  {
    narrowedBy: /^e150./,
    reason:
      'A brown colour made by heating sugar. The label doesn’t say which of its four classes; two can hold traces of 4-MEI.',
    members: { e150: 'Caramel colour | caramel?' },
  },
  {
    reason: 'A brown colour made by heating sugar, without ammonia.',
    members: {
      e150a: 'Plain caramel | caramel i | class i caramel',
      e150b: 'Caustic sulphite caramel',
    },
  },
  {
    reason: 'A synthetic dye, allowed within set limits.',
    members: {
      e131: 'Patent blue V | patent blue',
      e132: 'Indigo carmine (Blue 2) | indigo carmine | indigotine',
      e133: 'Brilliant blue (Blue 1) | brilliant blue',
      e142: 'Green S',
      e151: 'Brilliant black | black pn',
      e155: 'Brown HT',
      e180: 'Lithol rubine',
    },
  },
  {
    reason: 'The yellow pigment of turmeric.',
    members: {
      e100: 'Curcumin | turmeric oleoresin | oleoresin turmeric | turmeric/curcuma extract | turmeric?',
    },
  },
  { reason: 'Vitamin B2, used here for its yellow colour.', members: { e101: 'Riboflavin?' } },
  {
    reason: 'A red colour made from cochineal insects, so not vegetarian.',
    members: { e120: 'Carmine | cochineal | carminic acid' },
  },
  {
    reason: 'A green colour made from the pigment of leaves.',
    members: {
      e140: 'Chlorophyll | chlorophyllin',
      e141: 'Copper chlorophyll | copper chlorophyllin | copper complex/complexes of chlorophyll/chlorophyllin | copper complex/complexes of chlorophyll and chlorophyllin | chlorophyll/chlorophyllin copper',
    },
  },
  {
    reason: 'A black colour made from charred plants.',
    members: { e153: 'Vegetable carbon | carbon black | charcoal?' },
  },
  {
    narrowedBy: /^e160./,
    reason: 'A family of yellow to red pigments found in plants.',
    members: { e160: 'Carotenoids' },
  },
  { reason: 'The orange pigment of carrots.', members: { e160a: 'Carotene | beta carotene' } },
  {
    reason: 'An orange colour from the seeds of the achiote tree.',
    members: { e160b: 'Annatto | bixin | norbixin' },
  },
  {
    reason: 'A red colour drawn from peppers.',
    members: {
      e160c:
        'Paprika extract | paprika oleoresin/extractive | oleoresin paprika | oleoresin/extractive/extract of paprika | capsanthin | capsorubin | paprika?',
    },
  },
  {
    reason: 'A yellow to red pigment of the kind found in fruit, flowers and algae.',
    members: {
      e160d: 'Lycopene',
      e160e: 'Apocarotenal | carotenal',
      e161b: 'Lutein',
      e161g: 'Canthaxanthin',
      e161h: 'Zeaxanthin',
      e161j: 'Astaxanthin',
      e164: 'Saffron?',
    },
  },
  {
    reason: 'The red pigment of beetroot.',
    members: { e162: 'Beetroot red | beet red | betanin | beetroot?' },
  },
  {
    reason: 'The red and purple pigments of berries and grapes.',
    members: { e163: 'Anthocyanins | grape skin extract' },
  },
  {
    reason: 'Chalk, used to whiten or to balance acidity.',
    members: { e170: 'Calcium carbonate*' },
  },
  {
    reason: 'A mineral colour, mostly for coatings and decoration.',
    members: {
      e172: 'Iron oxide',
      e173: 'Aluminium powder',
      e174: 'Silver leaf | silver?',
      e175: 'Gold leaf | gold?',
    },
  },
];
