export { GRAM_ROWS } from './columns.js';
export {
  isPanelTitle,
  mentionsServing,
  negligibleIn,
  readHeading,
  statesPackWeight,
  statesServing,
} from './headings.js';
export { weightIn } from './readings.js';
export { readPanel } from './readPanel.js';
export { doubtsOf, panelForm, valuesOfPanel } from './review.js';
export { joined, totalled } from './spellings.js';
export { amountsIn, nutrientNamed, termsIn } from './terms.js';
