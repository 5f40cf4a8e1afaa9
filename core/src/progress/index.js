export { describeProgress } from './describeProgress.js';
export { DAYS_READ } from './followWeight.js';
