export const SKIN = '#EDB394';
export const SKIN_SHADE = '#D6967A';
export const BLUSH = '#EE8F8C';
export const LIPS = '#B24F62';
export const HAIR = '#2A1730';
export const HAIR_SHINE = '#523358';
export const TOP = '#F78FB9';
export const TOP_TRIM = '#FFD3E4';
export const LEGGINGS = '#B7A4FF';
export const LEGGINGS_SHADE = '#9682E6';
export const LEGGINGS_TRIM = '#DDD3FF';

// Dusk lies between the app's two themes, so one backdrop suits both.
export const SKY = ['#40366E', '#6B4F84'];
export const FLOOR = '#43376E';
export const MAT = '#7360BA';
export const MAT_EDGE = '#594A99';
export const MOONLIGHT = '#F6DDF3';
export const SHADOW = '#1D1538';
