// Not from nutrition's index, which would load the whole table.
import { termsOf } from '../nutrition/words.js';

const FILLERS = ['a', 'an', 'and', 'of', 'the', 'some', 'with'];

/** The words of a food's name, so that "Courgettes" and "zucchini" are the same. */
export const foodTerms = (text) => termsOf(text).filter((term) => !FILLERS.includes(term));
