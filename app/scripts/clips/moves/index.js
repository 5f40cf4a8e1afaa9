import { FACING_MOVES } from './facing.js';
import { FLOOR_MOVES } from './floor.js';
import { STANDING_MOVES } from './standing.js';

/** Each move's camera and keys. Its first key is its most telling pose, and becomes the still. */
export const LOOPS = { ...FACING_MOVES, ...STANDING_MOVES, ...FLOOR_MOVES };
