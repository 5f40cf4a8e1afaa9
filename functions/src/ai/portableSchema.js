const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value)]));

/**
 * The part of a JSON schema that every server's strict mode takes: closed objects with all their
 * fields required, and no bounds. Anthropic refuses any bound, Gemini large ones, and llama.cpp a
 * long `maxLength`. The prompt states the bounds, and zod holds the reply to them.
 */
export function portableSchema({ type, enum: values, const: only, anyOf, items, properties }) {
  return {
    type,
    enum: only === undefined ? values : [only],
    anyOf: anyOf?.map(portableSchema),
    items: items && portableSchema(items),
    ...(properties && {
      properties: mapValues(properties, portableSchema),
      required: Object.keys(properties),
      additionalProperties: false,
    }),
  };
}
