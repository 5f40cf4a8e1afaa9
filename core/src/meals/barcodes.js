import { z } from 'zod';

const LENGTHS = [8, 12, 13];

/** GS1's check: from the right, digits count once and three times in turn. */
const hasValidCheckDigit = (digits) =>
  [...digits].reverse().reduce((sum, digit, at) => sum + digit * (at % 2 ? 3 : 1), 0) % 10 === 0;

/** UPC-E, on small packs, is a UPC-A code with a run of zeros left out. Its seventh digit says where. */
function expanded(short) {
  const place = Number(short[6]);
  const kept = Math.min(Math.max(place + 1, 3), 6);
  const start = short.slice(0, kept) + (place < 3 ? place : '');
  const end = place > 4 ? short.slice(6) : short.slice(kept, 6) + short[7];
  return start.padEnd(12 - end.length, '0') + end;
}

/**
 * A pack's barcode as 13 digits, or undefined if it is misread. Phones report one code in different
 * forms (iOS gives a UPC-A as an EAN-13), and this is the same for all of them.
 */
export function readBarcode(text) {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  if (!/^\d+$/.test(digits) || !LENGTHS.includes(digits.length)) return undefined;
  const forms = /^0\d{7}$/.test(digits) ? [expanded(digits), digits] : [digits];
  return forms.find(hasValidCheckDigit)?.padStart(13, '0');
}

export const barcodeForm = z.object({
  barcode: z.string().refine(readBarcode, 'notABarcode').transform(readBarcode),
});

/** Her food with this barcode. If two phones each saved one, it is the later. */
export const foodWithBarcode = (foods, barcode) =>
  barcode ? foods.findLast((food) => food.barcode === barcode) : undefined;
