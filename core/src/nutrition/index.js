export { itemOf, portionOf } from './items.js';
export { soleName } from './oneFood.js';
export { mealTypeIn, readMealText } from './mealText/read.js';
export { searchPreparation } from './prepare.js';
export { checkMealReply } from './reply.js';
export { isAMeal } from './replyValidity.js';
export { searchFoods } from './search.js';
export { foodById } from './table.js';
