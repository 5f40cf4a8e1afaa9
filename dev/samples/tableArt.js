const GOLDEN_ANGLE = 2.39996;

/** Draws `count` things evenly over a disc, the way seeds fill a sunflower. */
const scatter = (count, radius, draw) =>
  Array.from({ length: count }, (_, index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    return draw(
      distance * Math.cos(index * GOLDEN_ANGLE),
      distance * Math.sin(index * GOLDEN_ANGLE),
      index,
    );
  }).join('');

const onTable = (things) => `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200">
  <defs>
    <linearGradient id="wood" x2="1" y2="1"><stop stop-color="#DDBB92"/><stop offset="1" stop-color="#B98B5C"/></linearGradient>
    <linearGradient id="salmon" x2="0" y2="1"><stop stop-color="#FBA67B"/><stop offset="1" stop-color="#DE6A3C"/></linearGradient>
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
      <feDropShadow dx="6" dy="12" stdDeviation="11" flood-opacity=".28"/>
    </filter>
  </defs>
  <rect width="1200" height="1200" fill="url(#wood)"/>
  <path d="M0 230H1200M0 490H1200M0 750H1200M0 1010H1200" stroke="#8E6238" stroke-opacity=".3" stroke-width="4"/>
  ${things}
</svg>`;

const grain = (x, y, index) =>
  `<ellipse rx="16" ry="6" fill="#FFFDF5" stroke="#E2D9C2" transform="translate(${x} ${y}) rotate(${index * index * 37})"/>`;

const GREENS = ['#3E7D32', '#4F9440', '#336B2B'];
const floret = ([
  x,
  y,
  angle,
]) => `<g transform="translate(${x} ${y}) rotate(${angle})" filter="url(#shadow)">
  <path d="M-26 20L-15 105H15L26 20Z" fill="#A6C96B"/>
  ${scatter(46, 54, (cx, cy, index) => `<circle cx="${cx}" cy="${cy * 0.8}" r="15" fill="${GREENS[index % 3]}"/>`)}
</g>`;

export const salmonPlate = onTable(`
  <circle cx="600" cy="600" r="500" fill="#E4ECEE" filter="url(#shadow)"/>
  <circle cx="600" cy="600" r="425" fill="#D5E1E5" stroke="#C3D2D7" stroke-width="4"/>
  <g transform="translate(440 450)" filter="url(#shadow)"><circle r="165" fill="#F1EAD6"/>${scatter(330, 165, grain)}</g>
  ${[
    [730, 330, -20],
    [855, 430, 35],
    [725, 480, 10],
    [895, 580, 70],
  ]
    .map(floret)
    .join('')}
  <g transform="translate(560 775) rotate(-12)" filter="url(#shadow)">
    <path d="M-250-70Q-240-105-190-105L200-90Q255-80 255-20V50Q250 95 195 98L-200 105Q-255 100-258 40Z" fill="url(#salmon)"/>
    ${[-200, -135, -70, -5, 60, 125, 185].map((x) => `<path d="M${x}-82q48 82 0 168" fill="none" stroke="#FFDCC4" stroke-width="6" stroke-linecap="round" opacity=".75"/>`).join('')}
    ${scatter(22, 70, (x, y, index) => `<ellipse rx="9" ry="3" fill="#4C7F35" transform="translate(${x * 2.6} ${y}) rotate(${index * 53})"/>`)}
  </g>
  <g transform="translate(835 815)" filter="url(#shadow)">
    <circle r="72" fill="#FFF8D6" stroke="#F2CE2E" stroke-width="10"/>
    <circle r="32" fill="none" stroke="#F9E36B" stroke-width="52" stroke-dasharray="22 3.13"/>
  </g>`);

export const emptyDesk = onTable(`
  <g transform="rotate(-8 520 600)" filter="url(#shadow)">
    <rect x="240" y="220" width="560" height="760" rx="28" fill="#5B4B9A"/>
    <rect x="710" y="220" width="22" height="760" fill="#3D3170"/>
  </g>
  <g transform="rotate(10 950 600)" filter="url(#shadow)">
    <rect x="930" y="300" width="38" height="540" rx="6" fill="#F0B93B"/>
    <path d="M930 838h38l-19 70Z" fill="#EBD3AE"/><path d="M943 886h12l-6 22Z" fill="#333"/>
  </g>`);
