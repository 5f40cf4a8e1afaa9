export * from './lookUp.js';
export * from './portions.js';
export * from './sources.js';
