// All that Home needs of the recipes. It loads neither their methods nor the nutrition table.
import { MENU } from './menu.generated.js';

export { MENU };

export const dishById = (id) => MENU.find((dish) => dish.id === id);

export const suitsDiet = ({ contains }, exclusions) =>
  !contains.some((kind) => exclusions.includes(kind));
