import { weightIn } from './readings.js';
import { folded, nutrientNamed, withDigitsCorrected } from './terms.js';

// These match print with its spaces taken out, since OCR keeps few of them.
const PER_100 =
  /(?<![\d.,])1\.?00(?:[gq克]|m|毫升|公克|[98](?!\d))|(?:per|pour|pro|por|par|je|每)100(?!\d\d|[1-7%])/;
const PER_100_ML = /100(?:m|毫升)/;
const PER_SERVING = /se[rn]v?i?ng|serve|porti[oe]|porci|porzi|racion|份|dailyvalue|%dv/;
const PER_PIECE =
  /(?:per|par|pro|each)(?:\d\/\d)?(?:bar|pack|pot|can|bottle|slice|biscuit|piece|bag|container)/;
const REFERENCE = /%|reference|referenz|adult|gda|rda|nrv/;
const AS_SOLD =
  /(?:un|non|on|sin|nicht)-?(?:prepar|cooked|cuit|bereid|zubereitet|diluted)|without|assold|telquevendu/;
const PREPARED =
  /prepar|cooked|(?<!bis)cuit|(?<!bis|ri)cott[oa]|cocid|gekocht|gekookt|bereid|zubereit|dilu|madeup|冲调|(?:with|avec|mit|con|met|\+).*(?:milk|lait|milch|leche|latte|melk|water)/;
const SERVING_SIZE =
  /(?:se[rnv][a-z.]{0,5}|ng)s[il1]?[zs2]e|serves\d+g|portionsize|portionsgr|tamano|^(?:per|pour|par)(?!100)\d.*\(\d+(?:g|9|ml)\)|份量|食用量|^por[cz]i[oó]ne?:/;
const MENTIONS_SERVING =
  /(?:porti[oe]n?s?|serving|porzion[ei]|(?:ra|por)cion(?:es)?)(?:de|of|van|a|da|[=:(])\(?(?:\d|$)|\d(?:g|ml)\)?(?:serving|portion)|\dportions$|(?:cups?|tb?sp|pieces?)\W*\(\d/;
const TITLE = /nutri|nahrwert|voedingsw|typical|[营營][养養]/;
const NEGLIGIBLE =
  /[eg](?:li|[uh])g(?:ible|e?able)|geringfugig|verwaarloosba|insignifica|trascurabil|significant ?source/;
const PACK_WEIGHT = /net(?:t?o|w|q|\d|:)|净含量/;

const squeezed = (text) =>
  withDigitsCorrected(folded(text))
    .replace(/(?<=\d) +(?=\d\d)/g, '|')
    .replace(/\s/g, '');

/** Whether a line is the one that gives the serving: "Serving size 1 cup (29 g)". */
export const statesServing = (line) => SERVING_SIZE.test(squeezed(line));

/** Whether a line gives the serving in passing: "This pack has 4 portions of 100 g". */
export const mentionsServing = (line) => MENTIONS_SERVING.test(squeezed(line));

export const isPanelTitle = (line) => TITLE.test(squeezed(line));

/** The nutrients in "Contains negligible amounts of fat and salt" or "Fat, salt - negligible". */
export function negligibleIn(text) {
  const [before, after] = folded(text).split(NEGLIGIBLE);
  if (after === undefined) return [];
  const listed = (list) =>
    list
      .split(/,|(?<!sat)\.|and|\b(?:et|und|en|y|e|or)\b/)
      .map(nutrientNamed)
      .filter(Boolean);
  const following = listed(after.split(/(?<!sat)\./)[0]);
  return following.length > 0 || /\d/.test(before) ? following : listed(before);
}

export const statesPackWeight = (line) => PACK_WEIGHT.test(squeezed(line));

/**
 * What a column's heading says: its `basis` ('100g', 'serving', 'reference' or undefined), the
 * `weight` that it names, and whether it says `asSold` or `prepared`.
 */
export function readHeading(heading) {
  const text = squeezed(heading);
  const asSold = AS_SOLD.test(text);
  const state = { asSold, prepared: !asSold && PREPARED.test(text) };
  if (PER_100.test(text))
    return {
      basis: '100g',
      weight: { value: 100, unit: PER_100_ML.test(text) ? 'ml' : 'g' },
      ...state,
    };
  const weight = weightIn(heading);
  if (weight || PER_SERVING.test(text) || PER_PIECE.test(text))
    return { basis: 'serving', weight, ...state };
  return { basis: REFERENCE.test(text) ? 'reference' : undefined, ...state };
}
