// An Android widget can hold no React Native view, so its pictures are SVG text.
const SYMBOL_PATHS = {
  moon: 'M11 3.5A8.6 8.6 0 1 0 20.5 13A6.8 6.8 0 0 1 11 3.5Z',
  check: 'M4.5 12.5l5 5l10-11',
  sun: 'M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M12 2.5v2M12 19.5v2M2.5 12h2M19.5 12h2M5.3 5.3l1.4 1.4M17.3 17.3l1.4 1.4M5.3 18.7l1.4-1.4M17.3 6.7l1.4-1.4',
  sunset:
    'M7.5 16a4.5 4.5 0 0 1 9 0M2.5 16h19M7 20h10M12 5.5v2.5M4.6 8.6l1.7 1.7M19.4 8.6l-1.7 1.7',
  leaf: 'M6 18C3 10 9 4 20 4C20 15 14 21 6 18ZM3.5 20.5L13 11',
};

const RADIUS = 45;
const ROUND = 2 * Math.PI * RADIUS;

const svg = (side, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}" fill="none" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;

const outline = (symbol, color) =>
  `<path d="${SYMBOL_PATHS[symbol]}" stroke="${color}" stroke-width="2"/>`;

export const symbolArt = (face, colors) => svg(24, outline(face.symbol, colors[face.color]));

export function ringArt(face, colors, progress) {
  const ink = colors[face.color];
  const band = `cx="50" cy="50" r="${RADIUS}" stroke-width="9"`;
  const knob = `<circle cx="50" cy="${50 - RADIUS}" r="2" fill="${colors.card}" transform="rotate(${progress * 360} 50 50)"/>`;
  return svg(
    100,
    `<defs><linearGradient id="band" x1="1" y1="1" x2="0" y2="0">
      <stop offset="0.15" stop-color="${ink}"/>
      <stop offset="0.85" stop-color="${face.color === 'accent' ? colors.cycle : ink}"/>
    </linearGradient></defs>
    <circle ${band} stroke="${colors.text}" stroke-opacity="0.1"/>
    <circle ${band} stroke="url(#band)" stroke-dasharray="${progress * ROUND} ${ROUND}" transform="rotate(-90 50 50)"/>
    ${progress < 1 ? knob : ''}
    <g transform="translate(35 35) scale(1.25)">${outline(face.symbol, ink)}</g>`,
  );
}
