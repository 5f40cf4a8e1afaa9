import { z } from 'zod';

export const MAX_FORMER_DATES = 100;
const TICK_DIGITS = 10;

/** A time in base 36 and a random tail, so that comparing two as text finds the later edit. */
export const revisionField = z.string().regex(/^[0-9a-z]{10}-[0-9a-z]{8}$/);

/** Always later than `previous`, so a phone with a fast clock cannot freeze a record. */
export function nextRevision({ previous, now, nonce }) {
  const earliest = previous ? parseInt(previous.slice(0, TICK_DIGITS), 36) + 1 : 0;
  return `${Math.max(now, earliest).toString(36).padStart(TICK_DIGITS, '0')}-${nonce.slice(0, 8)}`;
}

function outranks(a, b) {
  return Boolean(a.deleted) === Boolean(b.deleted) ? a.rev > b.rev : Boolean(a.deleted);
}

export const datesFiledUnder = (record) => [record.date, ...(record.formerDates ?? [])];

/**
 * Settles two copies of one record: a deletion is final, otherwise the later edit wins.
 * Order and repetition make no difference, which is what lets phones sync in any order.
 */
export function mergeCopies(held, incoming) {
  const { formerDates: _, ...winner } = outranks(incoming, held) ? incoming : held;
  const dates = new Set([...datesFiledUnder(held), ...datesFiledUnder(incoming)]);
  dates.delete(winner.date);
  return dates.size === 0
    ? winner
    : { ...winner, formerDates: [...dates].sort().slice(-MAX_FORMER_DATES) };
}

export const isSameCopy = (a, b) =>
  a.rev === b.rev && String(a.formerDates) === String(b.formerDates);
