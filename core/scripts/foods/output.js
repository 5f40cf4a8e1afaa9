// The text of the two generated modules. src/nutrition's table.js and catalogue.js read them back.
import { tenths } from '../../src/nutrition/items.js';
import { termsOf } from '../../src/nutrition/words.js';

const HEADER = `// Written by core/scripts/foods/build.js. Figures: USDA FNDDS 2021–2023 and SR28 (public domain)
// and CoFID 2021 (public sector information licensed under the Open Government Licence v3.0).`;
const MAX_KEYWORDS = 16;

const listOf = (lines) => `[\n${lines.map((line) => JSON.stringify(line)).join(',\n')}\n]`;

export function tableModule(foods) {
  const labels = [...new Set(foods.flatMap(({ portions }) => portions.map(({ label }) => label)))];
  const portionsText = ({ portions }) =>
    portions
      .map(({ label, grams }) => `${labels.indexOf(label)}=${tenths(grams) || 0.1}`)
      .join(';');
  const portionSets = [...new Set(foods.map(portionsText))];
  const kinds = [...new Set(foods.map(({ kind }) => kind))];
  const groups = [...new Set(foods.map(({ group }) => group))];
  const rows = foods.map((food) =>
    [
      food.id,
      [food.name, ...food.aliases].join(';'),
      ...food.figures.map(tenths),
      Math.max(1, Math.round(food.servingGrams)),
      portionSets.indexOf(portionsText(food)),
      kinds.indexOf(food.kind),
      groups.indexOf(food.group),
      Math.round(Math.log2(1 + food.timesReported)),
    ].join('|'),
  );
  return `${HEADER}
export const KINDS = ${JSON.stringify(kinds)};
export const GROUPS = ${JSON.stringify(groups)};
export const LABELS = ${listOf(labels)};
export const PORTION_SETS = ${listOf(portionSets)};
export const ROWS = ${listOf(rows)};
`;
}

const nameTermsOf = ({ name, aliases }) => termsOf([name, ...aliases].join(';'));

/** Words from the source's notes, brands above all, that find a food without being in its name. */
const keywordsOf = ({ notes }) =>
  [...new Set(termsOf(notes))]
    .filter((term) => /^(?!(?:nfs|and|with|all|any|type)$)[a-z]{3,}$/.test(term))
    .slice(0, MAX_KEYWORDS);

const packed = (rows) =>
  [...rows]
    .sort((a, b) => a - b)
    .map((row, at, sorted) => (row - (sorted[at - 1] ?? 0)).toString(36))
    .join();

export function indexModule(foods) {
  const rowsByTerm = new Map();
  const file = (termsOfFood) =>
    foods.forEach((food, row) => {
      for (const term of termsOfFood(food))
        rowsByTerm.set(term, (rowsByTerm.get(term) ?? new Set()).add(row));
    });
  file(nameTermsOf);
  const nameTerms = rowsByTerm.size;
  file(keywordsOf);

  const lines = [...rowsByTerm].map(([term, rows]) => `${JSON.stringify(term)}:"${packed(rows)}"`);
  return `${HEADER}
export const EVERYDAY_ROWS = ${foods.filter(({ isEveryday }) => isEveryday).length};
export const NAME_TERMS = ${nameTerms};
export const ROWS_BY_TERM = {\n${lines.join(',\n')}\n};
`;
}
