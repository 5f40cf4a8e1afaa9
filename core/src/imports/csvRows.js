import Papa from 'papaparse';

const SLICE = 32 * 1024;

/** The whole rows at the start of `slice`, and how many characters they take. */
function parseSlice(slice, delimiter, isLast) {
  const rows = [];
  let length = 0;
  Papa.parse(slice, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const isCutShort = !isLast && meta.cursor >= slice.length && rows.length > 0;
      if (isCutShort || length >= slice.length) return;
      if (errors.length === 0) {
        rows.push({ cells: data });
        length = meta.cursor;
        return;
      }
      // A stray quote mark would swallow the rows below, so its line is taken alone, as it stands.
      const [line] = slice.slice(length).split('\n', 1);
      rows.push({ cells: line.split(delimiter), hasStrayQuote: true });
      length += line.length + 1;
      parser.abort();
    },
  });
  // Emptied, since the parser's callbacks outlive this call and would keep every cell in memory.
  return { rows: rows.splice(0), length: length || slice.length };
}

/**
 * A function that takes a CSV text piece by piece, and gives the rows that each completes as
 * `{ cells, hasStrayQuote }`. So neither the text nor its cells are ever held whole.
 */
export function createCsvParser(delimiter) {
  let rest = '';
  return (piece, { isLast }) => {
    // A piece can end between the two characters of a Windows line end.
    rest = (rest + piece).replace(/\r\n|\r(?!$)/g, '\n');
    const parsed = [];
    while (rest.length > (isLast ? 0 : SLICE)) {
      const isEnd = isLast && rest.length <= SLICE;
      const { rows, length } = parseSlice(rest.slice(0, SLICE), delimiter, isEnd);
      parsed.push(rows);
      rest = rest.slice(length);
    }
    return parsed.flat();
  };
}
