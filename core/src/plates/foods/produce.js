import { ball, chunk, cluster, cube, disc, ring, strip, wedge } from '../shapes/cuts.js';
import {
  blueberry,
  citrusSlice,
  citrusWedge,
  dippedStrawberry,
  floret,
  frillyLeaf,
  frond,
  leaf,
  mushroom,
  pakChoi,
  pearHalf,
  ribbon,
  rocket,
  spear,
  sprig,
  strawberryHalf,
  stuffedDate,
  tomatoHalf,
  tomatoWedge,
  watermelonCube,
} from '../shapes/produce.js';
import { citrus, each, herb, leaves, side, staining, topping } from './food.js';

const CARROT = ['#FFA23E', '#EC7014'];
const CUCUMBER = ['#EAF7CC', '#BFE293'];
const AVOCADO = ['#E6EC94', '#8FBF45'];
const APPLE = ['#FFF8DC', '#F6E0A2'];
const RED_PEPPER = ['#FA5A3C', '#CC2318'];
const STICKS = /sticks|wrap|rolls/;

export const PRODUCE = [
  side('asparagus', spear(68), [[/pasta|risotto|salad|stir-fr|omelet|frittata|soup/, spear(28)]]),
  side('aubergine, eggplant', disc(12, '#47204D', ['#EBC27A', '#B9772F'], { seeds: '#7C4820' })),
  side('avocado', { ...wedge(44, '#4C8A2F', AVOCADO, 0.4), aligned: true }, [
    [
      /mash(ed| the) avocado|smashed avocado/,
      { role: 'cream', colours: ['#C5DC6C', '#86B63F'], lumpy: true },
    ],
  ]),
  side('bean sprout, beansprout', strip(24, 2.8, ['#FFFFFA', '#E9E2B9'], 4)),
  side('beetroot, beet', staining(4, cube(12, ['#B92F66', '#741440']))),
  side('broccoli, broccolini, tenderstem', floret(['#79C450', '#2F7D30'], '#A9D672', '#9BD36A88')),
  side('brussels sprout', ball(8, ['#A7D264', '#4F9334'])),
  side('cabbage, slaw, coleslaw, sauerkraut, fennel', strip(24, 3.8, ['#EEF8CF', '#AED47A'], 2)),
  side('red cabbage', strip(26, 3.4, ['#B565B5', '#6E2A7C'], 4)),
  side('carrot', disc(7.5, CARROT[1], CARROT, { core: '#FFB95F' }), [
    [/matchsticks|slaw|rolls/, strip(24, 3, CARROT, 1)],
    [STICKS, { ...strip(44, 7.5, CARROT), aligned: true }],
  ]),
  side('cauliflower', floret(['#FFFCEE', '#EED5A0'], '#F6EDC6', '#A85F1E99')),
  side('celery', strip(8, 5, ['#D5EBA0', '#94C45A'], 2), [
    [STICKS, { ...strip(44, 7.5, ['#D9EFA8', '#9CCB60']), aligned: true }],
  ]),
  side('cherry tomato, baby tomato, grape tomato', tomatoHalf(10)),
  side('tomato', tomatoWedge, [
    [/\bdh?al\b|curry|stew/, cube(7, tomatoWedge.colours)],
    [/grate the tomato/, { role: 'cream', colours: ['#F8684A', '#DD3822'], lumpy: true }],
  ]),
  side(
    'courgette, zucchini',
    disc(10.5, '#38782C', ['#F8F0B4', '#D3DA7E'], { core: '#E2B85C66' }),
    [[/meatball/, undefined]],
  ),
  side('cucumber', disc(11.5, '#2F7A36', CUCUMBER, { core: '#C9E6A0', seeds: '#FAFFE9' }), [
    [/ribbons/, ribbon],
    [/smashed cucumber/, wedge(27, '#2F7A36', CUCUMBER, 0.72)],
    [/matchsticks|rolls/, strip(24, 3.4, ['#DFF2BA', '#62A84B'])],
    [STICKS, { ...strip(44, 7.5, ['#DFF2BA', '#3E8A3B']), aligned: true }],
  ]),
  side('green bean, french bean, runner bean, mangetout, snap pea, snow pea, okra', {
    ...strip(44, 5.4, ['#7DBE4A', '#3E8A2E'], 3),
    aligned: true,
  }),
  side('kimchi', chunk(8, ['#F9A05A', '#D93E1A'], '#B9251277')),
  side('leek', ring(7, ['#F0F7CB', '#A5CC62'])),
  side('mushroom, shiitake', mushroom),
  side('onion', { ...cube(4.5, ['#FBDFA8', '#E8B56C']), bulk: 0.2 }, [
    [/salad|cups|fajita|red onion/, strip(20, 3, ['#F3D9EE', '#A2408A'], 6)],
  ]),
  side('pea, petits pois', ball(3.9, ['#9BD455', '#529E2C'])),
  side('bell pepper, red pepper, sweet pepper, pepper, capsicum', {
    ...strip(25, 5.6, RED_PEPPER, 4),
    minGrams: 15,
  }),
  side('green pepper, green bell pepper', strip(25, 5.6, ['#6FB845', '#2F7F2C'], 4)),
  side('yellow pepper, yellow bell pepper', strip(25, 5.6, ['#FFD945', '#EDA912'], 4)),
  side('potato, gnocchi, parsnip', chunk(11, ['#FFE9A3', '#DDA544'], '#C9822E55')),
  side('radish', disc(8, '#DB3560', ['#FFFFFF', '#FBE6EA'])),
  side('sweet potato, squash, butternut, pumpkin', cube(14, ['#FFB23F', '#EE8118'])),
  side('sweetcorn, corn', cube(6.4, ['#FFE45E', '#F3B417'])),
  side('bok choy, pak choi, choy sum', pakChoi),

  leaves('spinach, chard, watercress, greens', staining(4, leaf(31, 20, ['#5BA843', '#276C2C']))),
  leaves('kale, cavolo nero', staining(4, frillyLeaf(11, ['#478F45', '#1D5830']))),
  leaves('lettuce, romaine, little gem, salad', frillyLeaf(17, ['#D3EC8E', '#6DB53F'])),
  leaves('rocket, arugula', rocket),

  side('apple', { ...wedge(40, '#D6342F', APPLE), aligned: true }),
  side('banana', disc(11, '#F0D684', ['#FFF8D6', '#FAE9A9'], { seeds: '#B8955488' })),
  side('blueberry', staining(3, blueberry)),
  side('blackberry', staining(3, cluster(7, ['#6A3E78', '#2A1535'], 7))),
  side('raspberry, berry', staining(3, cluster(7.5, ['#FA5C7C', '#C4184A'], 7))),
  side('strawberry', staining(2, strawberryHalf), [[/dipped/, each(25, dippedStrawberry)]]),
  side('date', chunk(5, stuffedDate.colours), [[/stuffed date/, each(12, stuffedDate)]]),
  side('grape, cherry', ball(7, ['#B0486F', '#671C44'], 1.15)),
  side('kiwi', disc(13, '#7FA82E', ['#B8DB55', '#7FBB2F'], { core: '#E9F3B5', seeds: '#2A2415' })),
  side('mango, pineapple, papaya', cube(14, ['#FFCE3D', '#F99B16'])),
  side('orange, clementine, satsuma, mandarin', citrusSlice(14, ['#FFB637', '#F7850F']), [
    [/orange slices/, each(23, citrusSlice(25, ['#FFB637', '#F7850F']))],
  ]),
  side('peach, nectarine, apricot, plum', {
    ...wedge(42, '#DB4A33', ['#FFCF5E', '#F9982F']),
    aligned: true,
  }),
  side('pear', { ...wedge(38, '#A9B23A', APPLE), aligned: true }, [
    [/^[^.]*pears?\./, each(80, pearHalf)],
  ]),
  side('watermelon', watermelonCube),

  topping('olive', ring(5.4, ['#5B4658', '#281C29'])),
  topping('caper', ball(2.6, ['#8A9A45', '#55662A'])),
  topping(
    'raisin, sultana, cranberry, pomegranate, pomegranate seed',
    ball(2.8, ['#A5384A', '#5E1A26'], 1.3),
  ),
  topping('spring onion, scallion, green onion, chive', ring(3.7, ['#DDF3B0', '#55A838'])),
  herb('basil', leaf(20, 13, ['#62BA45', '#27812F'])),
  herb('mint', leaf(17, 11, ['#7BD069', '#329549'])),
  herb('parsley, coriander, cilantro, herb', sprig(['#5DB544', '#2A7F30'])),
  herb('dill, thyme, rosemary', frond),
  citrus('lemon, lemon juice', citrusWedge('#F7CB1E', ['#FFF29B', '#FADB4A']), [
    [/^[^.]*lemon/, { ...citrusSlice(14, ['#FFF29B', '#F7D02E']), role: 'topping', maxCount: 3 }],
  ]),
  citrus('lime, lime juice', citrusWedge('#4E9F2F', ['#DDF09A', '#A9D456'])),
];
