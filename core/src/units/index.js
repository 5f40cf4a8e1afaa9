export const KJ_PER_KCAL = 4.184;

/** Atwater's general factors. */
export const KCAL_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9 };

export const roundToTenth = (value) => Math.round(value * 10) / 10;
