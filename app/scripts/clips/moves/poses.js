import { subtract, turn } from '../geometry.js';
import { BALL } from '../skeleton.js';

const ANKLE_HEIGHT = 13;

export const TALL = { zoom: 1.02, matAt: 432 };
export const UPRIGHT = { zoom: 1.1, matAt: 432 };
export const KNEELING = { zoom: 1.25, matAt: 412 };
export const LOW = { zoom: 1.46, matAt: 362 };

/** A free limb, by the bearings of its two bones. `tip` is a hand's bearing or a foot's pitch. */
export const swing = (upper, lower, tip) => ({ bearings: [upper, lower], tip });

/**
 * A limb whose wrist or ankle is held at a point. `give` is how much of its bend shows: less
 * than 1 for a joint that stays long, or that bends towards the viewer.
 */
export const pin = (at, tip, give = 1) => ({ at, tip, give });

export const flatFoot = (x) => pin([x, ANKLE_HEIGHT], 0);

/** The foot that `flatFoot(x)` places, with its heel lifted by `pitch`. */
export const onToes = (x, pitch) =>
  pin(subtract([x + BALL[0], ANKLE_HEIGHT + BALL[1]], turn(BALL, pitch)), pitch);

export const arms = (nearArm, farArm = nearArm) => ({ nearArm, farArm });
export const legs = (nearLeg, farLeg = nearLeg) => ({ nearLeg, farLeg });

/**
 * The pose that others start from, facing right. `hip` places her, unless `chest` is given.
 * `lean` tips her spine clockwise, `curl` rounds it and `nod` tips her head. `twist` brings the
 * near shoulder forward, `breath` (0 to 1) fills her ribs and `calm` closes her eyes.
 * From the front, the near limbs are on the right, and each limb is measured outwards.
 */
export const STANDING = {
  view: 'side',
  hip: [0, 168.8],
  lean: 0,
  curl: 0,
  nod: 0,
  twist: 0,
  breath: 0,
  calm: false,
  fists: false,
  ...arms(swing(-3, 8), swing(3, 16)),
  ...legs(flatFoot(-3), flatFoot(4)),
};

const otherSide = (pose) => ({
  ...pose,
  ...arms(pose.farArm, pose.nearArm),
  ...legs(pose.farLeg, pose.nearLeg),
  ...(pose.view === 'front' && {
    hip: [-pose.hip[0], pose.hip[1]],
    lean: -pose.lean,
    curl: -pose.curl,
    nod: -pose.nod,
  }),
});

/** Keys that hold `peak`, go back to `start` and return, taking `seconds` each way. */
export const repeat = (start, peak, seconds, hold = 0.2) => [
  [{ ...start, ...peak }, hold],
  [{ ...start, ...peak }, seconds],
  [start, 0.2],
  [start, seconds],
];

/** Keys that reach `peak` on each side in turn, passing through `middle`. */
export const alternate = (middle, peak, seconds, hold = 0.02) =>
  [{ ...middle, ...peak }, otherSide({ ...middle, ...peak })].flatMap((pose) => [
    [pose, hold],
    [pose, seconds],
    [middle, seconds],
  ]);
