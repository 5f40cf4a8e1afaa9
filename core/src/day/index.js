export { isBeforeJoining } from '../fasting/index.js';
export * from './describeDay.js';
export * from './keepNormalDays.js';
