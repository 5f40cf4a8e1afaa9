// Whether a food's energy is what its protein, carbohydrate and fat would give.

export const KCAL_A_GRAM = { protein: 4, carbs: 4, fat: 9 };
// Makers may use a food's own factors, which differ from Atwater's general ones by a few per cent.
const USUAL_ERROR = 0.025;
const MAX_ERROR = 0.08;
// Europe does not require the fibre row, so up to this share of the carbohydrate may go unprinted.
const UNPRINTED_FIBRE = 0.12;
// The acids in a pickle or a juice have no row.
const UNPRINTED_KCAL = 4;

const total = (termOf) =>
  Object.entries(KCAL_A_GRAM).reduce((sum, [macro, kcal]) => sum + termOf(macro, kcal), 0);

/** Some countries count fibre and polyols inside the carbohydrate, and they give less than it does. */
function gapOf(readings, { fibre, polyols = 0, alcohol = 0 }) {
  const plain = total((macro, kcal) => kcal * readings[macro].value);
  const carbs = readings.carbs.value;
  const least = plain - 4 * Math.min(carbs, (fibre <= carbs ? 0.6 * fibre : 0) + polyols);
  const most = plain + 2 * (fibre ?? UNPRINTED_FIBRE * carbs) + 2.4 * polyols + 7 * alcohol;
  return Math.max(0, least - readings.energy.value, readings.energy.value - most);
}

/**
 * Checks one reading each of `energy`, `protein`, `carbs` and `fat`, given the grams of the `minor`
 * rows. Gives whether it `addsUp`, and the `cost` of its gap, on the scale of a reading's cost.
 */
export function checkEnergy(readings, minor) {
  const { value: kcal, slack } = readings.energy;
  const gap = gapOf(readings, minor);
  const rounding = Math.sqrt(
    slack ** 2 + total((macro, each) => (each * readings[macro].slack) ** 2),
  );
  const spread = Math.hypot(rounding / 2, USUAL_ERROR * kcal, 1);
  return {
    addsUp: gap <= UNPRINTED_KCAL + Math.max(1.5 * rounding, rounding / 2 + MAX_ERROR * kcal),
    cost: Math.min(8, 2 * Math.log(1 + (gap / spread) ** 2 / 2)),
  };
}

/** The same check, of kcal and macros that she has typed. */
export function figuresAddUp({ kcal, proteinG, carbsG, fatG }) {
  const typed = (value) => ({ value, slack: Number.isInteger(value) ? 0.5 : 0.05 });
  const readings = {
    energy: typed(kcal),
    protein: typed(proteinG),
    carbs: typed(carbsG),
    fat: typed(fatG),
  };
  return checkEnergy(readings, {}).addsUp;
}
