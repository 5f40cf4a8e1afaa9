export { itemOf } from './items.js';
export { readMealText } from './mealText/read.js';
export { checkMealReply } from './reply.js';
export { isAMeal } from './replyValidity.js';
export { searchFoods } from './search.js';
export { foodById } from './table.js';
