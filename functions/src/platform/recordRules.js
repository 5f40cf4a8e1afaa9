/**
 * Turns core's record schemas into the functions that end firestore.rules.
 *
 * Rules have no loops, and give up after 1,000 expressions. So every field outside a list is checked
 * for its type and size, and a list of objects for its length and by a few of its entries.
 */
import { COLLECTION_NAMES, deletionMarker, recordSchema } from '@demilune/core/records';
import { z } from 'zod';

const HEADING = '// The rest is made from core/src/records by `npm run rules`. Do not edit it.';

// As many as the largest sound record leaves room for. Entries that hold objects cost the most.
const ENTRIES_CHECKED = { items: 3, outlines: 1, entries: 1 };
const DEFAULT_ENTRIES_CHECKED = 8;
// The most characters in a number, or in a text that a pattern or a list of choices bounds.
const SHORT_VALUE_LENGTH = 64;

const quoted = (value) => JSON.stringify(value);
// A list literal costs an expression for each entry, and this three in all.
const listOf = (names) => `${quoted(names.join(' '))}.split(" ")`;
const allOf = (checks) => checks.filter(Boolean).join('\n    && ');

const isScalar = ({ type, anyOf }) => anyOf?.every(isScalar) ?? !['object', 'array'].includes(type);
const maxLengthOf = ({ maxLength = SHORT_VALUE_LENGTH, anyOf = [] }) =>
  Math.max(maxLength, ...anyOf.map(maxLengthOf));
// `join` also fails, and so refuses the write, if the list holds a map or another list.
const fitsIn = (list, length) => `${list}.join("").size() <= ${length}`;

function createGenerator() {
  const namesByBody = new Map();

  /** A call of the function that checks `v` with `body`. Fields of the same shape share one. */
  function call(name, body, value) {
    if (!namesByBody.has(body)) namesByBody.set(body, name);
    return `${namesByBody.get(body)}(${value})`;
  }

  function text({ pattern, maxLength }, value, name) {
    const size = (of) => maxLength && `${of}.size() <= ${maxLength}`;
    if (pattern) return call(name, allOf([`v.matches(${quoted(pattern)})`, size('v')]), value);
    if (!maxLength) throw new Error(`${name} is a text with no greatest length.`);
    return `${value} is string && ${size(value)}`;
  }

  function list({ items, maxItems }, value, name) {
    if (!maxItems) throw new Error(`${name} is a list with no greatest length.`);
    if (isScalar(items))
      return `${value}.size() <= ${maxItems} && ${fitsIn(value, maxItems * maxLengthOf(items))}`;
    const count = ENTRIES_CHECKED[name.split('_').at(-1)] ?? DEFAULT_ENTRIES_CHECKED;
    const entry = (at) => check(items, `v[${at}]`, `${name}_entry`, true);
    // The first entries and the last, nested so that nothing is spent past the end of a short list.
    const from = (at) =>
      at < Math.min(count, maxItems) - 1
        ? `(v.size() == ${at} || ${entry(at)}\n    && ${from(at + 1)})`
        : `(v.size() == ${at} || ${entry('v.size() - 1')})`;
    return call(name, allOf(['v is list', `v.size() <= ${maxItems}`, from(0)]), value);
  }

  /** A map whose values are all alike, as `edits` is. */
  function dictionary({ propertyNames, additionalProperties, maxProperties }, value) {
    const count = maxProperties ?? propertyNames.enum.length;
    const ofKeys = propertyNames.enum
      ? `${value}.keys().hasOnly(${listOf(propertyNames.enum)})`
      : fitsIn(`${value}.keys()`, count * maxLengthOf(propertyNames));
    return `${ofKeys} && ${fitsIn(`${value}.values()`, count * maxLengthOf(additionalProperties))}`;
  }

  function map(schema, value, name, isInList) {
    if (schema.propertyNames) return dictionary(schema, value);
    const fields = Object.entries(schema.properties);
    const singly = fields.filter(([, field]) => !isInList || !isScalar(field));
    const checks = singly.map(([key, field]) => {
      const ofField = check(field, `v.${key}`, `${name}_${key}`, isInList);
      return schema.required?.includes(key) ? ofField : `(!("${key}" in v) || ${ofField})`;
    });
    if (isInList) {
      const others = singly.map(([key]) => `v.get("${key}", 0)`).join(', ');
      const length = fields.reduce((sum, [, field]) => sum + maxLengthOf(field), 0);
      checks.push(fitsIn(others ? `v.values().removeAll([${others}])` : 'v.values()', length));
    }
    return call(
      name,
      allOf([`v.keys().hasOnly(${listOf(Object.keys(schema.properties))})`, ...checks]),
      value,
    );
  }

  const CHECKS = {
    null: (_, value) => `${value} == null`,
    boolean: (_, value) => `${value} is bool`,
    integer: (_, value) => `${value} is int`,
    number: (_, value) => `${value} is number`,
    string: text,
    array: list,
    object: map,
  };

  /** The condition that `value` has the type and size that a JSON Schema gives it. */
  function check(schema, value, name, isInList = false) {
    if (schema.enum || 'const' in schema)
      return `${value} in ${quoted(schema.enum ?? [schema.const])}`;
    if (!schema.anyOf) return CHECKS[schema.type](schema, value, name, isInList);
    const choices = schema.anyOf.map((one, at) => check(one, value, name + (at || ''), isInList));
    // Null is listed last, and must be tried first.
    return `(${choices.reverse().join(' || ')})`;
  }

  return { check, namesByBody };
}

/** `rules` with its generated part brought up to date. */
export function withRecordRules(rules) {
  const { check, namesByBody } = createGenerator();
  const documentOf = (schema, name) =>
    check(z.toJSONSchema(schema.extend({ seq: z.int().optional() })), 'v', `is_${name}`);
  documentOf(deletionMarker, 'marker');
  // Meals and scans have no expressions to spare, so they are tried early.
  const cases = COLLECTION_NAMES.toReversed().map(
    (name) => `collection == "${name}" ? ${documentOf(recordSchema(name), name)}`,
  );
  const functions = [
    ['isCollection(name)', `name in ${listOf(COLLECTION_NAMES)}`],
    ['isRecord(collection, v)', [...cases, 'false'].join('\n    : ')],
    ...[...namesByBody].map(([body, name]) => [`${name}(v)`, body]),
  ].map(([signature, body]) => `function ${signature} {\n  return ${body};\n}\n`);
  return `${rules.split(HEADING)[0]}${HEADING}\n\n${functions.join('\n')}`;
}
