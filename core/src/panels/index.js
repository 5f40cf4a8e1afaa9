export {
  isPanelTitle,
  mentionsServing,
  negligibleIn,
  statesPackWeight,
  statesServing,
} from './headings.js';
export { weightIn } from './readings.js';
export { readPanel } from './readPanel.js';
export { doubtsOf, panelForm, valuesOfPanel } from './review.js';
export { nutrientNamed, termsIn } from './terms.js';
