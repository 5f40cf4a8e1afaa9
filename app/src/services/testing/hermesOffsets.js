/* global jest */
import { DAY } from '@demilune/core/dates';

const SPANS = 32;
const SPAN_LENGTH = 19 * DAY;

export const OFFSETS = { berlin: -60, tokyo: -540 };

/**
 * Stands in for Hermes, whose `getTimezoneOffset` asks the phone only about a time outside the
 * spans that it last used. Gives that phone, whose `offset` a test may change.
 */
export function cacheOffsetsLikeHermes(offset) {
  const held = new Map();
  const lookup = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  const phone = { offset, restore: () => lookup.mockRestore() };
  lookup.mockImplementation(function () {
    const span = Math.floor(this.getTime() / SPAN_LENGTH);
    const answer = held.get(span) ?? phone.offset;
    held.delete(span);
    held.set(span, answer);
    if (held.size > SPANS) held.delete(held.keys().next().value);
    return answer;
  });
  return phone;
}

export const offsetAt = (instant = Date.now()) => new Date(instant).getTimezoneOffset();
