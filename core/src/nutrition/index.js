export { itemOf } from './items.js';
export { searchFoods } from './search.js';
export { foodById } from './table.js';
