export * from './describeDay.js';
