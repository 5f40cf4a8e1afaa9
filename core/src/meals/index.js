// The food table stays behind ./entry, so that Home can import all of this cheaply.
export * from './barcodes.js';
export * from './days.js';
export * from './drafts.js';
export * from './forms.js';
export * from './habits.js';
export * from './items.js';
export * from './ownFoodForm.js';
export * from './ownFoods.js';
export * from './shares.js';
export * from './times.js';
