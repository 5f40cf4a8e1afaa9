import { readPanel, weightIn } from '@demilune/core/panels';
import { openPage, overview } from '../../ocr/page.js';
import { inPhoto } from '../../ocr/pictures.js';
import { EXTRA_PASSES, searchAgain } from './passes.js';
import { spell } from './spell.js';
import { transcriptOf } from './table.js';
import { withTerms } from './terms.js';

const DEFAULT_TIME_LIMIT_MS = 16_000;
const MAX_LINES = 250;

const namesRows = (lines) => lines.flatMap((line) => withTerms(line).labels).length > 1;

/**
 * Reads the nutrition panel on a photo, with no hosted model. Gives core's `readPanel`, with the
 * `outlines` of the column that was read and the panel's `corners`, from 0 to 1 across and down the
 * photo. At `deadline` (epoch ms) it answers with its best so far.
 */
export async function readPanelPhoto(jpeg, { deadline = Date.now() + DEFAULT_TIME_LIMIT_MS } = {}) {
  const opened = await openPage(jpeg, { deadline, maxLines: MAX_LINES, spell, withChinese: true });
  const { page, lines: glimpsed } = await overview(opened, { isFound: namesRows });

  let lines = glimpsed.map(withTerms);
  if (!namesRows(lines)) lines = await searchAgain(page, lines);
  if (!namesRows(lines)) return null;

  const transcripts = [transcriptOf(lines)];
  let panel;
  for (const look of EXTRA_PASSES) {
    lines = await look(page, lines);
    transcripts.push(transcriptOf(lines));
    panel = readPanel(transcripts, { fromOcr: true });
    const lacksServing =
      !panel?.servingGrams && transcripts.some((each) => each && weightIn(each.serving));
    if ((panel?.per100g && !lacksServing) || Date.now() >= deadline) break;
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
