export * from './budget.js';
export * from './forms.js';
export * from './safety.js';
export * from './settings.js';
export * from './targetUpgrade.js';
export * from './weighIns.js';
