/**
 * Two phones can each log the same fast or period. Both records stay stored, and are read as one
 * that lists them as its `parts`.
 */

export const partsOf = (record) => record.parts ?? [record];

/** The stored records behind `records`, each once, so that a list can be merged again. */
export const allPartsOf = (records) => [
  ...new Map(records.flatMap(partsOf).map((part) => [part.id, part])).values(),
];

/** The first of `parts` with `fields`. A record that stands alone and unchanged keeps its identity. */
export function asOneRecord(parts, fields) {
  const [first] = parts;
  const isAsStored =
    parts.length === 1 && Object.keys(fields).every((name) => fields[name] === first[name]);
  return isAsStored ? first : { ...first, ...fields, parts };
}
