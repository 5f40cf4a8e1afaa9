export * from './codes.js';
export * from './recipients.js';
