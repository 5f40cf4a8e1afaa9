// Splits a typed or pasted recipe into its parts. One from a message or a note has no headings.

const COUNTS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const COUNT = `(\\d+|${COUNTS.join('|')})(?: ?(?:[-–]|to) ?\\d+)?`;
const YIELD = new RegExp(
  `\\(?\\b(?:(?:serves|servings|feeds|makes|yields?|portions|(?<=\\()for(?= \\w+\\))):? *(?:1 [a-z]+ \\()?(?:about )?${COUNT}\\b(?! ?(?:g|ml|kg)\\b)(?: [a-z]+)?|(?:for )?${COUNT} (?:servings|portions|people)\\b(?! of))\\)?[.:,]?`,
  'i',
);
const YIELD_ON_TWO_LINES = /^( *(?:serves|servings|makes|yield|portions):?)\s+(?=\d+ *$)/im;

const HEADINGS = {
  ingredients: /^(?:ingredients|(?:what )?you(?:(?:’|'| wi)ll)? need)\b:?/i,
  steps:
    /^(?:(?:(?:cooking|preparation) )?(?:method|instructions|directions|steps)|preparation|how to \D*?|what to do) *(?::|$)/i,
  other:
    /^(?:(?:recipe |cook['’]s )?(?:notes?|tips?|equipment|storage|variations) *(?::|$)|(?:nutrition(?!al yeast)|macros|per serving).*)/i,
};

const BULLET = /^[\s\-–—*•·▢☐□✓#]+/;
const EMOJI = /[\u{1F000}-\u{1FAFF}\u2600-\u27BF]\uFE0F?\u200D?/gu;
const STEP_NUMBER = /^(?:step \d+[.):]?|\d+[.)](?= ))\s*/i;
const PAGE_TEXT =
  /:$|^for the \D+$|^(?:prep|cook|total)\w* ?(?:time\b|:)|^(?:calories|kcal)\b|^(?:[\d.]+x ?){2,}$/i;
// It ends in a colon, or a blank line parts it from a close-set list.
const FIRST_LINE_APART = /^(?!for ).*(?::\s*\n|\r?\n[ \t\r]*\n.+\r?\n.)/i;

const STARTS_WITH_AMOUNT = /^[\d¼½¾⅓⅔]/;
const AMOUNT = new RegExp(
  `[\\d¼½¾⅓⅔](?!\\d*[ -](?:min|ingredient))|^(?:an?|half|some|\\w+ of|${COUNTS.join('|')}) (?!p[oa][tn] )`,
  'i',
);
// Verbs that also name a food ("roast", "mash", "cream") are known only by the "the" after them.
const INSTRUCTION =
  /^(?:(?:then|first|next|now|finally|meanwhile|(?:pre)?heat|add|whisk|stir(?![ -]fry)|mix(?! of)|combine|blend|blitz|fry(?! light)|saut[eé]|simmer|boil(?![ -]in)|bake|cook|chop|pour|serve|melt|beat|fold|rinse|drain|put|place|bring|knead|chill|leave|let|soak|marinate|toss|cover|in an?|\w+ (?:with salt|everything|it|them)|top with)(?![a-z])|(?!half|for|all)[a-z]+ the )|\buntil\b|\bfor (?:about )?[\d-]+ ?(?:min|hour)/i;
const SENTENCE = /^(?:[^\d ]+ ){4,}[^\d ]*[.!]$/;

/** A text's lines, without their bullets and numbers. */
export const linesOf = (text) =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.replace(BULLET, '').replace(STEP_NUMBER, '').trim())
    .filter(Boolean);

export const hasAmount = (line) => AMOUNT.test(line);

function servingsIn(lines) {
  const [, ...counts] = lines.join('\n').match(YIELD) ?? [];
  const count = counts.find(Boolean)?.toLowerCase();
  return count && (COUNTS.indexOf(count) + 1 || Number(count));
}

/** The lines under each heading. Those above the first belong to the `opening` section. */
function byHeading(lines, opening) {
  const sections = { intro: [], ingredients: [], steps: [], other: [] };
  let current = opening;
  for (const line of lines) {
    const heading = Object.keys(HEADINGS).find((name) => HEADINGS[name].test(line));
    const rest = heading ? line.replace(HEADINGS[heading], '').trim() : line;
    // "Tip: use ripe ones" is one line, and the list may go on after it.
    const isAside = heading === 'other' && (rest !== '' || /\d/.test(line));
    if (heading && !isAside) current = heading;
    if (rest && !isAside) sections[current].push(rest);
  }
  return sections;
}

/** A method with no heading starts at an instruction, and runs until a line starts with an amount. */
function splitOffSteps(lines) {
  const parts = { listed: [], steps: [] };
  const isMeasured = lines.some((line) => STARTS_WITH_AMOUNT.test(line));
  const startsSteps = (line) => INSTRUCTION.test(line) || (isMeasured && SENTENCE.test(line));
  let isStep = false;
  for (const line of lines) {
    isStep = !STARTS_WITH_AMOUNT.test(line) && (isStep || startsSteps(line));
    parts[isStep ? 'steps' : 'listed'].push(line);
  }
  return parts;
}

/**
 * Gives `{ servings, ingredients, steps }`, whether the list `isHeaded`, and a `title` where the
 * layout sets one apart.
 */
export function sectionsOf(text) {
  const plain = text.replace(EMOJI, '').replace(YIELD_ON_TWO_LINES, '$1 ').trim();
  const lines = linesOf(plain);
  const withoutYield = (list) => list.map((line) => line.replace(YIELD, '').trim()).filter(Boolean);
  const isHeaded = lines.some((line) => HEADINGS.ingredients.test(line));
  const { intro, ingredients, steps } = byHeading(lines, isHeaded ? 'intro' : 'ingredients');

  const isSetApart = FIRST_LINE_APART.test(plain) || YIELD.test(lines.slice(0, 2).join('\n'));
  const [first] = withoutYield(lines.slice(0, 1));
  const startsWithTitle = first && !isHeaded && lines.length > 2 && isSetApart && !hasAmount(first);
  const parts = splitOffSteps(
    ingredients.slice(startsWithTitle ? 1 : 0).filter((line) => !PAGE_TEXT.test(line)),
  );
  return {
    title: intro.length > 0 || startsWithTitle ? first?.replace(/[\s,:–-]+$/, '') : undefined,
    servings: servingsIn(lines),
    ingredients: withoutYield(parts.listed),
    isHeaded,
    steps: [...parts.steps, ...steps].filter((step) => step.replace(YIELD, '') !== ''),
  };
}
