export * from './allowanceAt.js';
