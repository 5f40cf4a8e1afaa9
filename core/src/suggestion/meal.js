import { KCAL_PER_GRAM } from '../units/index.js';
import { dishesFor } from './dishes.js';

const SHORTLIST_SIZE = { min: 3, maxExtraCost: 0.22 };
const SNACK_KCAL = 180;
const SMALL_MEAL_KCAL = 240;
const MAX_TARGET_KCAL = { breakfast: 400, lunch: 480, dinner: 520, snack: SNACK_KCAL };
export const LIGHT_BITE_KCAL = 100;
const ROOM_TO_SPARE_KCAL = 200;
const MISSED_MEAL_KCAL = 400;
const LOW_DAY_ROOM_KCAL = 80;
const QUICKEST_MINUTES = 5;
const MINUTES_TO_EAT = 10;
const CLOSING_MINUTES = 45;
const HIGH_PROTEIN_G = 25;
const LOW_PROTEIN_SHARE = 0.15;
const TYPE_COSTS = { same: 0, similar: 0.3, other: 0.8 };

function isShortOfProtein({ eaten, kcalWithoutMacros }) {
  const kcal = eaten.kcal - kcalWithoutMacros;
  return (
    kcal >= SMALL_MEAL_KCAL && eaten.proteinG * KCAL_PER_GRAM.proteinG < kcal * LOW_PROTEIN_SHARE
  );
}

function targetKcal({ day, mealType, mealsLeft }) {
  if (day.remaining < LIGHT_BITE_KCAL) return LIGHT_BITE_KCAL;
  if (mealType === 'snack') return Math.min(SNACK_KCAL, day.remaining / (1 + 3 * mealsLeft));
  // Two small meals make a kinder low day than three tiny ones.
  const shares = day.lowDay ? Math.min(2, mealsLeft) : mealsLeft;
  return Math.min(MAX_TARGET_KCAL[mealType], Math.max(SMALL_MEAL_KCAL, day.remaining / shares));
}

function typeCost(wanted, type) {
  if (wanted === type) return TYPE_COSTS.same;
  const areSimilar = [wanted, type].every((each) => each === 'lunch' || each === 'dinner');
  return areSimilar ? TYPE_COSTS.similar : TYPE_COSTS.other;
}

function reasonFor(dish, occasion) {
  const { day, waitsFor, mealType, mealsLeft, minutesLeft } = occasion;
  const spare = day.remaining - dish.kcal;
  const isLast = mealsLeft <= (mealType === 'snack' ? 0 : 1);
  if (waitsFor === 'window' && occasion.uneatenKcal >= MISSED_MEAL_KCAL) return 'roomTonight';
  if (waitsFor && waitsFor !== 'appetite') return waitsFor;
  if (spare < 0) return 'stillHungry';
  if (day.remaining < LIGHT_BITE_KCAL) return 'littleLeft';
  if (day.lowDay) return spare < LOW_DAY_ROOM_KCAL ? 'lowDayFilled' : 'lowDay';
  // A snack where a meal is due must not read as advice to go without the meal.
  if (dish.mealType === 'snack' && (mealType !== 'snack' || day.remaining < SMALL_MEAL_KCAL))
    return 'littleLeft';
  if (occasion.breaksFast && !waitsFor && mealType !== 'snack') return 'fastDone';
  if (waitsFor === 'appetite') return 'later';
  if (minutesLeft <= CLOSING_MINUTES) return 'closing';
  if (isShortOfProtein(day) && dish.proteinG >= HIGH_PROTEIN_G) return 'protein';
  if (isLast && spare >= ROOM_TO_SPARE_KCAL) return 'roomToSpare';
  return dish.mealType === 'snack' ? 'snack' : 'fits';
}

/** Those that pass `test`, or all of them if none does. */
const filterOrKeepAll = (dishes, test) => (dishes.some(test) ? dishes.filter(test) : dishes);

function canBeMade({ minutes = 0, overnight }, { waitsFor, minutesLeft, breaksFast }) {
  if (overnight) return waitsFor === 'morning';
  // Her first meal after a fast is never cut down to fit the window.
  if (waitsFor || breaksFast) return true;
  return minutes <= Math.max(QUICKEST_MINUTES, minutesLeft - MINUTES_TO_EAT);
}

function candidatesFor(mode, occasion, { usuals, wasEatenToday }) {
  const { day, mealType } = occasion;
  const possible = dishesFor(mode, { usuals, exclusions: day.profile.exclusions }).filter((dish) =>
    canBeMade(dish, occasion),
  );
  const fits = ({ kcal }) => kcal <= day.remaining;
  const isLightBite = ({ kcal }) => kcal <= LIGHT_BITE_KCAL;
  if (mode !== 'usuals') {
    // When no dish fits the budget, one is still suggested, so that she is never told not to eat.
    const sized = possible.filter(possible.some(fits) ? fits : isLightBite);
    return filterOrKeepAll(sized, (dish) => !wasEatenToday(dish));
  }

  const wanted = day.remaining < SMALL_MEAL_KCAL ? 'snack' : mealType;
  const suited = possible.filter(
    (dish) =>
      fits(dish) &&
      typeCost(wanted, dish.mealType) < TYPE_COSTS.other &&
      (wanted === 'snack' || !wasEatenToday(dish)),
  );
  const ofThisMeal = filterOrKeepAll(suited, (dish) => dish.mealType === wanted);
  return filterOrKeepAll(ofThisMeal, ({ isRegular }) => isRegular);
}

/**
 * The `{ mode, dish, reason }` that suit the occasion, best first. If none of her usuals does, they
 * are things to buy.
 */
export function mealShortlist(mode, occasion, { usuals, eatenToday }) {
  const { day, mealType } = occasion;
  const wasEatenToday = ({ title, items = [{ name: title }] }) =>
    items.every(({ name }) => eatenToday.includes(name));
  const candidates = candidatesFor(mode, occasion, { usuals, wasEatenToday });
  if (mode === 'usuals' && candidates.length === 0)
    return mealShortlist('buying', occasion, { eatenToday });

  const target = targetKcal(occasion);
  const costOf = (dish) =>
    typeCost(mealType, dish.mealType) +
    Math.abs(dish.kcal - target) / target -
    (day.cycle.phase === 'period' && dish.hasIron ? 0.3 : 0) -
    (isShortOfProtein(day) && dish.proteinG >= HIGH_PROTEIN_G ? 0.25 : 0);
  const ranked = candidates
    .map((dish) => ({ dish, cost: costOf(dish) }))
    .sort((a, b) => a.cost - b.cost);
  const maxCost = ranked[0].cost + SHORTLIST_SIZE.maxExtraCost;
  return ranked
    .filter(
      ({ dish, cost }, place) => place < SHORTLIST_SIZE.min || cost <= maxCost || dish.isRegular,
    )
    .map(({ dish }) => ({ mode, dish, reason: reasonFor(dish, occasion) }));
}
