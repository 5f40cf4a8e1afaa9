export * from './allowance.js';
export * from './usage.js';
export { isZone } from './zones.js';
