import { travel } from '../geometry.js';
import { THIGH } from '../skeleton.js';
import {
  alternate,
  arms,
  flatFoot,
  KNEELING,
  legs,
  LOW,
  onToes,
  pin,
  repeat,
  STANDING,
  swing,
} from './poses.js';

const OUTSTRETCHED = { ...LOW, zoom: 1.36 };
// The pitch of a foot whose top lies on the mat.
const INSTEP = 149;

const palm = (x, give = 0.1) => pin([x, 5.5], 84, give);
const shinDown = (kneeX) => pin([kneeX - 76, 9], INSTEP);
/** Where her hip is when her knee rests at `kneeX` and her thigh leans by `lean`. */
const overKnee = (kneeX, lean) => travel([kneeX, 11], 180 - lean, THIGH);

const ALL_FOURS = {
  ...STANDING,
  hip: overKnee(-35, 0),
  lean: 80,
  ...arms(palm(58), palm(65)),
  ...legs(shinDown(-35)),
};
const ON_BACK = { ...STANDING, chest: [-65, 18], lean: -93, nod: 12 };

const pushUp = (lean) => ({ hip: overKnee(-62, lean), lean });
const hugging = (thigh, shin, wrist) => ({
  ...arms(pin(wrist, 140)),
  ...legs(swing(thigh, shin, -40), swing(thigh - 4, shin + 5, -45)),
});

export const FLOOR_MOVES = {
  mountainClimber: {
    camera: LOW,
    keys: alternate(
      { ...ALL_FOURS, chest: [85, 107], lean: 81, ...arms(palm(87)), ...legs(onToes(-170, 72)) },
      { lean: 85, nearLeg: pin([-22, 48], 104) },
      0.32,
      0.06,
    ),
  },
  gluteBridge: {
    camera: LOW,
    keys: repeat(
      { ...ON_BACK, chest: [-55, 18], ...arms(palm(46)), ...legs(flatFoot(104), flatFoot(112)) },
      { lean: -114, nod: 41 },
      1.3,
      0.8,
    ),
  },
  kneePushUp: {
    camera: LOW,
    keys: repeat(
      { ...ALL_FOURS, ...pushUp(77), ...arms(palm(90, 1), palm(96, 1)), ...legs(shinDown(-62)) },
      pushUp(56.8),
      1.3,
    ),
  },
  plank: {
    camera: LOW,
    keys: repeat(
      {
        ...STANDING,
        chest: [92, 61],
        lean: 84,
        ...arms(swing(0, 88), swing(6, 89)),
        ...legs(onToes(-181, 80)),
      },
      { breath: 1, lean: 85, nod: -3 },
      1.8,
    ),
  },
  birdDog: {
    camera: OUTSTRETCHED,
    keys: alternate(
      {
        ...ALL_FOURS,
        hip: overKnee(-14, 0),
        nod: 4,
        ...arms(swing(0, 0, 84)),
        ...legs(swing(0, -89, INSTEP)),
      },
      { farArm: swing(94, 96, 94), nearLeg: swing(-89, -91, 135) },
      1.2,
      1,
    ),
  },
  deadBug: {
    camera: OUTSTRETCHED,
    keys: alternate(
      { ...ON_BACK, chest: [-80, 18], ...arms(swing(180, 180)), ...legs(swing(178, 90, -60)) },
      { farArm: swing(252, 256), nearLeg: swing(99, 96, -56) },
      1.4,
      0.4,
    ),
  },
  catCow: {
    camera: LOW,
    keys: repeat(
      { ...ALL_FOURS, calm: true, curl: -52, nod: -16, breath: 1 },
      { curl: 74, lean: 79, nod: 12, breath: 0 },
      2.4,
      0.6,
    ),
  },
  downDog: {
    camera: LOW,
    keys: repeat(
      {
        ...ALL_FOURS,
        chest: [86, 105],
        ...arms(palm(105), palm(111)),
        ...legs(onToes(-120, 80), onToes(-116, 80)),
      },
      {
        chest: [35, 80],
        lean: 137,
        curl: -6,
        nod: 18,
        ...legs(onToes(-120, 20), onToes(-116, 20)),
      },
      1.6,
      4.6,
    ),
  },
  lowLunge: {
    camera: KNEELING,
    keys: repeat(
      {
        ...STANDING,
        calm: true,
        hip: overKnee(-35, 16),
        ...arms(swing(16, 44), swing(24, 52)),
        ...legs(shinDown(-35), flatFoot(90)),
      },
      {
        hip: overKnee(-35, 36),
        lean: -2,
        curl: -20,
        breath: 1,
        nod: 6,
        ...arms(swing(198, 200), swing(188, 194)),
      },
      2,
      3,
    ),
  },
  childsPose: {
    camera: LOW,
    keys: repeat(
      {
        ...STANDING,
        calm: true,
        hip: overKnee(-14, -67),
        lean: 89,
        curl: 58,
        nod: -4,
        ...arms(palm(104, 0.6), palm(108, 0.6)),
        ...legs(shinDown(-14)),
      },
      { breath: 1.4, hip: overKnee(-14, -65.5), curl: 64, nod: -6 },
      2.4,
    ),
  },
  kneeHug: {
    camera: LOW,
    keys: repeat(
      { ...ON_BACK, chest: [-30, 18], calm: true, breath: 1, ...hugging(208, 76, [38, 82]) },
      { breath: 0, ...hugging(228, 88, [18, 68]) },
      2.2,
      0.6,
    ),
  },
};
