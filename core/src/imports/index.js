export { IMPORT_LIMITS } from './limits.js';
export { planImport } from './planImport.js';
export { questionsOf, withAnswer } from './questions.js';
export { readFiles } from './readFiles.js';
export { groupSkipped, SKIP_REASONS } from './wording.js';
