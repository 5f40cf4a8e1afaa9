export { planSuggestion, shortlistFor, withoutPicks } from './plan.js';
export { RECENT_DAYS, recentHistory } from './recent.js';
export { wordPicks } from './wording.js';
