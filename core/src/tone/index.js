export { toneViolations } from './check.js';
export { foodKindsIn, namesExcludedFood } from './foods.js';
export { isOffTopic } from './method.js';
export { normaliseText } from './patterns.js';
