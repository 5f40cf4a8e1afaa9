// The widths of a digit's two spaces and two bars, and which of the first six are drawn backwards.
const DIGIT_WIDTHS = '3211 2221 2122 1411 1132 1231 1114 1312 1213 3112'.split(' ');
const BACKWARDS = '000000 001011 001101 001110 010011 011001 011100 010101 010110 011010'.split(
  ' ',
);
const MODULE = 5;

function ean13([first, ...digits]) {
  const widthsOf = (digit, at) => {
    const widths = [...DIGIT_WIDTHS[digit]];
    return (BACKWARDS[first][at] === '1' ? widths.reverse() : widths).join('');
  };
  const halves = [digits.map(widthsOf).slice(0, 6), digits.map(widthsOf).slice(6)];
  const stripes = [...`111${halves.map((half) => half.join('')).join('11111')}111`];
  const dashes = stripes.map((width) => width * MODULE).join(' ');
  return `<path d="M0 0h${95 * MODULE}" stroke="#26211C" stroke-width="170" stroke-dasharray="${dashes}"/>`;
}

/** A nutrition panel over a barcode. The figures of the row called `smudged` cannot be read. */
export function panelArt({ colour, rows, barcode, smudged }) {
  const table = rows.map(([name, ...cells], row) => {
    const y = 290 + row * 70;
    const blur = name === smudged ? 'filter="url(#smudge)"' : '';
    const figures = cells.map(
      (cell, column) =>
        `<text x="${740 + column * 290}" y="${y}" text-anchor="end" ${blur}>${cell}</text>`,
    );
    return `<g font-weight="${row === 0 ? 'bold' : 'normal'}"><text x="170" y="${y}">${name}</text>${figures.join('')}</g>
      <path d="M170 ${y + 24}H1030" stroke="#CFC8BC" stroke-width="2"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1400">
    <filter id="smudge" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="16"/></filter>
    <rect width="1200" height="1400" fill="${colour}"/>
    <g transform="rotate(1.2 600 700)" fill="#26211C" font-family="Liberation Sans, Arial, sans-serif" font-size="34">
      <rect x="120" y="110" width="960" height="1180" rx="26" fill="#FBF7EE"/>
      <text x="170" y="205" font-size="46" font-weight="bold">NUTRITION</text>
      ${table.join('')}
      ${barcode ? `<g transform="translate(362 1060)">${ean13(barcode)}<text x="238" y="130" text-anchor="middle" letter-spacing="10">${barcode}</text></g>` : ''}
    </g>
  </svg>`;
}
