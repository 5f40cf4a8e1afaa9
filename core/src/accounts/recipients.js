import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

const MAX_LENGTH = 254;

// Contact cards wrap what is copied from them in invisible direction marks.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

function readEmail(text) {
  // A phone's keyboard curls the apostrophe of o'neil@example.com as she types it.
  const value = text.toLowerCase().replace(/[\u2018\u2019\u02bc\u2032]/g, "'");
  // The HTML standard's pattern, which also allows a domain with no dot: here that is a slip.
  const isAddress = z.regexes.html5Email.test(value) && /@.+\../.test(value);
  return isAddress ? { value } : { issue: 'notAnEmail' };
}

function readPhone(text) {
  const dialled = text.replace(/^\(?(\+|00)/, '+');
  if (/^[\d(]/.test(dialled)) return { issue: 'noCountryCode' };
  const number = parsePhoneNumberFromString(dialled, { extract: false });
  return number?.isPossible() && !number.ext ? { value: number.number } : { issue: 'notAPhone' };
}

const READERS = { email: readEmail, phone: readPhone };

/** Reads an address or a number as people type it. Gives `{ value }`, or `{ issue }`. */
export function readRecipient(channel, typed) {
  const text = typed.normalize('NFKC').replace(INVISIBLE, '').trim();
  if (text === '') return { issue: 'required' };
  return text.length > MAX_LENGTH ? { issue: 'tooLong' } : READERS[channel](text);
}

/** The schema, for form and server, of where a code goes. `channel` is 'email' or 'phone'. */
export const recipientField = (channel) =>
  z.string().transform((typed, context) => {
    const { value, issue } = readRecipient(channel, typed);
    if (issue)
      context.addIssue({ code: 'custom', message: issue, params: { maximum: MAX_LENGTH } });
    return value;
  });
