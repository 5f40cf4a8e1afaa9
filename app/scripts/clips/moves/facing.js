import { alternate, arms, legs, pin, repeat, STANDING, swing, TALL, UPRIGHT } from './poses.js';

const PORTRAIT = { zoom: 2.2, matAt: 826 };

const foot = (x, lift = 0) => pin([x, 13 + lift], 0, 0.12);

const FACING = { ...STANDING, view: 'front', ...arms(swing(12, 8)), ...legs(foot(18)) };
const CALM = { ...FACING, calm: true };

const JACK_IN = { ...FACING, hip: [0, 161], ...legs(foot(14)) };
const JACK_AIR = { ...FACING, hip: [0, 183], ...arms(swing(88, 104)), ...legs(foot(40, 17)) };
const JACK_OUT = { ...FACING, hip: [0, 153], ...arms(swing(150, 184)), ...legs(foot(66)) };

export const FACING_MOVES = {
  breathe: {
    camera: UPRIGHT,
    keys: repeat(
      { ...CALM, nod: 4, ...arms(pin([17, 196], -66, 0.7), pin([13, 236], -118)) },
      { breath: 1.4, nod: 0, ...arms(pin([19, 199], -66, 0.7), pin([14, 242], -118)) },
      2.6,
      0.6,
    ),
  },
  sunReach: { camera: TALL, keys: repeat(CALM, { breath: 1, ...arms(swing(166, 200)) }, 2.4, 0.6) },
  sideBend: {
    camera: TALL,
    keys: alternate(
      { ...CALM, hip: [0, 167.5], ...legs(foot(32)) },
      { hip: [-8, 167], lean: 18, curl: 36, nod: 2, ...arms(swing(6, -12), swing(192, 238)) },
      1.5,
      1,
    ),
  },
  neckRelease: { camera: PORTRAIT, keys: alternate(CALM, { nod: 30 }, 1.1, 1.8) },
  stepJack: {
    camera: TALL,
    keys: alternate(
      { ...FACING, hip: [0, 167], ...legs(foot(16)) },
      { hip: [-4, 161], lean: -2, ...arms(swing(148, 172)), ...legs(foot(80, 7), foot(16)) },
      0.5,
      0.08,
    ),
  },
  jumpingJack: {
    camera: TALL,
    keys: [JACK_OUT, JACK_AIR, JACK_IN, JACK_AIR].map((pose) => [pose, 0.29]),
  },
  sumoSquat: {
    camera: UPRIGHT,
    keys: repeat(
      { ...FACING, hip: [0, 157], ...arms(pin([7, 218], -172)), ...legs(pin([74, 13], 36, 0.7)) },
      { hip: [0, 104], ...arms(pin([7, 165], -172)) },
      1.3,
    ),
  },
};
