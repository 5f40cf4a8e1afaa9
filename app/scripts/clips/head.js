import { BLUSH, HAIR, HAIR_SHINE, LIPS, SKIN, SKIN_SHADE, TOP, TOP_TRIM } from './palette.js';
import { line } from './shapes.js';

const eye = (x, calm) =>
  line(`M${x - 3} -5.5q3 -1.8 6 0`, HAIR, 1.1) +
  (calm
    ? line(`M${x - 2.8} 0.6q2.8 2.6 5.6 0`, HAIR, 1.3)
    : `<ellipse cx="${x}" cy="0.8" rx="1.7" ry="2.3" fill="${HAIR}"/>`);

const cheek = (x) => `<ellipse cx="${x}" cy="8" rx="4" ry="3" fill="${BLUSH}" opacity="0.6"/>`;

const ear = (x) => `<ellipse cx="${x}" cy="3" rx="3.4" ry="4.6" fill="${SKIN}"/>
  <circle cx="${x}" cy="7.6" r="1.5" fill="${TOP_TRIM}"/>`;

const bun = (angle) => `<g transform="rotate(${angle})">
  <ellipse cy="-34" rx="12" ry="10.5" fill="${HAIR}"/>
  ${line('M-6 -37q4 -5 10 -3', HAIR_SHINE, 1.5)}${line('M-8 -25.5q8 -3.5 16 0', TOP, 4.5)}
</g>`;

const profile = (calm) => `
  ${bun(-24)}
  ${line('M-3 13Q1 20 6 21', SKIN_SHADE, 3)}
  <path fill="${SKIN}" d="M-16 -6C-14 -26 17 -26 18.5 -6Q18.5 0 21.6 4.5Q22.6 7 19 8C19 14 18 22 11 22C0 21 -16 14 -16 -6Z"/>
  <path fill="${HAIR}" d="M19 -9C22 -21 8 -27 -3 -25.5C-26 -23 -28 4 -12 15C-8 12 -4 6 0 2C2 -3 9 -6 12 -13Q16 -12 19 -9Z"/>
  ${line('M8 -19Q-4 -22 -13 -15', HAIR_SHINE, 1.5)}
  ${ear(-3)}${cheek(8.5)}${eye(12.5, calm)}${line('M13 12.6q2.4 2 5 1', LIPS, 1.5)}`;

const fullFace = (calm) => `
  ${bun(0)}
  <ellipse cy="-4" rx="21.5" ry="21.5" fill="${HAIR}"/>
  ${ear(-18)}${ear(18)}
  <ellipse cy="20.5" rx="6.3" ry="4.5" fill="${SKIN_SHADE}"/>
  <path fill="${SKIN}" d="M-17.5 0C-14 -11 -2 -9 4 -16C8 -10 15 -10 17.5 0C17.5 13 9 22 0 22S-17.5 13 -17.5 0Z"/>
  ${line('M-2 -20Q-12 -18 -16 -10', HAIR_SHINE, 1.5)}
  ${cheek(-10.5)}${cheek(10.5)}${eye(-7, calm)}${eye(7, calm)}
  ${line('M-1.6 7q1.6 1.3 3.2 0', SKIN_SHADE, 1.2)}${line('M-4.5 12q4.5 4 9 0', LIPS, 1.6)}`;

/** The faces are drawn as in any SVG, with y downwards, round the middle of the head. */
export const drawHead = ({ centre, tilt }, { view, calm }) =>
  `<g transform="translate(${centre}) scale(1.06 -1.06) rotate(${tilt})">
    ${view === 'front' ? fullFace(calm) : profile(calm)}
  </g>`;
