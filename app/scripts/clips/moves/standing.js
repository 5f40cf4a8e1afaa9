import {
  alternate,
  arms,
  flatFoot,
  legs,
  onToes,
  pin,
  repeat,
  STANDING,
  swing,
  TALL,
  UPRIGHT,
} from './poses.js';

const handsOnHips = (lean) => arms(swing(-48 - lean, 46 - lean), swing(-40 - lean, 46 - lean));

const JOGGING = { ...STANDING, fists: true, ...arms(swing(-4, 80)), ...legs(flatFoot(0)) };
const PUMPING = arms(swing(-45, 40), swing(42, 130));

const GUARD = {
  ...STANDING,
  fists: true,
  hip: [-14, 159],
  lean: 5,
  ...arms(swing(22, 156), swing(42, 160)),
  ...legs(onToes(-62, 18), flatFoot(22)),
};
const JAB = { ...GUARD, hip: [-9, 159], lean: 9, nod: -4, twist: -6, farArm: swing(86, 97) };
const CROSS = {
  ...GUARD,
  hip: [-4, 159],
  lean: 12,
  nod: -7,
  twist: 8,
  ...arms(swing(86, 97), swing(20, 156)),
  nearLeg: onToes(-62, 42),
};

const lunging = (hip, lean, nearLeg) => ({
  ...STANDING,
  hip,
  lean,
  nod: -lean,
  ...handsOnHips(lean),
  ...legs(nearLeg, flatFoot(58)),
});
const LUNGE_TALL = lunging([55, 168.8], 0, flatFoot(52));
const LUNGE_STEP = lunging([32, 162], 7, pin([-30, 42], 42));
const LUNGE_LAND = lunging([-10, 138], 7, onToes(-126, 58));
const LUNGE_LOW = lunging([-20, 98], 5, onToes(-126, 76));

export const STANDING_MOVES = {
  march: {
    camera: UPRIGHT,
    keys: alternate(JOGGING, { ...PUMPING, nearLeg: pin([54, 72], 24) }, 0.38),
  },
  highKnees: {
    camera: TALL,
    keys: alternate(
      { ...JOGGING, hip: [4, 184], lean: 2, ...legs(pin([14, 46], 34)) },
      { hip: [4, 172], ...PUMPING, ...legs(pin([62, 102], 38), onToes(-4, 20)) },
      0.21,
    ),
  },
  punches: {
    camera: UPRIGHT,
    keys: [
      [CROSS, 0.08],
      [CROSS, 0.36],
      [GUARD, 0.25],
      [{ ...GUARD, hip: [-16, 155] }, 0.28],
      [JAB, 0.06],
      [JAB, 0.3],
      [GUARD, 0.3],
    ],
  },
  squat: {
    camera: UPRIGHT,
    keys: repeat(
      STANDING,
      { hip: [-52, 98], lean: 38, curl: -10, nod: -22, ...arms(swing(84, 88), swing(90, 94)) },
      1.3,
    ),
  },
  reverseLunge: {
    camera: UPRIGHT,
    keys: [
      [LUNGE_LOW, 0.2],
      [LUNGE_LOW, 0.65],
      [LUNGE_LAND, 0.4],
      [LUNGE_STEP, 0.45],
      [LUNGE_TALL, 0.4],
      [LUNGE_TALL, 0.45],
      [LUNGE_STEP, 0.4],
      [LUNGE_LAND, 0.75],
    ],
  },
  hipHinge: {
    camera: UPRIGHT,
    keys: repeat(
      { ...STANDING, ...handsOnHips(0) },
      { hip: [-38, 161], lean: 72, curl: -8, nod: -4, ...handsOnHips(72) },
      1.5,
    ),
  },
  calfRaise: {
    camera: UPRIGHT,
    keys: repeat(
      { ...STANDING, ...handsOnHips(0) },
      { hip: [12, 180.4], ...legs(onToes(-3, 50), onToes(4, 50)) },
      0.9,
      0.6,
    ),
  },
  quadStretch: {
    camera: UPRIGHT,
    keys: repeat(
      {
        ...STANDING,
        lean: 3,
        ...arms(pin([-36, 174], -8), swing(84, 92)),
        nearLeg: swing(-2, -152, 200),
      },
      {
        breath: 1,
        curl: -8,
        ...arms(pin([-43, 177], -8), swing(88, 96)),
        nearLeg: swing(-12, -157, 205),
      },
      2,
      0.8,
    ),
  },
};
