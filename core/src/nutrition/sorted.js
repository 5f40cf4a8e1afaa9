// The table's word lists are sorted arrays. Unlike a Map, they cost nothing to build at first use.

/** Where `word` is in a sorted list, or where it would go. */
export function placeOf(list, word) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (list[middle] < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const isIn = (list, word) => list[placeOf(list, word)] === word;

export const startingWith = (list, start) =>
  list.slice(placeOf(list, start), placeOf(list, `${start}\uffff`));
