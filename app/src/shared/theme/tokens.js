export const space = { none: 0, xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32, xxl: 48 };
export const radius = { xs: 8, sm: 12, md: 16, lg: 20, xl: 28, round: 999 };
export const size = { touch: 44, button: 56, column: 440 };

export const palettes = {
  dark: {
    background: '#0D0C12',
    card: '#17161F',
    raised: '#1E1D28',
    field: '#1E1D28',
    track: '#2A2837',
    border: '#2C2A39',
    text: '#F6F4FA',
    secondary: '#A5A1B5',
    faint: '#6C6880',
    accent: '#B7A4FF',
    onAccent: '#17122B',
    cycle: '#F7A3C4',
    calories: '#FFB48C',
    water: '#8CCBFF',
    friendly: '#84DDB8',
    caution: '#F3CD7E',
    scrim: '#050408',
    thumb: '#FFFFFF',
    onScrim: '#FFFFFF',
  },
  light: {
    background: '#F8F5F4',
    card: '#FFFFFF',
    raised: '#F8F5F4',
    field: '#FFFFFF',
    track: '#EFEBF2',
    border: '#E7E2EA',
    text: '#1D1A29',
    secondary: '#625D73',
    faint: '#928CA3',
    accent: '#6347D1',
    onAccent: '#FFFFFF',
    cycle: '#AD2F69',
    calories: '#A8450F',
    water: '#1663A8',
    friendly: '#0F6E4D',
    caution: '#825700',
    scrim: '#1D1A29',
    thumb: '#FFFFFF',
    onScrim: '#FFFFFF',
  },
};

/** A colour thinned to a tint. At the default strength, text of that colour stays readable on it. */
export const withAlpha = (color, strength = 0.13) =>
  color +
  Math.round(strength * 255)
    .toString(16)
    .padStart(2, '0');

export const VERDICT_COLORS = { friendly: 'friendly', caution: 'caution', avoid: 'calories' };
export const MACRO_COLORS = { proteinG: 'friendly', carbsG: 'caution', fatG: 'accent' };
