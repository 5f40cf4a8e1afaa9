import { currentSettings } from '@demilune/core/profile';
import { contentOf, FORMAT_VERSION } from '@demilune/core/records';
import { unparse } from 'papaparse';

// Without this mark, Excel reads UTF-8 as a local code page.
const BYTE_ORDER_MARK = '\uFEFF';
// The library's own pattern misses a formula that holds a line break.
const LOOKS_LIKE_A_FORMULA = /^[=+\-@\t\r]/;

const rowPerItem = ({ items, ...meal }) =>
  items.map(({ basis: _, ...item }) => ({ ...meal, ...item }));
const listed = (list, describe) => list.map(describe).join('; ');

/** How a record with lists inside becomes rows. Any other record is one row as it stands. */
const ROWS_OF = {
  changes: ({ profile, plan, ...change }) => ({ ...change, ...profile, ...plan }),
  meals: rowPerItem,
  favouriteMeals: rowPerItem,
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

function csvOf(collection, records) {
  const rows = records.flatMap(ROWS_OF[collection] ?? ((record) => record));
  const fields = [...new Set(['id', 'date', ...rows.flatMap(Object.keys)])];
  return (
    BYTE_ORDER_MARK + unparse({ fields, data: rows }, { escapeFormulae: LOOKS_LIKE_A_FORMULA })
  );
}

/** Her records, given by collection, as texts by file name: one JSON, and a CSV for each kind. */
export function exportFiles(recordsByCollection, exportedAt) {
  const kinds = Object.entries(recordsByCollection).map(([collection, records]) => [
    collection,
    records.map(contentOf),
  ]);
  const { profile, plan } = currentSettings(recordsByCollection.changes);
  const everything = {
    format: FORMAT_VERSION,
    exportedAt,
    profile,
    plan,
    ...Object.fromEntries(kinds),
  };
  return Object.fromEntries([
    ['demilune.json', JSON.stringify(everything, null, 2)],
    ...kinds.map(([collection, records]) => [`${collection}.csv`, csvOf(collection, records)]),
  ]);
}
