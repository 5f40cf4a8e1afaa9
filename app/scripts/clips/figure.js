import { add, bearingOf, between, distance, travel, turn } from './geometry.js';
import { drawHead } from './head.js';
import { LEGGINGS, LEGGINGS_SHADE, LEGGINGS_TRIM, SKIN, SKIN_SHADE } from './palette.js';
import { bone, filled, line } from './shapes.js';
import { BALL } from './skeleton.js';
import { drawTorso } from './torso.js';

const TOE = { length: 9, radius: 3 };
// Past this pitch the top of the foot lies on the mat, and the toes no longer tuck under.
const INSTEP_DOWN = 120;

function hand({ joint, end, tip, outward }, fists) {
  const bearing = tip === undefined ? bearingOf(joint, end) : tip * outward;
  if (fists) return bone(end, travel(end, bearing, 8), [4.5, 6.5, 7]);
  const palm = travel(end, bearing, 3);
  return (
    bone(end, travel(end, bearing, 18), [4.4, 7.4, 3]) +
    bone(palm, travel(palm, bearing + 38 * outward, 9.5), [3, 3, 2])
  );
}

function footInProfile({ end, tip }) {
  const [heel, ball, pointed] = [[-2, -7.5], BALL, [28, -10]].map((point) =>
    add(end, turn(point, tip)),
  );
  const tucked = pointed[1] < TOE.radius && tip < INSTEP_DOWN;
  const run = Math.sqrt(Math.max(0, TOE.length ** 2 - (ball[1] - TOE.radius) ** 2));
  const toe = tucked ? [ball[0] + run, TOE.radius] : pointed;
  return [
    bone(end, heel, [5.4, 5.4, 5.5]),
    bone(heel, ball, [5.5, 4.6, 4.5]),
    bone(end, ball, [5.4, 4.8, 4.2]),
    bone(ball, toe, [4.5, 4, TOE.radius]),
  ].join('');
}

const footFromFront = ({ end, tip, outward }) =>
  bone(end, add(end, [(5 + tip / 4) * outward, -9]), [5.4, 5.6, 6.2]);

function drawArm(arm, { fists }, colour) {
  const { root, joint, end } = arm;
  const forearm = bone(joint, end, [6.4, 7.8, 4.2]) + hand(arm, fists);
  // The contour starts below the shoulder, and keeps an arm distinct where it crosses her face.
  const contour = bone(between(root, joint, 0.25), joint, [7, 8.6, 6.4]) + forearm;
  return `<g fill="none" stroke="${SKIN_SHADE}" stroke-width="1.4">${contour}</g>
    ${filled(colour, bone(root, joint, [8.6, 9.4, 6.4]), forearm)}`;
}

function drawLeg(leg, { view }, skin, cloth) {
  const { seat, root, joint, end } = leg;
  const cuff = between(joint, end, 0.8);
  const foot = view === 'front' ? footFromFront(leg) : footInProfile(leg);
  const hem = `<path d="M${between(joint, end, 0.66)}L${cuff}" stroke="${cloth}" stroke-width="13.6" stroke-linecap="butt"/>`;
  const hip = bone(seat, between(root, joint, 0.65), [18.5, 18, 13.5]);
  return [
    filled(skin, bone(cuff, end, [6.3, 5.6, 5.4]), foot),
    filled(
      cloth,
      hip,
      bone(root, joint, [18.5, 20, 11]),
      bone(joint, between(joint, end, 0.7), [11, 14.5, 7]),
      hem,
    ),
  ].join('');
}

function seam({ root, joint, end }) {
  const path = `M${between(root, joint, 0.05)}L${between(root, joint, 0.85)}
    Q${joint} ${between(joint, end, 0.15)}L${between(joint, end, 0.74)}`;
  return line(path, LEGGINGS_TRIM, 2.2);
}

// Parts her thighs where they overlap, and shrinks away as her stance widens.
function inseam({ onTorso, nearLeg, farLeg }) {
  const top = onTorso([0, -17]);
  const overlap = 1 - distance(nearLeg.joint, farLeg.joint) / 72;
  const knees = between(nearLeg.joint, farLeg.joint, 0.5);
  return overlap > 0
    ? line(`M${top}L${between(top, knees, overlap ** 2 * 1.7)}`, LEGGINGS_SHADE, 1.4)
    : '';
}

export function drawFigure(body, pose) {
  const neck = filled(SKIN, bone(...body.neck, [8, 6.8, 6.8]));
  const trunk = drawTorso(body, pose) + neck + drawHead(body.head, pose);
  const nearLeg = drawLeg(body.nearLeg, pose, SKIN, LEGGINGS);
  const nearArm = drawArm(body.nearArm, pose, SKIN);
  const backToFront =
    pose.view === 'front'
      ? [
          drawLeg(body.farLeg, pose, SKIN, LEGGINGS),
          nearLeg,
          inseam(body),
          trunk,
          drawArm(body.farArm, pose, SKIN),
          nearArm,
        ]
      : [
          drawArm(body.farArm, pose, SKIN_SHADE),
          drawLeg(body.farLeg, pose, SKIN_SHADE, LEGGINGS_SHADE),
          trunk,
          nearLeg,
          seam(body.nearLeg),
          nearArm,
        ];
  return backToFront.join('');
}
