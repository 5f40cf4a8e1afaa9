import { readPanel } from '@demilune/core/panels';
import { openPage, overview } from '../../ocr/page.js';
import { inPhoto } from '../../ocr/pictures.js';
import { FIRST_VIEW, LATER_LOOKS, lookAgain, SEARCH } from './looks.js';
import { spell } from './spell.js';
import { transcriptOf } from './table.js';
import { isEnergy, withTerms } from './terms.js';

const DEFAULT_TIME_LIMIT_MS = 16_000;
const MAX_LINES = 250;

const signsIn = ({ labels, amounts }) => [...labels, ...amounts.filter(isEnergy)];
const showsPanel = (lines) => lines.map(withTerms).flatMap(signsIn).length > 1;

/**
 * Reads the nutrition panel on a photo, with no hosted model. Gives core's `readPanel`, with the
 * `outlines` of the column that was read and the panel's `corners`, from 0 to 1 across and down the
 * photo. At `deadline` (epoch ms) it answers with its best so far.
 */
export async function readPanelPhoto(jpeg, { deadline = Date.now() + DEFAULT_TIME_LIMIT_MS } = {}) {
  const options = { maxLines: MAX_LINES, spell, withChinese: true, firstView: FIRST_VIEW };
  const opened = await openPage(jpeg, { ...options, deadline });
  const { page, lines: glimpsed } = await overview(opened, { isFound: showsPanel });

  let lines = glimpsed.map(withTerms);
  if (!showsPanel(lines)) lines = await lookAgain(page, lines, SEARCH);
  if (!showsPanel(lines)) return null;

  const transcripts = [transcriptOf(lines)];
  let panel;
  for (const look of LATER_LOOKS) {
    lines = await lookAgain(page, lines, look);
    transcripts.push(transcriptOf(lines));
    panel = readPanel(transcripts, { fromOcr: true });
    if (panel?.per100g || Date.now() >= deadline) break;
  }
  if (!panel) return null;

  const { source, ...read } = panel;
  const { outlines, corners } = transcripts[source.transcript];
  const onPhoto = (points) => points.map((point) => inPhoto(page.picture, point));
  return {
    ...read,
    outlines: outlines[source.column].map((points) => ({ points: onPhoto(points) })),
    corners: onPhoto(corners),
  };
}
