import { median } from './lines.js';

const LEAST_CONFIDENCE = 0.8;

const lettersPerPixel = ({ text, left, right }) => text.length / (right - left);

function runsOffTheEdge({ lines }, { width }) {
  return lines.some(({ left, right }) => left < 1 || right > width - 1);
}

/** With no full stop, a list has ended only if the photo has room for a line that is not there. */
function lacksAnEnd({ lines, hasEnd }, { height }) {
  const last = lines.at(-1);
  return !hasEnd && (/[,([]$/.test(last.text) || last.bottom + 1.5 * last.height > height);
}

function skipsALine({ lines }) {
  const height = median(lines.map((line) => line.height));
  const steps = lines.slice(1).map((line, at) => line.middle - lines[at].middle);
  return steps.some((step) => step > 2 * height || step > 1.7 * median(steps));
}

function isBlurred({ lines }) {
  const usual = Math.max(median(lines.map(lettersPerPixel)), lettersPerPixel(lines[0]));
  return lines.some(
    (line) => line.confidence < LEAST_CONFIDENCE || lettersPerPixel(line) < 0.6 * usual,
  );
}

/** Whether all of the list lies inside a photo of this `size`. */
export const isInFrame = (list, size) => !runsOffTheEdge(list, size) && !lacksAnEnd(list, size);

/** Whether the list was read from its heading on, with nothing lost that could be a finding. */
export const isWellRead = (list) =>
  list.hasHeading && !skipsALine(list) && !isBlurred(list) && !list.mayHideAName;
