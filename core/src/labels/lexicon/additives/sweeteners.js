export const sweeteners = [
  {
    risk: 'high',
    source: 'US FDA, 21 CFR 189.135',
    reason: 'An intense sweetener that the US does not allow. The EU allows it within limits.',
    members: { e952: 'Cyclamate | sodium/calcium cyclamate | cyclamic acid' },
  },
  {
    risk: 'medium',
    source: 'IARC Monographs, volume 134',
    reason:
      'An intense sweetener, allowed within limits. IARC rates aspartame a possible hazard (group 2B).',
    members: {
      e951: 'Aspartame',
      e962: 'Aspartame-acesulfame salt | salt of aspartame acesulfame',
    },
  },
  {
    risk: 'medium',
    source: 'WHO guideline on non-sugar sweeteners',
    reason:
      'An intense artificial sweetener. It is allowed, though the WHO suggests not relying on sweeteners to manage weight.',
    members: {
      e950: 'Acesulfame K | acesulfame | acesulfame potassium | ace k',
      e954: 'Saccharin | saccharine | sodium/calcium saccharin',
      e955: 'Sucralose',
      e961: 'Neotame',
      e969: 'Advantame',
    },
  },
  {
    source: 'WHO guideline on non-sugar sweeteners',
    reason:
      'An intense sweetener made from plants. The WHO suggests not relying on sweeteners to manage weight, these included.',
    members: {
      e957: 'Thaumatin',
      e958: 'Glycyrrhizin',
      e959: 'Neohesperidin DC | neohesperidin/neohesperidine',
      e960: 'Stevia | steviol glycoside | steviol | stevioside | rebaudioside | reb a/m',
    },
    unnumbered: ['Monk fruit extract | luo han guo'],
  },
  {
    reason: 'A sugar alcohol. Large amounts can upset the stomach.',
    members: {
      e420: 'Sorbitol | sorbitol syrup',
      e421: 'Mannitol',
      e953: 'Isomalt',
      e964: 'Polyglycitol syrup | polyglycitol | hydrogenated starch hydrolysate',
      e965: 'Maltitol | maltitol syrup | hydrogenated glucose syrup',
      e966: 'Lactitol',
      e967: 'Xylitol | birch sugar',
      e968: 'Erythritol',
    },
  },
];

export const flavourEnhancers = [
  {
    reason: 'Adds a savoury taste. The same glutamate is in tomatoes and cheese.',
    members: {
      e620: 'Glutamic acid',
      e621: 'Monosodium glutamate | msg | sodium glutamate | monosodium/sodium l glutamate',
      e622: 'Monopotassium glutamate',
      e623: 'Calcium glutamate | calcium diglutamate',
      e624: 'Monoammonium glutamate',
      e625: 'Magnesium glutamate',
    },
  },
  {
    reason: 'Deepens savoury taste, in tiny amounts.',
    members: {
      e626: 'Guanylic acid',
      e627: 'Disodium guanylate | guanylate',
      e628: 'Dipotassium guanylate',
      e629: 'Calcium guanylate',
      e630: 'Inosinic acid',
      e631: 'Disodium inosinate | inosinate',
      e632: 'Dipotassium inosinate',
      e633: 'Calcium inosinate',
      e634: 'Calcium ribonucleotides | calcium 5 ribonucleotide',
      e635: 'Disodium ribonucleotides | ribonucleotide',
    },
  },
  { reason: 'Adds a toasted, sweet aroma.', members: { e636: 'Maltol', e637: 'Ethyl maltol' } },
  { reason: 'An amino acid that rounds out taste.', members: { e640: 'Glycine', e641: 'Leucine' } },
];
