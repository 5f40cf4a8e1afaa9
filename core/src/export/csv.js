import Papa from 'papaparse';

// Without this mark, Excel reads UTF-8 as a local code page.
const BYTE_ORDER_MARK = '\uFEFF';
// The library's own pattern misses a formula that holds a line break.
const LOOKS_LIKE_A_FORMULA = /^[=+\-@\t\r]/;

const listed = (list, describe) => list.map(describe).join('; ');

/** Records whose lists read better in words. */
const IN_WORDS = {
  changes: ({ profile, plan, ...change }) => ({ ...change, ...profile, ...plan }),
  scans: (scan) => ({
    ...scan,
    findings: listed(scan.findings, ({ ingredient, risk }) => `${ingredient} (${risk})`),
  }),
  recipes: (recipe) => ({
    ...recipe,
    ingredients: listed(recipe.ingredients, ({ name, grams }) => `${name} ${grams} g`),
    steps: recipe.steps.join('\n'),
  }),
};

const isNested = (value) => typeof value === 'object' && value !== null;

function cellOf(value) {
  if (!isNested(value)) return value;
  return Array.isArray(value) && !value.some(isNested) ? value.join(', ') : JSON.stringify(value);
}

/** A row for each item of a record that has items, and otherwise one row. */
export function rowsOf(collection, record) {
  const { items, ...rest } = record;
  return Array.isArray(items) && items.length > 0 && items.every(isNested)
    ? items.map(({ basis: _, ...item }) => ({ ...rest, ...item }))
    : [IN_WORDS[collection]?.(record) ?? record];
}

const linesOf = (table) => `${Papa.unparse(table, { escapeFormulae: LOOKS_LIKE_A_FORMULA })}\r\n`;

export const csvHeader = (columns) => BYTE_ORDER_MARK + linesOf([columns]);

export const csvLines = (columns, rows) =>
  linesOf(rows.map((row) => columns.map((column) => cellOf(row[column]))));
