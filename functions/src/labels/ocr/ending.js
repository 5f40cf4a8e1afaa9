import { mean } from '../../ocr/statistics.js';
import {
  END,
  isCutOff,
  isSetApart,
  MIN_NAME_LENGTH,
  roomAt,
  surfaceBeside,
  surfaceUnder,
} from './margins.js';

const MIN_STOP_CONFIDENCE = 0.4;
const MAX_SHARE_OF_STOPS = 0.2;
const [LEGIBLE, PLAINLY_LEGIBLE] = [0.75, 0.9];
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
  surfaceBeside({ ...list, isStrict: true }, row, END) === 'paper';

function isClearBeside(list, row, isPlain) {
  if (!isCutOff(list, row, END)) return true;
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
  // With no stop, only bare paper shows that no blurred name follows.
  const list = { ...measuredList, isStrict: !hasStop };
  const row = rows.at(-1);
  const isProseNext = nextRow?.confidence > PLAINLY_LEGIBLE && /[a-z]{4}/i.test(nextRow.text);
  const hasSection = list.hasSection || (isProseNext && endsAParagraph(list, row));
  if (breaksOff || mayGoOn || !(hasStop || hasSection)) return false;
  const isPlain = hasStop && isStopPlain(list);

  const rest = row.glyphs.slice(end);
  if (rest.length > MIN_NAME_LENGTH)
    return list.hasSection || (isPlain && mean(rest, ({ peak }) => peak) > LEGIBLE);
  if (!isClearBeside(list, row, isPlain)) return false;

  const room = roomAt(list, row, END);
  const isClosed = isPlain || (hasStop && room > LONG_WORD);
  if (nextRow && !isSetApart(list, nextRow))
    return hasSection || (isClosed && nextRow.confidence > LEGIBLE);

  const below = surfaceUnder(list, row);
  if (below === 'paper' || (below === 'marks' && hasSection)) return isClosed || room > USUAL_WORD;
  return below !== 'cover' && isClosed && (hasSection || room > USUAL_WORD);
}
