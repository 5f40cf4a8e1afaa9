/**
 * Cuts `text` into runs of `{ text, risk }`. The words of a finding have its risk, and unknown
 * ones 'unknown'.
 */
export function highlight(text, { findings, unrecognised = [] }) {
  const unknown = unrecognised
    .map(({ span }) => span)
    .filter(
      ([from, to]) =>
        !findings.some(({ spans }) => spans.some(([start, end]) => start < to && from < end)),
    );
  const marks = [...findings, { risk: 'unknown', spans: unknown }]
    .flatMap(({ spans, risk }) => spans.map(([start, end]) => ({ start, end, risk })))
    .sort((a, b) => a.start - b.start);
  const runs = [];
  let reached = 0;
  function runTo(end, risk) {
    if (end <= reached) return;
    runs.push({ text: text.slice(reached, end), risk });
    reached = end;
  }
  for (const { start, end, risk } of marks) {
    runTo(start);
    runTo(end, risk);
  }
  runTo(text.length);
  return runs;
}
