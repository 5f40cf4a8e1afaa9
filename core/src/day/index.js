export * from './describeDay.js';
export * from './keepNormalDays.js';
