const escaped = (text) => text.replaceAll('&', '&amp;');

/**
 * The back of a pack on a shop shelf. `offset` slides it sideways, out of the frame, and the rows
 * of the list that are `blurred` cannot be read. The heading is row -1.
 */
export function labelArt({
  brand,
  product,
  colour,
  ingredients,
  note,
  nutrition,
  offset = 0,
  blurred = [],
}) {
  const noteAt = 520 + ingredients.length * 52;
  const focus = (row) => (blurred.includes(row) ? ' filter="url(#blur)"' : '');
  const list = ingredients.map(
    (line, row) => `<text x="190" y="${490 + row * 52}"${focus(row)}>${escaped(line)}</text>`,
  );
  const panel = Object.entries(nutrition).map(([name, amount], row) => {
    const y = noteAt + 160 + row * 56;
    return `<path d="M190 ${y - 39}H1010" stroke="#CFC8BC" stroke-width="2"/>
      <text x="190" y="${y}" font-size="32">${name}</text>
      <text x="1010" y="${y}" font-size="32" text-anchor="end">${amount}</text>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1500">
    <defs>
      <linearGradient id="shelf" x2="0" y2="1"><stop stop-color="#D9D2C8"/><stop offset="1" stop-color="#A89C8C"/></linearGradient>
      <linearGradient id="curve">
        <stop stop-opacity=".2"/><stop offset=".2" stop-opacity="0"/>
        <stop offset=".7" stop-opacity=".02"/><stop offset="1" stop-opacity=".24"/>
      </linearGradient>
      <filter id="soft"><feGaussianBlur stdDeviation="22"/></filter>
      <filter id="blur" y="-100%" height="300%"><feGaussianBlur stdDeviation="9"/></filter>
    </defs>
    <rect width="1200" height="1500" fill="url(#shelf)"/>
    <g transform="translate(${offset}) rotate(-1.5 600 750)" fill="#26211C"
      font-family="Liberation Sans, Arial, sans-serif" font-size="38">
      <rect x="125" y="120" width="990" height="1320" rx="48" opacity=".4" filter="url(#soft)"/>
      <rect x="105" y="80" width="990" height="1330" rx="48" fill="${colour}"/>
      <g fill="#FFFDF8" text-anchor="middle">
        <text x="600" y="190" font-size="34" letter-spacing="8">${escaped(brand)}</text>
        <text x="600" y="290" font-size="76" font-weight="bold" font-family="Liberation Serif, serif">${product}</text>
      </g>
      <rect x="150" y="355" width="900" height="1005" rx="26" fill="#FBF7EE"/>
      <text x="190" y="435" font-weight="bold"${focus(-1)}>INGREDIENTS:</text>
      ${list.join('')}
      <text x="190" y="${noteAt}" font-size="32">${note}</text>
      <text x="190" y="${noteAt + 100}" font-size="34" font-weight="bold">Typical values per 100 g</text>
      ${panel.join('')}
      <rect x="105" y="80" width="990" height="1330" rx="48" fill="url(#curve)"/>
    </g>
  </svg>`;
}
