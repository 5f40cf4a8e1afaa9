export { MEAL_MODES } from './dishes.js';
export { MOVEMENT_HISTORY_DAYS } from './movement.js';
export { planSuggestion, shortlistFor, shortlistToSend } from './plan.js';
export { RECENT_DAYS, recentHistory } from './recent.js';
export { usualMeals } from './usuals.js';
export { describePicks, moveTitle } from './wording.js';
