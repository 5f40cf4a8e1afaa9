export { planSuggestion } from './plan.js';
export { wordPicks } from './wording.js';
