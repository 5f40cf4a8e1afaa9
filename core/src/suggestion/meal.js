import { MENU, suitsDiet } from '../recipes/menu/index.js';

const SHORTLIST = { least: 3, within: 0.22 };
const SNACK_KCAL = 180;
const SMALL_MEAL_KCAL = 240;
const LARGEST_TARGET_KCAL = { breakfast: 400, lunch: 480, dinner: 520, snack: SNACK_KCAL };
export const LIGHT_BITE_KCAL = 100;
const ROOM_TO_SPARE_KCAL = 200;
const MEAL_LEFT_BEHIND_KCAL = 400;
const LOW_DAY_ROOM_KCAL = 80;
const QUICKEST_MINUTES = 5;
const MINUTES_TO_EAT = 10;
const CLOSING_MINUTES = 45;
const HIGH_PROTEIN_G = 25;
const LOW_PROTEIN_SHARE = 0.15;
const KCAL_PER_G_PROTEIN = 4;

const isShortOfProtein = ({ kcal, proteinG }) =>
  kcal >= SMALL_MEAL_KCAL && proteinG * KCAL_PER_G_PROTEIN < kcal * LOW_PROTEIN_SHARE;

function targetKcal({ day, mealType, mealsLeft }) {
  if (day.remaining < LIGHT_BITE_KCAL) return LIGHT_BITE_KCAL;
  if (mealType === 'snack') return Math.min(SNACK_KCAL, day.remaining / (1 + 3 * mealsLeft));
  // Two small meals make a kinder low day than three tiny ones.
  const shares = day.lowDay ? Math.min(2, mealsLeft) : mealsLeft;
  return Math.min(LARGEST_TARGET_KCAL[mealType], Math.max(SMALL_MEAL_KCAL, day.remaining / shares));
}

function typeCost(wanted, type) {
  if (wanted === type) return 0;
  return [wanted, type].every((each) => each === 'lunch' || each === 'dinner') ? 0.3 : 0.8;
}

function reasonFor(dish, occasion) {
  const { day, waitsFor, mealType, mealsLeft, minutesLeft } = occasion;
  const spare = day.remaining - dish.kcal;
  const isLast = mealsLeft <= (mealType === 'snack' ? 0 : 1);
  if (waitsFor === 'morning') return 'morning';
  if (occasion.kcalLeftBehind >= MEAL_LEFT_BEHIND_KCAL) return 'roomTonight';
  if (waitsFor === 'window' || waitsFor === 'fastEnd') return waitsFor;
  if (spare < 0) return 'stillHungry';
  if (day.remaining < LIGHT_BITE_KCAL) return 'littleLeft';
  if (day.lowDay) return spare < LOW_DAY_ROOM_KCAL ? 'lowDayFilled' : 'lowDay';
  // A snack where a meal is due must not read as advice to go without the meal.
  if (dish.mealType === 'snack' && day.remaining < SMALL_MEAL_KCAL) return 'littleLeft';
  if (day.fasting.state === 'goal_reached') return 'fastDone';
  if (waitsFor === 'appetite') return 'later';
  if (minutesLeft <= CLOSING_MINUTES) return 'closing';
  if (isShortOfProtein(day.eaten) && dish.proteinG >= HIGH_PROTEIN_G) return 'protein';
  if (isLast && spare >= ROOM_TO_SPARE_KCAL) return 'roomToSpare';
  return dish.mealType === 'snack' ? 'snack' : 'fits';
}

/** The dishes that suit the occasion, best first, each with the reason for it. */
export function mealShortlist(occasion, eatenToday) {
  const { day, mealType, waitsFor, minutesLeft } = occasion;
  const target = targetKcal(occasion);
  const mostMinutes = waitsFor
    ? Infinity
    : Math.max(QUICKEST_MINUTES, minutesLeft - MINUTES_TO_EAT);

  const costOf = (dish) =>
    typeCost(mealType, dish.mealType) +
    Math.abs(dish.kcal - target) / target +
    (eatenToday.includes(dish.title) ? 2 : 0) -
    (day.cycle.phase === 'period' && dish.hasIron ? 0.3 : 0) -
    (isShortOfProtein(day.eaten) && dish.proteinG >= HIGH_PROTEIN_G ? 0.25 : 0);

  const possible = MENU.filter(
    (dish) =>
      suitsDiet(dish, day.profile.exclusions) &&
      dish.minutes <= mostMinutes &&
      (!dish.overnight || waitsFor === 'morning'),
  );
  // When nothing fits, hunger matters more than the number.
  const mostKcal = possible.some(({ kcal }) => kcal <= day.remaining)
    ? day.remaining
    : LIGHT_BITE_KCAL;
  const ranked = possible
    .filter(({ kcal }) => kcal <= mostKcal)
    .map((dish) => ({ dish, cost: costOf(dish) }))
    .sort((a, b) => a.cost - b.cost);

  const shortlist = ranked.filter(
    ({ cost }, place) => place < SHORTLIST.least || cost <= ranked[0].cost + SHORTLIST.within,
  );
  return shortlist.map(({ dish }) => ({ dish, reason: reasonFor(dish, occasion) }));
}
