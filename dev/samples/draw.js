// Redraws the sample photos beside this file: node dev/samples/draw.js. The products are invented.
import path from 'node:path';
import sharp from 'sharp';
import { labelArt } from './labelArt.js';
import { panelArt } from './panelArt.js';
import { emptyDesk, salmonPlate } from './tableArt.js';

const HAM = {
  brand: 'WILLOWMERE',
  product: 'Peppered Ham',
  colour: '#7A3B3B',
  ingredients: [
    'Pork (87%), water, sea salt, potato starch,',
    'white pepper, thyme, onion powder, garlic',
    'powder, preservative (sodium nitrite).',
  ],
  note: 'Keep refrigerated. Once opened, eat within 2 days.',
  nutrition: {
    Energy: '118 kcal',
    Fat: '3.4 g',
    Carbohydrate: '2.1 g',
    'of which sugars': '0.3 g',
    Protein: '19.5 g',
    Salt: '1.9 g',
  },
};

const GRANOLA_PANEL = {
  colour: '#A9622B',
  rows: [
    ['Typical values', 'Per 100 g', '45 g serving'],
    ['Energy', '1896 kJ', '853 kJ'],
    ['', '452 kcal', '203 kcal'],
    ['Fat', '17 g', '7.7 g'],
    ['of which saturates', '2.1 g', '0.9 g'],
    ['Carbohydrate', '63 g', '28 g'],
    ['of which sugars', '18 g', '8.1 g'],
    ['Protein', '9.1 g', '4.1 g'],
    ['Salt', '0.40 g', '0.18 g'],
  ],
};

const SAMPLES = {
  'label-granola': labelArt({
    brand: 'LARK & LADLE',
    product: 'Almond Granola',
    colour: '#A9622B',
    ingredients: [
      'Rolled oats, brown rice syrup, maltodextrin,',
      'almonds (9%), sunflower oil, soy lecithin,',
      'sea salt.',
    ],
    note: 'May contain peanuts and sesame.',
    nutrition: {
      Energy: '452 kcal',
      Fat: '17 g',
      Carbohydrate: '62 g',
      'of which sugars': '18 g',
      Fibre: '7 g',
      Protein: '10 g',
      Salt: '0.4 g',
    },
  }),
  'label-plain-yoghurt': labelArt({
    brand: 'WILLOWMERE',
    product: 'Plain Yoghurt',
    colour: '#2F6690',
    ingredients: [
      'Pasteurised whole milk, cream, live cultures',
      '(Lactobacillus bulgaricus, Streptococcus',
      'thermophilus).',
    ],
    note: 'Keep refrigerated. Once opened, eat within 3 days.',
    nutrition: {
      Energy: '96 kcal',
      Fat: '5 g',
      Carbohydrate: '3.8 g',
      'of which sugars': '3.8 g',
      Protein: '9 g',
      Salt: '0.1 g',
    },
  }),
  'label-sweets': labelArt({
    brand: 'FIZZWICK',
    product: 'Rainbow Chews',
    colour: '#B8336A',
    ingredients: [
      'Sugar, glucose syrup, water, gelatine,',
      'acid (citric acid), flavourings, colours',
      '(E102, E129, titanium dioxide),',
      'glazing agent (carnauba wax).',
    ],
    note: 'Store in a cool, dry place.',
    nutrition: {
      Energy: '348 kcal',
      Fat: '0.2 g',
      Carbohydrate: '81 g',
      'of which sugars': '63 g',
      Protein: '5 g',
      Salt: '0.1 g',
    },
  }),
  'label-cut-off': labelArt({
    brand: 'LARK & LADLE',
    product: 'Seeded Crackers',
    colour: '#4E7145',
    offset: 400,
    ingredients: [
      'Wholemeal wheat flour, olive oil, golden syrup,',
      'pumpkin seeds, sunflower seeds, malt extract,',
      'linseed, rosemary, sea salt.',
    ],
    note: 'Store in a cool, dry place.',
    nutrition: {
      Energy: '468 kcal',
      Fat: '21 g',
      Carbohydrate: '53 g',
      'of which sugars': '8 g',
      Protein: '13 g',
      Salt: '1.2 g',
    },
  }),
  'label-ham-blurred': labelArt({ ...HAM, blurred: [2] }),
  'label-ham-rest': labelArt({ ...HAM, blurred: [-1, 0] }),
  // GS1 keeps barcodes that start with 952 for examples.
  'panel-granola': panelArt({ ...GRANOLA_PANEL, barcode: '9520123456788' }),
  'panel-smudged': panelArt({ ...GRANOLA_PANEL, smudged: 'Fat' }),
  'meal-salmon': salmonPlate,
  'no-food': emptyDesk,
};

for (const [name, svg] of Object.entries(SAMPLES)) {
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 78, mozjpeg: true })
    .toFile(path.join(import.meta.dirname, `${name}.jpg`));
}
