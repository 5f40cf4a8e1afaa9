export { totalsOf, weightOf } from '../meals/items.js';
