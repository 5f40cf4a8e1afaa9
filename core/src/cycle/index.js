export * from './calendar.js';
export * from './commands.js';
export * from './outlook.js';
export { mergePeriods, periodSpans } from './spans.js';
