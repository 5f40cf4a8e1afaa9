import { add, between, jointBetween, subtract, travel, turn } from './geometry.js';

export const THIGH = 80;
/** From the ankle of a flat foot to its ball. */
export const BALL = [19, -8.5];

const LEG = [THIGH, 76];
const ARM = [54, 48];
const SPINE = 95;
const SPINE_SEGMENTS = 12;

const tiltAt = ({ lean, curl }, height) =>
  lean + curl * (Math.min(Math.max(height / SPINE, 0), 1) - 0.5);

function alongSpine(pose, height) {
  const length = height / SPINE_SEGMENTS;
  return Array.from({ length: SPINE_SEGMENTS }, (_, index) =>
    turn([0, length], tiltAt(pose, (index + 0.5) * length)),
  ).reduce(add);
}

function solveLimb(root, { at, bearings, tip, give = 1 }, bones, { fold, outward }) {
  if (bearings) {
    const joint = travel(root, bearings[0] * outward, bones[0]);
    return { root, joint, end: travel(joint, bearings[1] * outward, bones[1]), tip, outward };
  }
  const end = [at[0] * outward, at[1]];
  const straight = between(root, end, bones[0] / (bones[0] + bones[1]));
  const joint = between(straight, jointBetween(root, end, bones, fold * outward), give);
  return { root, joint, end, tip, outward };
}

/** Turns a pose (see moves/poses.js) into the positions of her joints. */
export function solve(pose) {
  const hip = pose.chest ? subtract(pose.chest, alongSpine(pose, SPINE)) : pose.hip;
  const onTorso = ([across, height]) =>
    add(add(hip, alongSpine(pose, height)), turn([across, 0], tiltAt(pose, height)));

  const front = pose.view === 'front';
  const arm = (limb, side) =>
    solveLimb(
      onTorso(front ? [26 * side, SPINE - 1 + 2 * pose.breath] : [pose.twist * side, SPINE]),
      limb,
      ARM,
      { fold: front ? 1 : -1, outward: front ? side : 1 },
    );
  const leg = (limb, side) => ({
    ...solveLimb(onTorso([front ? 15 * side : 0, 0]), limb, LEG, {
      fold: 1,
      outward: front ? side : 1,
    }),
    seat: onTorso([front ? 14 * side : -6, 3]),
  });

  const shoulderTilt = tiltAt(pose, SPINE);
  const nape = onTorso([0, SPINE + 5]);
  const skull = add(nape, turn([0, front ? 20 : 18], shoulderTilt + pose.nod * 0.6));
  const tilt = shoulderTilt + pose.nod;
  return {
    onTorso,
    neck: [nape, skull],
    head: { centre: add(skull, turn([front ? 0 : 2, 18], tilt)), tilt },
    nearArm: arm(pose.nearArm, 1),
    farArm: arm(pose.farArm, -1),
    nearLeg: leg(pose.nearLeg, 1),
    farLeg: leg(pose.farLeg, -1),
  };
}
