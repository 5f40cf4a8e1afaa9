export * from './lookUp.js';
export * from './portions.js';
