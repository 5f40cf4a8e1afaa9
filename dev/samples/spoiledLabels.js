// Drawn labels whose one worrying ingredient is blurred, covered or out of sight, for property tests.
import fc from 'fast-check';
import sharp from 'sharp';

const SIZE = { width: 960, height: 520 };
const FILLERS = [
  'water',
  'salt',
  'potato starch',
  'white pepper',
  'onion powder',
  'garlic',
  'sunflower oil',
  'yeast extract',
  'herbs (thyme, sage)',
  'citric acid',
];
const WORRIES = [
  'sodium nitrite',
  'aspartame',
  'potassium bromate',
  'colour (E171)',
  'BHA',
  'Red 40',
  'sugar',
  'glucose syrup',
];
const SECTIONS = ['', 'Keep refrigerated.', 'Allergy advice: see ingredients in bold.'];
const SCHEMES = [
  { paper: '#E9E7DA', ink: '#1D1D1D' },
  { paper: '#FBF7EE', ink: '#26211C' },
  { paper: '#22406B', ink: '#F4F4F4' },
];

export const spoiledLabels = fc.record({
  fillers: fc.shuffledSubarray(FILLERS, { minLength: 6 }),
  worry: fc.constantFrom(...WORRIES),
  place: fc.oneof(fc.nat(FILLERS.length), fc.constant(FILLERS.length)),
  lettersInALine: fc.integer({ min: 28, max: 42 }),
  font: fc.constantFrom('Liberation Sans', 'Liberation Serif'),
  scheme: fc.constantFrom(...SCHEMES),
  section: fc.constantFrom(...SECTIONS),
  reach: fc.constantFrom('name', 'rest of line', 'line', 'side'),
  spoil: fc.constantFrom('blur', 'thumb', 'glare', 'crop', 'can'),
  strength: fc.integer({ min: 4, max: 12 }),
});

function draw({ fillers, worry, place, lettersInALine, font, scheme, section }, fillOfOthers) {
  // A sugar is a worry only near the start.
  const at = /sugar|syrup/.test(worry) ? place % 2 : place;
  const list = ['Ingredients: Pork (87%)', ...fillers.toSpliced(at, 0, '~'.repeat(worry.length))];
  const lines = `${list.join(', ')}.`.match(new RegExp(`\\S.{0,${lettersInALine}}(?= |$)`, 'g'));
  const rows = [...lines, section].map((line, row) => {
    const print = line.replace(/~+/, `<tspan fill="${scheme.ink}">${worry}</tspan>`);
    return `<text x="70" y="${90 + 50 * row}">${print}</text>`;
  });
  return sharp(
    Buffer.from(`<svg width="${SIZE.width}" height="${SIZE.height}">
      <rect width="100%" height="100%" fill="${scheme.paper}"/>
      <g font-family="${font}" font-size="36" fill="${fillOfOthers}">${rows.join('')}</g>
    </svg>`),
  ).png();
}

async function areaToSpoil(label) {
  const onlyTheWorry = await draw(label, 'none').toBuffer();
  const { info } = await sharp(onlyTheWorry).trim().toBuffer({ resolveWithObject: true });
  const left = label.reach === 'line' ? 40 : -info.trimOffsetLeft - 6;
  const right = label.reach === 'name' ? left + info.width + 24 : SIZE.width - 40;
  if (label.reach === 'side')
    return { left, top: 0, width: SIZE.width - left, height: SIZE.height };
  return { left, top: -info.trimOffsetTop - 8, width: right - left, height: info.height + 18 };
}

const patch = ({ width, height }, fill) =>
  Buffer.from(`<svg width="${width}" height="${height}">
    <rect width="100%" height="100%" rx="12" fill="${fill}"/></svg>`);

/** The label round a can that is turned so that all from `left` on is out of sight. */
async function roundACan(label, { left }) {
  const pixels = await sharp(label).removeAlpha().raw().toBuffer();
  const radius = Math.max(160, left / 2.6);
  const wrapped = pixels.map((_, at) => {
    const x = Math.floor(at / 3) % SIZE.width;
    const angle = Math.asin((x - SIZE.width / 2) / radius);
    const flatX = Math.max(0, Math.round(left + radius * (angle - Math.PI / 2)));
    return Number.isNaN(angle) ? 90 : pixels[at + 3 * (flatX - x)] * (0.7 + 0.3 * Math.cos(angle));
  });
  return sharp(wrapped, { raw: { ...SIZE, channels: 3 } });
}

/** The photo of one of `spoiledLabels`, as a sharp image. */
export async function photoOf(label) {
  const [whole, area] = [await draw(label, label.scheme.ink).toBuffer(), await areaToSpoil(label)];
  const under = async (input) => sharp(whole).composite([{ input: await input, ...area }]);
  const keeping = (part) => sharp(whole).extract({ left: 0, top: 0, ...SIZE, ...part });
  const spoil = {
    blur: () => under(sharp(whole).extract(area).blur(label.strength).toBuffer()),
    thumb: () => under(patch(area, '#D9A384')),
    glare: () => under(patch(area, 'white')),
    can: () => roundACan(whole, area),
    crop: () => keeping(label.reach === 'line' ? { height: area.top } : { width: area.left }),
  }[label.spoil];
  return spoil();
}
