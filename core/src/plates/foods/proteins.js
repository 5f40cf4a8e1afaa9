import { ball, chunk, crumble, cube, disc, griddled, ring, strip } from '../shapes/cuts.js';
import {
  carved,
  chickenBreast,
  draped,
  eggHalf,
  fillet,
  friedEgg,
  meatball,
  poachedEgg,
  prawn,
  sardine,
} from '../shapes/proteins.js';
import { chickpea } from '../shapes/produce.js';
import { cream, each, grain, main, sauce, side, staining, topping } from './food.js';

const POULTRY = ['#F5D193', '#CE8A3A'];
const SEAR = '#84431899';
const WHITE_CHEESE = ['#FFFFFF', '#F1E9D2'];
const WHITE_FISH = ['#FFFDF6', '#F0DDBC'];
const SALMON = ['#FF9F6B', '#E5622F'];
const IN_PIECES = /taco|curry|soup|stew|salad|wrap|pasta|fried rice|sandwich|omelet|frittata/;
const SCRAMBLED_EGG = crumble(11, ['#FFF0A0', '#F9C93C']);
const MEATBALLS = [/meatball|kofta/, each(22, meatball)];

export const PROTEINS = [
  // An egg that is cooked in none of these ways only binds something else.
  main('egg', undefined, [
    [/scrambl/, SCRAMBLED_EGG],
    [/poach/, each(50, poachedEgg)],
    [/fried egg|fry the egg|crack in|baked egg|shakshuka|sunny/, each(50, friedEgg)],
    [/jammy egg|boiled egg|boil the egg/, each(25, eggHalf)],
    [/^[^.]*(\begg|fried rice|stir-fr)/, SCRAMBLED_EGG],
  ]),
  main('chicken, turkey', chunk(10, POULTRY, '#A5541877'), [
    MEATBALLS,
    [/fajita|shred the chicken|salad|souvlaki/, griddled(30, 11, POULTRY, SEAR)],
    [/^(\w+ )?chicken( breast)? with/, each(150, chickenBreast)],
  ]),
  main(
    'chicken mince, turkey mince, pork mince, minced chicken, minced turkey, minced pork, ground chicken, ground turkey, ground pork',
    crumble(6.5, ['#DDB07A', '#A9713C']),
    [MEATBALLS],
  ),
  main(
    'beef mince, lamb mince, minced beef, minced lamb, ground beef, ground lamb',
    crumble(6.5, ['#96583A', '#5C2D1B']),
    [MEATBALLS],
  ),
  main('beef, steak, sirloin, lamb, duck', carved(30, 9, '#5A2C17', ['#B4714A', '#7E4225']), [
    MEATBALLS,
    [/^[^.]*steak with/, { ...carved(52, 11, '#4A2413', ['#EA7F78', '#9C6244']), aligned: true }],
  ]),
  main('pork', carved(32, 13, '#96501E', ['#E9B677', '#C47C38']), [MEATBALLS]),
  main('ham, prosciutto', draped(['#F9B4AE', '#E5837F'], '#FFE5DF')),
  main('bacon, pancetta, lardon', strip(14, 7, ['#E89A80', '#A8402C'], 1)),
  main('sausage, chorizo', disc(8, '#7E341B', ['#D98A62', '#B25A36'], { seeds: '#F3CBA8' })),
  main('salmon, trout', each(140, fillet(SALMON, '#FFD9BDAA', '#96380F66')), [
    [IN_PIECES, chunk(10, SALMON, '#FFD9BDAA')],
  ]),
  main('smoked salmon, smoked trout', draped(['#FF9C70', '#F2663C'], '#FFD9C2')),
  main(
    'cod, haddock, hake, pollock, tilapia, bass, bream, fish',
    each(150, fillet(WHITE_FISH, '#DCC49B', '#E0A24E44')),
    [[IN_PIECES, chunk(10, WHITE_FISH, '#DD6F2499')]],
  ),
  main('tuna', { ...crumble(9, ['#F8DCC8', '#D5A288']), bulk: 0.8 }),
  main('sardine, mackerel', each(22, sardine)),
  main('prawn, shrimp', prawn),
  main('squid, calamari', ring(9, WHITE_FISH)),

  main('tofu, tempeh', cube(17, ['#FCE3A0', '#E0A040'], '#C2762655'), [
    [/tofu scramble|scrambled tofu|crumble the tofu/, crumble(9, ['#FFE587', '#EBAE24'])],
  ]),
  main('silken tofu, soft tofu', cube(15, WHITE_CHEESE)),
  main('paneer', cube(16, ['#FFF8E2', '#F0D9A2'], '#DB963F99')),
  main('halloumi', each(15, griddled(38, 18, ['#FFF3D0', '#EDC47A'], '#A65A1FCC'))),
  side('chickpea, garbanzo bean', chickpea(['#F7D48C', '#D59A42']), [
    [/roast/, chickpea(['#F5BC62', '#BC6420'])],
  ]),
  side('edamame, edamame bean, broad bean', ball(4.6, ['#B0DC66', '#62A532'], 1.45)),
  side('black bean', ball(3.9, ['#54414A', '#21171E'], 1.45)),
  side(
    'white bean, cannellini bean, butter bean, haricot bean',
    ball(4.6, ['#FFF7E3', '#E5CFA3'], 1.6),
  ),
  side('kidney bean, pinto bean, red bean', ball(4.4, ['#A83B35', '#61171C'], 1.65)),
  side('baked bean', ball(4.2, ['#F5A05A', '#D5622A'], 1.5)),
  grain('lentil', { colours: ['#8A5F2E', '#B08444', '#CFA765'], length: 0.5, width: 5 }),
  sauce('red lentil, split pea', staining(5, { colours: ['#F9C54E', '#E5961F'], lumpy: true })),

  topping('feta, goat cheese', cube(9, WHITE_CHEESE), [
    [/lay the feta/, { ...each(45, cube(34, WHITE_CHEESE)), role: 'main' }],
  ]),
  main('mozzarella, burrata', { ...chunk(11, ['#FFFFFF', '#FBEBC0']), bulk: 2.4 }),
  topping('cheddar, cheese, gouda, gruyere', strip(10, 2.4, ['#FFDB70', '#F3B431'], 1)),
  topping('parmesan, pecorino', strip(5, 2.6, ['#FFF9DF', '#F2DFA5'])),
  cream(
    'yogurt, yoghurt, skyr, quark, cream cheese, ricotta, sour cream, creme fraiche, labneh, tzatziki',
    { colours: ['#FFFFFF', '#F4ECDD'] },
  ),
  cream('cottage cheese', { colours: ['#FFFFFF', '#F1E9D6'], lumpy: true }),
  cream('hummus, houmous', { colours: ['#F3DBA5', '#DDB672'] }),
];
