export { toneFaults } from './check.js';
export { foodKindsIn, namesExcludedFood } from './foods.js';
export { straysFromCooking } from './method.js';
export { plain } from './patterns.js';
