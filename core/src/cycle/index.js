export * from './calendar.js';
export * from './commands.js';
export * from './notes.js';
export * from './outlook.js';
export { likelyEndBy, mergePeriods, periodSpans, unlikelyLength } from './spans.js';
