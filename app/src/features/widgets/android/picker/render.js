// Draws the picture that Android's widget picker shows. Run it with Node after changing the look.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { palettes, radius } from '../../../../shared/theme/tokens.js';
import { ringArt } from '../art.js';

const SCALE = 2;
const [WIDTH, HEIGHT, RING] = [330, 144, 104];
const colors = palettes.dark;

const place = (input, left, top) => ({ input, left: left * SCALE, top: top * SCALE });

function line(words, { weight, style, size, color, spacing = 0 }) {
  const file = `@expo-google-fonts/manrope/${weight}${style}/Manrope_${weight}${style}.ttf`;
  return {
    text: {
      text: `<span foreground="${color}" weight="${weight}" letter_spacing="${spacing}">${words}</span>`,
      font: `Manrope ${size}`,
      fontfile: fileURLToPath(import.meta.resolve(file)),
      dpi: 72 * SCALE,
      rgba: true,
    },
  };
}

const shape = `width="${WIDTH}" height="${HEIGHT}" rx="${radius.lg}"`;
const card = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <linearGradient id="glow" x2="1" y2="1">
    <stop stop-color="${colors.accent}" stop-opacity="0.18"/>
    <stop offset="1" stop-color="${colors.accent}" stop-opacity="0"/>
  </linearGradient>
  <rect ${shape} fill="${colors.card}"/>
  <rect ${shape} fill="url(#glow)"/>
</svg>`;

const ring = await sharp(Buffer.from(ringArt({ color: 'accent', symbol: 'moon' }, colors, 0.62)))
  .resize(RING * SCALE)
  .toBuffer();

const eyebrow = { weight: 700, style: 'Bold', size: 11, color: colors.accent, spacing: 1200 };
const headline = { weight: 800, style: 'ExtraBold', size: 30, color: colors.text };
const aside = { weight: 500, style: 'Medium', size: 13, color: colors.secondary };

await sharp(Buffer.from(card), { density: 72 * SCALE })
  .composite([
    place(ring, 18, 20),
    place(line('FASTING · THU', eyebrow), 140, 40),
    place(line('until 12:00', headline), 140, 60),
    place(line('Then eat 12:00 – 20:00', aside), 140, 95),
  ])
  .toFile(fileURLToPath(new URL('preview.png', import.meta.url)));
