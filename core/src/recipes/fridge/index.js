// Kept apart from the library, because this loads the nutrition table.
export { addChips, CHIP_LIMITS, usableChips } from './chips.js';
export { checkDraft, chipsRequired, MAX_PANTRY_EXTRAS } from './draft.js';
export { foodNamed, suggestChips } from './foods.js';
