import { ball, crumble, cube, griddled, strip } from '../shapes/cuts.js';
import { bread, drizzle, dust, grain, noodles, sauce, staining, topping, unseen } from './food.js';

const PASTA = ['#FCE08E', '#DDA945'];
const SHORT_PASTA = { ...griddled(24, 10, PASTA, '#D29A3877'), role: 'side', bulk: 6 };
const LONG_PASTA = { colours: PASTA, width: 3.2 };

export const PANTRY = [
  grain('rice, basmati', { colours: ['#EBDFC3', '#FBF4E2', '#FFFFFF'], length: 3.6, width: 2.7 }, [
    [
      /fried rice|pilaf|biryani|paella/,
      { colours: ['#C9702C', '#EBA257', '#F9C888'], length: 4, width: 2.4 },
    ],
    [/brown rice/, { colours: ['#C7A877', '#E3CBA0', '#F5E6C6'], length: 4, width: 2.4 }],
  ]),
  grain('quinoa, bulgur, barley, buckwheat', {
    colours: ['#CBAA6E', '#E8D09C', '#FAEDCB'],
    width: 2.7,
  }),
  grain('couscous, cauliflower rice', { colours: ['#DFBC6C', '#F3D994', '#FFF0BF'], width: 2.6 }),
  grain('oat, oatmeal, muesli', {
    colours: ['#EFDFBF', '#E2C898', '#FBF1DA'],
    length: 2.4,
    width: 3.8,
  }),
  noodles('spaghetti, linguine, tagliatelle, fettuccine', LONG_PASTA),
  noodles('pasta, penne, fusilli, rigatoni, macaroni', SHORT_PASTA, [
    [/spaghetti|linguine|tagliatelle/, LONG_PASTA],
  ]),
  noodles('noodle, ramen', { colours: ['#F3C566', '#C4862C'], width: 3.4 }),
  noodles('rice noodle, vermicelli, udon, udon noodle', {
    colours: ['#FFF6DF', '#DFC391'],
    width: 4.4,
  }),
  noodles('soba, soba noodle', { colours: ['#CDB08A', '#93734F'], width: 3 }),

  bread('bread, toast', { form: 'slice', crust: '#96561F', colours: ['#E8BC78', '#CB8D43'] }),
  bread('sourdough, sourdough bread, baguette, ciabatta', {
    form: 'oval',
    crust: '#9C531C',
    colours: ['#F8DFA6', '#E0A856'],
  }),
  bread('rye, rye bread', { form: 'slice', crust: '#47291A', colours: ['#946440', '#70452A'] }),
  bread('crispbread, cracker', {
    form: 'cracker',
    crust: '#A9763E',
    colours: ['#DDB67C', '#C4955A'],
  }),
  bread('pitta, pita, pitta bread, pita bread, naan, flatbread, roti', {
    form: 'flat',
    crust: '#D9A55C',
    colours: ['#FCEBC2', '#EBC583'],
  }),
  bread('tortilla, wrap', { form: 'flat', crust: '#C7914D', colours: ['#F5DDAC', '#DFB673'] }),
  bread('corn tortilla, taco shell', {
    form: 'flat',
    crust: '#D9A23C',
    colours: ['#FDE7A0', '#F0C661'],
  }),

  topping('almond', ball(3.3, ['#D2914F', '#96541F'], 1.9)),
  topping('cashew, cashew nut', { ...strip(11, 5.8, ['#FFF3D4', '#EBC88A'], 5), maxCount: 8 }),
  topping('peanut, hazelnut, pine nut, nut', ball(2.8, ['#F0C787', '#C98F45'], 1.35)),
  topping('walnut, pecan, granola', crumble(6, ['#C98F50', '#86501F'])),
  topping('pumpkin seed, pistachio, sunflower seed', ball(2.1, ['#8FA651', '#55702F'], 1.9)),
  topping('chocolate, chocolate chip', cube(6, ['#6B3B26', '#361A11']), [[/dipped/, undefined]]),

  dust('sesame, sesame seed', { colours: ['#FFF6DC'], length: 1.4, width: 1.4 }),
  dust('chia, chia seed, flaxseed, poppy seed', { colours: ['#4B4547'], length: 0.5, width: 1.2 }),
  dust('chilli, chili, chilli flake, chili flake, pepper flake', {
    colours: ['#C92A14'],
    length: 1,
    width: 1.5,
  }),
  dust('paprika, chilli powder, cayenne', { colours: ['#C8401ABB'], width: 0.9 }, [
    [/stir in the paprika and pour/, { role: 'drizzle', colours: ['#E8601C'] }],
  ]),
  dust('cinnamon, nutmeg', { colours: ['#96501F99'], width: 1, density: 3 }),
  dust('cocoa, cocoa powder, cacao', staining(40, { colours: ['#A9744F', '#7A4A2F'], width: 1 })),
  dust('oregano, dried herb, mixed herb', { colours: ['#55692B'], length: 1.3, width: 1 }),
  dust('black pepper', { colours: ['#3A2E28'], width: 0.9 }),

  drizzle('honey, maple syrup', { colours: ['#EBA11FCC'], sweet: true }),
  drizzle('peanut butter, almond butter', { colours: ['#B9702B'] }),
  drizzle('tahini', { colours: ['#F5E4BC'] }, [[/stuffed date/, undefined]]),
  dust('pesto', { colours: ['#5E9628AA'], length: 1.2, width: 1.8, density: 9 }),
  drizzle('balsamic, balsamic vinegar', { colours: ['#45201BDD'] }),

  sauce('tinned tomato, canned tomato, chopped tomato, passata, tomato sauce, marinara, salsa', {
    colours: ['#E9532C', '#BC2C16'],
  }),
  sauce(
    'tomato paste, tomato puree, harissa, gochujang',
    staining(5, { colours: ['#EC6A35', '#C83D1B'] }),
  ),
  sauce(
    'curry powder, curry paste, garam masala, turmeric',
    staining(60, { colours: ['#F29D30', '#D06A15'] }),
  ),
  sauce('green curry paste', staining(60, { colours: ['#D5DD8E', '#A5B85A'] })),
  sauce('miso, miso paste', staining(3, { colours: ['#E5BB72', '#C08A3E'] })),
  sauce('coconut milk, cream', staining(0.4, { colours: ['#FFF8E8', '#EFDFBE'] })),
  sauce('stock, broth', staining(0.05, { colours: ['#F0C873', '#D49A3C'] })),

  unseen(
    'water, ice, milk, oil, butter, ghee, flour, cornflour, salt, sugar, vinegar, sauce, paste, powder, juice, wine, mustard, mayonnaise, garlic, ginger, cumin, rice paper',
  ),
];
