/** `read`, called once for each different cell. */
export function cached(read) {
  const results = new Map();
  return (cell) => results.get(cell) ?? results.set(cell, read(cell)).get(cell);
}
