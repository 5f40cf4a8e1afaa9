export { drawPlate } from './drawPlate.js';
