import { memoize } from '../memoize/index.js';
import { isBlank, normaliseHeading } from './cells/text.js';
import { createCsvParser } from './csvRows.js';
import { FORMATS } from './formats/index.js';
import { findColumns } from './headings.js';

// Titles above the header mislead the parser's own guess, so each is tried against the formats.
const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const MAX_HEADER_ROW = 30;

function layoutOf(sample) {
  for (const [at, cells] of sample.entries()) {
    if (cells.length < 2) continue;
    for (const format of FORMATS) {
      const columns = format.columns && findColumns(format, cells, sample[at + 1]);
      if (columns) return { format, columns, header: cells, firstRow: at + 2 };
    }
  }
  for (const format of FORMATS) {
    const columns = format.columnsWithoutHeader?.(sample);
    if (columns) return { format, columns, header: [], firstRow: 1 };
  }
  return undefined;
}

/** How to read the table that starts with the text `start`, or undefined if no format fits. */
export function recogniseCsv(start) {
  const layouts = DELIMITERS.flatMap((delimiter) => {
    const rows = createCsvParser(delimiter)(start, { isLast: true });
    const sample = rows.slice(0, MAX_HEADER_ROW).map(({ cells }) => cells);
    const layout = layoutOf(sample);
    const fullRows = sample.filter((cells) => cells.length === layout?.columns.width).length;
    return layout ? [{ ...layout, delimiter, fullRows }] : [];
  });
  return layouts.sort((a, b) => b.fullRows - a.fullRows)[0];
}

const isDigits = (cell) => /^\d+$/.test(cell);

/** Whether its cells may be under the wrong headings, as when 61,5 is split at its comma. */
function isMisaligned({ cells, hasStrayQuote }, { places, width }) {
  if (cells.length === width) return false;
  const isSplit = (place) => isDigits(cells[place]) && isDigits(cells[place + 1]);
  return hasStrayQuote || (cells.length > width && Object.values(places).some(isSplit));
}

function pickCells(cells, row, { places, trimmed }) {
  const picked = { row };
  let isEmpty = true;
  for (const name in places) {
    picked[name] = trimmed(cells[places[name]]);
    isEmpty &&= isBlank(picked[name]);
  }
  return isEmpty ? undefined : picked;
}

/**
 * A function that takes a table's text piece by piece and gives its rows, each with its number in a
 * spreadsheet as `row`, and the format's cells by name or else a `refusal`.
 */
export function createRowReader({ format, delimiter, columns, header, firstRow }) {
  const parse = createCsvParser(delimiter);
  const dateHeading = header[columns.places.date];
  // Dates, meals and foods repeat all the way down, so rows share one copy of each.
  const wanted = { places: columns.places, trimmed: memoize((cell = '') => cell.trim()) };
  let isInTable = true;
  let number = 0;

  function rowOf(line) {
    number += 1;
    if (number < firstRow) return undefined;
    // Exports pasted together repeat their header, and some files go on with other tables.
    if (dateHeading && line.cells[columns.places.date] === dateHeading) {
      isInTable = normaliseHeading(line.cells.join()) === normaliseHeading(header.join());
      return !isInTable && { row: number, refusal: 'anotherTable' };
    }
    const row = isInTable && pickCells(line.cells, number, wanted);
    if (row && isMisaligned(line, columns)) return { row: number, refusal: 'misalignedRow' };
    return row && (format.keep?.(row) ?? true) && row;
  }

  return (piece, options) => parse(piece, options).map(rowOf).filter(Boolean);
}
