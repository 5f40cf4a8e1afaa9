export * from './formatNumber.js';
export * from './numbers.js';
export * from './ranges.js';
