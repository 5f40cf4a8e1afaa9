import { drawFigure } from './figure.js';
import { FLOOR, MAT, MAT_EDGE, MOONLIGHT, SHADOW, SKY } from './palette.js';
import { solve } from './skeleton.js';

export const WIDTH = 640;
export const HEIGHT = 480;

const STARS = [
  [70, 96, 6],
  [118, 48, 3.5],
  [44, 208, 3.5],
  [560, 70, 4],
  [596, 168, 6],
];
const SHADOW_FADES_BY = 130;

const star = ([x, y, size]) =>
  `<path transform="translate(${x} ${y}) scale(${size})" d="M0 -1Q0 0 1 0Q0 0 0 1Q0 0 -1 0Q0 0 0 -1Z"/>`;

// The moon's halo swells as she breathes in, which paces a held pose from across the room.
const drawBackdrop = ({ breath }) => `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${SKY[0]}"/><stop offset="0.85" stop-color="${SKY[1]}"/>
  </linearGradient>
  <radialGradient id="shadow">
    <stop stop-color="${SHADOW}"/><stop offset="1" stop-color="${SHADOW}" stop-opacity="0"/>
  </radialGradient>
  <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
  <g fill="${MOONLIGHT}">
    <circle cx="${WIDTH / 2}" cy="236" r="196" fill-opacity="0.13"/>
    <circle cx="${WIDTH / 2}" cy="236" r="${214 + 20 * breath}" fill-opacity="0.06"/>
    <g fill-opacity="0.55">${STARS.map(star).join('')}</g>
  </g>`;

const mat = (colour, drop) =>
  `<path transform="translate(0 ${-drop})" d="M-178 12H178L200 -13H-200Z" fill="${colour}" stroke="${colour}" stroke-width="8"/>`;

const GROUND = `<rect x="-400" y="-200" width="800" height="232" fill="${FLOOR}"/>
  ${mat(MAT_EDGE, 4)}${mat(MAT, 0)}`;

/** Each part of her casts a pool that is smaller and darker the nearer it is to the mat. */
function drawShadow({ onTorso, head, nearArm, farArm, nearLeg, farLeg }) {
  const joints = [nearArm, farArm, nearLeg, farLeg].flatMap(({ joint, end }) => [joint, end]);
  const trunk = [0, 45, 90].map((height) => onTorso([0, height]));
  return [...joints, ...trunk, head.centre]
    .filter(([, y]) => y < SHADOW_FADES_BY)
    .map(
      ([x, y]) => `<ellipse cx="${x + 4}" rx="${42 + y / 3}" ry="11" fill="url(#shadow)"
      fill-opacity="${0.4 * (1 - y / SHADOW_FADES_BY)}"/>`,
    )
    .join('');
}

/** One frame as SVG. The camera gives the zoom and how far down the frame the mat lies. */
export function drawScene(pose, { zoom, matAt }) {
  const body = solve(pose);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"
    stroke-linecap="round" stroke-linejoin="round">
    ${drawBackdrop(pose)}
    <g transform="translate(${WIDTH / 2} ${matAt}) scale(${zoom} ${-zoom})">
      ${GROUND}${drawShadow(body)}${drawFigure(body, pose)}
    </g>
  </svg>`;
}
