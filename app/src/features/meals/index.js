export { saveMeal } from './saveMeal';
