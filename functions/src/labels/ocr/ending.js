import { judgeLabel, listLikenessOf, restoreSpaces, wordsIn } from '@demilune/core/labels';
import { mean } from '../../ocr/statistics.js';
import { TINTS } from './colours.js';
import { isCutOff, isSetApart, surfaceBeside, surfaceUnder } from './margins.js';
import { END, LEGIBLE, MIN_NAME_LENGTH, roomAt } from './rows.js';

const MIN_STOP_CONFIDENCE = 0.4;
const MAX_SHARE_OF_STOPS = 0.2;
const PLAINLY_LEGIBLE = 0.9;
// In letters. A row that leaves room for so long a word has ended its paragraph.
const [USUAL_WORD, LONG_WORD] = [8, 12];

/** In small print commas are read as stops, and then a last stop proves nothing by itself. */
function isStopPlain({ rows, end }) {
  const last = rows.at(-1);
  const print = [...rows.slice(0, -1).map(({ text }) => text), last.text.slice(0, end - 1)];
  const count = (shape) => print.join(' ').match(shape)?.length ?? 0;
  const isAmongCommas = count(/\.(?![\d,])/g) - 1 < MAX_SHARE_OF_STOPS * count(/,/g);
  return isAmongCommas && last.glyphs[end - 1].peak > MIN_STOP_CONFIDENCE;
}

/** A row that stops on bare paper, with room for a long word and no comma, has ended its paragraph. */
export const endsAParagraph = (list, row) =>
  !/[,;&-]$/.test(row.text) &&
  roomAt(list, row, END) > LONG_WORD &&
  surfaceBeside({ ...list, tints: TINTS.strict }, row, END) === 'paper';

/** The list less any remark under its last paragraph, such as "Gluten free", that is plainly harmless. */
export function withoutRemarks(list) {
  const { rows } = list;
  const isARemark = (row) =>
    row.confidence > PLAINLY_LEGIBLE &&
    !/[,(]/.test(row.text) &&
    wordsIn(row.text).every(({ isKnown }) => isKnown) &&
    judgeLabel(row.text).findings.length === 0 &&
    endsAParagraph(list, row);
  const last = rows.findLastIndex(
    (row, at) => at === 0 || !isARemark(row) || row.text.endsWith('.'),
  );
  const [row, nextRow] = rows.slice(last);
  if (
    last === 0 ||
    !nextRow ||
    list.breaksOff ||
    !row.text.endsWith('.') ||
    !endsAParagraph(list, row)
  )
    return list;
  return { ...list, rows: rows.slice(0, last + 1), end: row.text.length, nextRow, hasStop: true };
}

/** Plain print that is no list is another section, if the list had room to go on or would have run into it. */
function isProseNext(list) {
  const [row, next] = [list.rows.at(-1), list.nextRow];
  if (!(next?.confidence > PLAINLY_LEGIBLE && /[a-z]{4}/i.test(next.text))) return false;
  const isASentence =
    next.text.length > 2 * USUAL_WORD && !next.text.includes(',') && !listLikenessOf(next.text);
  return endsAParagraph(list, row) || (isASentence && !isSetApart(list, next));
}

/** As in "oil, sugar and salt." */
const endsASeries = ({ rows, end }) =>
  /(?:\band |& ?)[^,.()]+\.$/i.test(restoreSpaces(rows.at(-1).text.slice(0, end)));

function isClearBeside(list, row, isPlain) {
  const tints = isPlain && list.hasSection ? TINTS.inShade : list.tints;
  if (!isCutOff({ ...list, tints }, row, END)) return true;
  const isAtTheMargin = roomAt(list, row, END) <= MIN_NAME_LENGTH;
  return (
    isPlain && (surfaceBeside(list, row, END) === 'marks' || (list.hasSection && isAtTheMargin))
  );
}

/**
 * Whether a measured list was seen to end: at its closing stop or where another section begins,
 * with nothing unread straight after it. That no more print was found is no evidence.
 */
export function isEndSeen(measuredList) {
  const { rows, nextRow, hasStop, breaksOff, mayGoOn, end } = measuredList;
  const isPlain = hasStop && isStopPlain(measuredList);
  // With no stop, only bare paper shows that no blurred name follows.
  const list = { ...measuredList, tints: hasStop ? TINTS.usual : TINTS.strict };
  const row = rows.at(-1);
  const hasSection = list.hasSection || isProseNext(list);
  if (breaksOff || mayGoOn || !(hasStop || hasSection)) return false;

  const rest = row.glyphs.slice(end);
  if (rest.length > MIN_NAME_LENGTH)
    return list.hasSection || (isPlain && mean(rest, ({ peak }) => peak) > LEGIBLE);
  if (row.text.endsWith('-') || !isClearBeside(list, row, isPlain)) return false;

  const room = roomAt(list, row, END);
  const isClosed = isPlain || (hasStop && room > LONG_WORD);
  if (nextRow && !isSetApart(list, nextRow))
    return hasSection || ((isClosed || room > USUAL_WORD) && nextRow.confidence > LEGIBLE);

  const below = surfaceUnder(list, row);
  if (below === 'paper' || (below === 'marks' && hasSection)) return isClosed || room > USUAL_WORD;
  return below !== 'cover' && isClosed && (hasSection || room > USUAL_WORD || endsASeries(list));
}
