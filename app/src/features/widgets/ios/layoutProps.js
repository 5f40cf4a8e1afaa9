import { palettes, withAlpha } from '@/shared/theme';
import { FASTING_URL } from '../faces';

const SF_SYMBOLS = {
  moon: 'moon',
  check: 'checkmark',
  sun: 'sun.max',
  sunset: 'sunset',
  leaf: 'leaf',
};

function colorsOf(palette, role) {
  const { card, text, secondary, [role]: tint } = palette;
  return { card, text, secondary, tint, glow: [withAlpha(tint, 0.18), withAlpha(tint, 0)] };
}

/** The layouts run apart from the app, so all that they need comes to them as props. */
export const layoutProps = (face) => ({
  face,
  url: FASTING_URL,
  symbol: SF_SYMBOLS[face.symbol],
  light: colorsOf(palettes.light, face.color),
  dark: colorsOf(palettes.dark, face.color),
});
