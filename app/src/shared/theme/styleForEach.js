/** A style that sets `property` for each of `tokens`. In a sheet they draw faster than inline. */
export const styleForEach = (tokens, property) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, { [property]: value }]));
