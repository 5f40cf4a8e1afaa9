import { z } from 'zod';

export const CODE_RULES = { digits: 6, minutes: 10, tries: 5, resendSeconds: 30 };

const WHOLE_CODE = /(?:^|\D)(\d{3}[ -]?\d{3})(?!\d)/;

/** The digits of a code as she types or pastes it: alone, in halves, or inside its message. */
export function digitsOfCode(typed) {
  const text = typed.normalize('NFKC');
  const code = text.match(WHOLE_CODE)?.[1] ?? text;
  return code.replace(/\D/g, '').slice(0, CODE_RULES.digits);
}

export const codeField = z.string().length(CODE_RULES.digits).regex(/^\d+$/);
