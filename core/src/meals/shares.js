import { z } from 'zod';
import { readNumber } from '../input/index.js';

const SHARE = { min: 0.01, max: 1 };
const SERVINGS = { min: 0.1, max: 20 };
const MAX_DENOMINATOR = 20;
const ANY_NUMBER = { min: 0, max: 999 };
const WORDS = { a: 1, one: 1, two: 2, three: 3, half: 2, third: 3, quarter: 4, fifth: 5, sixth: 6 };

/** "2/5", "1½", "40%", "0,4" or "two thirds" as a number, or NaN. */
function readFraction(typed) {
  const text = typed
    .replace(/\p{No}/gu, ' $&')
    .normalize('NFKC')
    .trim()
    .toLowerCase();
  const [, whole = 0, over, under] = text.match(/^(?:(\d+) +)?(\d+) ?(?:[/⁄]|of) ?(\d+)$/) ?? [];
  if (under) return Number(whole) + over / under;
  const [, count = 'a', part] =
    text.match(/^(?:(a|one|two|three)[ -])?(half|third|quarter|fifth|sixth)s?$/) ?? [];
  if (part) return WORDS[count] / WORDS[part];
  return readNumber(text, { ...ANY_NUMBER, unit: '%' }).value / (text.endsWith('%') ? 100 : 1);
}

const typedFraction = ({ min, max }, message) =>
  z
    .string()
    .transform(readFraction)
    .refine((value) => value >= min && value <= max, { message, params: { min, max } });

export const shareForm = z.object({ share: typedFraction(SHARE, 'notAShare') });

export const typedServings = typedFraction(SERVINGS, 'notServings');

/** 2/5, or 37% where no simple fraction says it. */
export function formatShare(share) {
  for (let under = 2; under <= MAX_DENOMINATOR; under++) {
    const over = Math.round(share * under);
    if (Math.abs(over - share * under) < 1e-6) return `${over}/${under}`;
  }
  return `${Math.round(100 * share)}%`;
}
