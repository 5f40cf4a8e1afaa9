import { LEGGINGS, LEGGINGS_TRIM, SKIN, TOP, TOP_TRIM } from './palette.js';
import { blob, filled } from './shapes.js';

// Each row is a height along the spine, and how far her outline lies to the right and the left.
const OUTLINES = {
  side: [
    [-17, 8, 11],
    [-7, 17, 22],
    [6, 19.5, 24.5],
    [22, 19, 19.5],
    [40, 17, 15],
    [57, 18, 15.5],
    [73, 24.5, 17],
    [87, 20, 17.5],
    [99, 12, 13.5],
    [110, 5, 7],
  ],
  front: [
    [-14, 14, 14],
    [-6, 30, 30],
    [6, 32.5, 32.5],
    [22, 28.5, 28.5],
    [42, 22.5, 22.5],
    [58, 23, 23],
    [76, 26.5, 26.5],
    [92, 26, 26],
    [101, 28, 28],
    [105.5, 17, 17],
    [110, 6, 6],
  ],
};
const NECKLINES = {
  side: [
    [26, 90],
    [10, 94],
    [-4, 99],
    [-20, 101],
    [-12, 122],
    [20, 122],
  ],
  front: [
    [14, 104],
    [10, 91],
    [0, 87],
    [-10, 91],
    [-14, 104],
    [-12, 120],
    [12, 120],
  ],
};
const HEM = 36;
const RIBS = 66;

/** A strip across the torso between two heights, wider than she is. */
function band(onTorso, from, to) {
  const heights = Array.from({ length: 9 }, (_, index) => from + ((to - from) * index) / 8);
  const edge = (across) => heights.map((height) => onTorso([across, height]));
  return `<polygon points="${[...edge(40), ...edge(-40).reverse()].join(' ')}"/>`;
}

export function drawTorso({ onTorso }, { view, breath }) {
  const swell = (height) => 2 * breath * Math.max(0, 1 - Math.abs(height - RIBS) / 45);
  const rows = OUTLINES[view];
  const outline = blob([
    ...rows.map(([height, right]) => onTorso([right + swell(height), height])),
    ...rows.map(([height, , left]) => onTorso([-left - swell(height), height])).reverse(),
  ]);
  return `<clipPath id="torso">${outline}</clipPath>
    <g clip-path="url(#torso)">
      ${filled(LEGGINGS, band(onTorso, -30, HEM))}
      ${filled(LEGGINGS_TRIM, band(onTorso, HEM - 6, HEM + 1))}
      ${filled(TOP, band(onTorso, HEM, 115))}
      <g fill="${SKIN}" stroke="${TOP_TRIM}" stroke-width="2">${blob(NECKLINES[view].map(onTorso))}</g>
    </g>`;
}
