export * from './body.js';
export * from './changes.js';
export * from './collections.js';
export * from './fields.js';
export * from './meals.js';
export * from './recipes.js';
export * from './revisions.js';
export * from './scans.js';
