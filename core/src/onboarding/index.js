export * from './outcome.js';
export * from './steps.js';
export * from './window.js';
