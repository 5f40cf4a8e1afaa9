export { FoodPicture } from './components/FoodPicture';
