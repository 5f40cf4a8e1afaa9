export * from './records.js';
export * from './zones.js';
