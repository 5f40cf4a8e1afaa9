import { addDays, dateOf, dateOfStamp, instantOf, minuteOfStamp } from '../dates/index.js';
import { allPartsOf, asOneRecord } from '../records/index.js';
import { forgottenAt, stateOf } from './fasts.js';

// How far the date of a stamp from another zone can be from its date here.
const ZONE_MARGIN_DAYS = 2;

/** The minutes that a fast covers. An open one is taken to run to its target. */
function spanOf(fast) {
  const from = minuteOfStamp(fast.start);
  const to = fast.end === null ? from + fast.targetHours * 60 : minuteOfStamp(fast.end);
  // A start edited on one phone can pass an end set on another.
  const end = to <= from && instantOf(fast.end) < instantOf(fast.start) ? fast.start : fast.end;
  return { from, to: Math.max(from, to), end, parts: [fast] };
}

const byStart = (a, b) =>
  minuteOfStamp(a.start) - minuteOfStamp(b.start) ||
  !a.end - !b.end ||
  instantOf(a.start) - instantOf(b.start) ||
  (a.id > b.id ? 1 : -1);
const overlap = (a, b) => a.from < b.to && b.from < a.to;

/** Whether two spans began so close together that they share most of the shorter one. */
const beganTogether = (a, b) =>
  Math.abs(a.from - b.from) < Math.min(a.to - a.from, b.to - b.from) / 2;

/** Joins each span to the one before it where `isSame`, from the first start to the last end. */
function joinNeighbours(spans, isSame) {
  const joined = [];
  for (const span of spans) {
    const last = joined.at(-1);
    if (last && isSame(last, span)) {
      last.parts.push(...span.parts);
      if (span.to > last.to) Object.assign(last, { to: span.to, end: span.end });
    } else joined.push(span);
  }
  return joined;
}

/** Gives each of `weaker` that is the same fast as one of `stronger` to it, and returns the rest. */
function absorb(stronger, weaker, isSame) {
  return weaker.filter((span) => {
    const same = stronger.find((other) => isSame(other, span));
    same?.parts.push(...span.parts);
    return !same;
  });
}

function fastOf({ parts, end }) {
  const [{ start, targetHours }] = parts;
  const state = stateOf({ start, end, targetHours });
  return asOneRecord(parts, { date: dateOfStamp(start), end, state });
}

/**
 * Her fasts as they are shown and counted, oldest first: those that two phones both timed are one.
 * The times of an ended fast outrank those of one that was forgotten for a day or more, whether or
 * not she has ended that since, so a forgotten fast never swallows the ones that she kept.
 */
export function mergeFasts(fasts) {
  const spans = { kept: [], forgotten: [], open: [] };
  for (const fast of allPartsOf(fasts).sort(byStart)) {
    const endedAs = instantOf(fast.end) < forgottenAt(fast) ? 'kept' : 'forgotten';
    spans[fast.end === null ? 'open' : endedAs].push(spanOf(fast));
  }
  const kept = joinNeighbours(spans.kept, overlap);
  const ended = [...kept, ...joinNeighbours(absorb(kept, spans.forgotten, overlap), overlap)];
  const stillOpen = absorb(
    ended,
    spans.open,
    (fast, open) => (fast.from <= open.from && open.from < fast.to) || beganTogether(fast, open),
  );
  return [...ended, ...joinNeighbours(stillOpen, beganTogether)].map(fastOf).sort(byStart);
}

/** The merged fasts that a new one must keep clear of: the ended ones, and the one that is running. */
export const countedFastsOf = (fasts) =>
  mergeFasts(fasts).filter(({ end }, index, { length }) => end !== null || index === length - 1);

/** Merges from her first open fast on, which spares the work of the years before it. */
function mergeSinceFirstOpen(fasts) {
  const [date] = fasts
    .filter(({ end }) => end === null)
    .map(({ start }) => dateOfStamp(start))
    .sort();
  if (!date) return [];
  const from = addDays(date, -ZONE_MARGIN_DAYS);
  return mergeFasts(fasts.filter(({ end }) => end === null || end >= from));
}

/** The fast that is running, or null: only her latest can be. */
export function openFastOf(fasts) {
  const latest = mergeSinceFirstOpen(fasts).at(-1);
  return latest?.end === null ? latest : null;
}

/** Fasts that were never ended and have a later one after them. The app asks her about each. */
export const unendedFastsOf = (fasts) =>
  mergeSinceFirstOpen(fasts)
    .slice(0, -1)
    .filter(({ end }) => end === null);

/** The last of `fasts` (oldest first) to have ended on `date` in this zone, or null. */
export function fastEndedOn(fasts, date) {
  const from = addDays(date, -ZONE_MARGIN_DAYS);
  const recent = fasts.slice(fasts.findLastIndex(({ end }) => end !== null && end < from) + 1);
  return mergeFasts(recent).findLast(({ end }) => end && dateOf(instantOf(end)) === date) ?? null;
}
