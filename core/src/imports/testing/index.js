export * from './keenYears.js';
export * from './planFor.js';
export * from './samples.js';
