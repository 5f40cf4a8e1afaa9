/**
 * A slot is the date or month that one partition holds. A set of slots is `{ month: bits }`, with
 * bit n for the month's nth day and bit 0 for the month itself, so five years of days take 1.3 KB.
 */
import { monthOf } from '@demilune/core/dates';
import { definitionOf } from '@demilune/core/records';

export const isDaily = (collection) => definitionOf(collection).partition === 'day';

/** A month that is `filed` whole, as it is by a version that does not know the collection, stays so. */
export const slotOf = (collection, date, filed = {}) =>
  isDaily(collection) && !(filed[monthOf(date)] & 1) ? date : monthOf(date);

const bitOf = (slot) => 1 << Number(slot.slice(8));

export const hasSlot = (set, slot) => Boolean(set[monthOf(slot)] & bitOf(slot));

/** `set` with each of `slots` put in or taken out, as `belongs(slot)` says. */
export function withSlots(set, slots, belongs = () => true) {
  const next = { ...set };
  for (const slot of slots) {
    const month = monthOf(slot);
    const bit = bitOf(slot);
    next[month] = (belongs(slot) ? next[month] | bit : next[month] & ~bit) >>> 0;
    if (next[month] === 0) delete next[month];
  }
  return next;
}

/** The slots of a set that can hold the dates `from` to `to`, newest first. */
export function* slotsIn(set, { from = '0000', to = '9999' } = {}) {
  const months = Object.keys(set).filter((month) => monthOf(from) <= month && month <= to);
  for (const month of months.sort().reverse()) {
    if (set[month] & 1) yield month;
    for (let day = 31; day > 0; day -= 1) {
      if (!(set[month] & (1 << day))) continue;
      const date = `${month}-${String(day).padStart(2, '0')}`;
      if (from <= date && date <= to) yield date;
    }
  }
}
