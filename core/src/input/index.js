export * from './numbers.js';
export * from './ranges.js';
