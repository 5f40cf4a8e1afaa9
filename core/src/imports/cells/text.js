const NO_VALUE = /^[\s\-–—]*$/;

/** Whether a cell is missing, empty, or a dash that stands for no value. */
export const isBlank = (cell) => cell === undefined || cell === null || NO_VALUE.test(cell);

/** A heading or keyword without its case, spaces and punctuation: "Weight (kg)" is "weightkg". */
export const normaliseHeading = (cell) =>
  String(cell ?? '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}%]/gu, '');

/** A spreadsheet saves "true" again in its own language. */
export const isTrue = (cell) =>
  /^(true|1|yes|wahr|vrai|vero|waar|verdadero)$/.test(normaliseHeading(cell));

/** A cell as one line of at most `limit` characters. */
export const lineOf = (cell, limit) =>
  cell
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, limit)
    // Half of an emoji cannot be stored.
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
