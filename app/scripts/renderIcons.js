import { join } from 'node:path';
import sharp from 'sharp';

const ASSETS = join(import.meta.dirname, '../assets');

const ON_NIGHT = ['#B7A4FF', '#F7A3C4'];
// The splash sits on the light or the dark background, so its moon is a shade deeper.
const ON_EITHER = ['#9379F5', '#EC7FAE'];
const WHITE = ['#FFFFFF', '#FFFFFF'];

const NIGHT = `
  <radialGradient id="glow" cx="0.42" cy="0.5" r="0.68">
    <stop stop-color="#2B2348"/><stop offset="1" stop-color="#0D0C12"/>
  </radialGradient>
  <rect width="1024" height="1024" fill="url(#glow)"/>`;

/**
 * A half moon whose dark side is traced by the fasting ring, `radius` units round the centre of a
 * 1024-unit square.
 */
const moon = (radius, [top, bottom]) => `
  <g transform="translate(512 512) scale(${radius / 100}) rotate(-24)">
    <linearGradient id="moon" gradientUnits="userSpaceOnUse" x1="0" y1="-80" x2="-20" y2="90">
      <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
    </linearGradient>
    <mask id="craters" maskUnits="userSpaceOnUse" x="-110" y="-110" width="220" height="220">
      <circle r="110" fill="#FFFFFF"/>
      <g opacity="0.2">
        <circle cx="-38" cy="-42" r="12"/><circle cx="-60" cy="8" r="18"/><circle cx="-29" cy="51" r="9"/>
      </g>
    </mask>
    <g fill="none" stroke="url(#moon)" stroke-width="14" stroke-linejoin="round" stroke-linecap="round">
      <circle r="93" opacity="0.26"/>
      <path d="M-5 -92.9A93 93 0 0 0 -5 92.9Z" fill="url(#moon)" mask="url(#craters)"/>
      <path d="M-5 -92.9A93 93 0 0 1 92.1 12.9"/>
    </g>
    <circle cx="92.1" cy="12.9" r="13" fill="url(#moon)"/>
  </g>`;

const ICONS = [
  { name: 'icon', size: 1024, art: NIGHT + moon(305, ON_NIGHT), opaque: true },
  // Android keeps only a circle of 66 in 108 clear of its masks: a radius of 313 here.
  { name: 'adaptive-icon', size: 1024, art: moon(210, ON_NIGHT) },
  // Android 12 and later crop the splash to a circle of two thirds of its width.
  { name: 'splash-icon', size: 1024, art: moon(310, ON_EITHER) },
  { name: 'notification-icon', size: 96, art: moon(440, WHITE) },
  {
    name: 'favicon',
    size: 96,
    art: `<rect width="1024" height="1024" rx="230" fill="#0D0C12"/>${moon(360, ON_NIGHT)}`,
  },
];

for (const { name, size, art, opaque } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${art}</svg>`;
  const image = sharp(Buffer.from(svg)).resize(size);
  await (opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(join(ASSETS, `${name}.png`));
}
