export * from './records.js';
export * from './samples.js';
export * from './zones.js';
