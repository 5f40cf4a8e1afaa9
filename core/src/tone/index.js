export { toneFaults } from './check.js';
export { foodKindsIn, namesExcludedFood } from './foods.js';
export { subjectsAdded } from './subjects.js';
