export * from './calendar.js';
export * from './commands.js';
export * from './outlook.js';
export { periodSpans } from './spans.js';
