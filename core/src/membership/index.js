export * from './consent.js';
export * from './entitlement.js';
export * from './offers.js';
export * from './status.js';
