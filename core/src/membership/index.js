export * from './entitlement.js';
export * from './offers.js';
export * from './standing.js';
