// A food named after another, only to say more about that one.
import { entryNamed } from '../catalogue.js';
import { saysWhatItIs } from '../fit.js';
import { AISLE_WORDS } from '../lexicon/foodWords.js';
import { termSet } from '../words.js';
import { isNumbered } from './amounts.js';

const MADE_OF_EGGS = termSet('omelette frittata shakshuka scrambled');

const COMES_IN_KINDS = termSet('juice muffin sandwich smoothie milkshake pie cake icecream');
const NAMES_A_DISHS_KIND = /^with$|\bi (?:had|ate) [^,]+ ,$/;

export const foodBefore = (at, parts) =>
  parts.findLastIndex(({ type }, index) => index < at && type === 'food');

const wordsOf = (parts) => parts.flatMap(({ terms }) => terms).join(' ');
const isANumber = (part) => part?.type === 'amount' && isNumbered(part.amount);

/** In "cheese omelette (3 eggs)" the eggs are the omelette's amount. */
export function withEggsCounted(parts) {
  const result = [...parts];
  parts.forEach((part, at) => {
    if (part.terms.join() !== 'egg' || !isANumber(parts[at - 1])) return;
    const dishAt = foodBefore(at, parts);
    const isSeparate = parts
      .slice(dishAt + 1, at)
      .some(({ type, terms }) => type === 'stop' || terms[0] === 'and');
    if (isSeparate || !parts[dishAt]?.terms.some((term) => MADE_OF_EGGS.has(term))) return;
    result[dishAt] = { ...parts[dishAt], countsEggs: true };
    result[at - 1] = { ...parts[at - 1], amount: { ...parts[at - 1].amount, trails: true } };
    result[at] = { ...part, type: 'stop' };
  });
  return result;
}

/** Whether the food at `at` can only (`surely`), or might (`perhaps`), be a kind of its host. */
function standing(parts, hostAt, at) {
  const lead = wordsOf(parts.slice(hostAt + 1, at));
  const closer = parts.slice(at).find(({ type }) => type !== 'food');
  if (/\bthe(?: \w+)?$/.test(lead) && /^(?:one|kind)$/.test(closer?.terms.join())) return 'surely';

  const host = parts[hostAt];
  // A salad with chicken is not the mayonnaise-bound chicken salad.
  if (NAMES_A_DISHS_KIND.test(lead) && host.entry.kind === 'dish' && !host.terms.includes('salad'))
    return 'perhaps';

  if (/\([^)]*$/.test(lead) && !/\bwith\b/.test(lead)) {
    const open = parts.findLastIndex(({ terms }, index) => index < at && terms[0] === '(');
    const close = parts.findIndex(({ terms }, index) => index > at && terms[0] === ')');
    if (close > 0 && !parts.slice(open, close).some(isANumber)) return 'surely';
    return open === at - 1 && parts[at + 1]?.type === 'pause' ? 'perhaps' : undefined;
  }
  const isInTalk = parts
    .slice(Math.max(0, hostAt - 2), hostAt)
    .some(({ type }) => type === 'chatter');
  if (lead === ',' && isInTalk && COMES_IN_KINDS.has(host.terms.join()) && !parts[at].isPlural)
    return 'perhaps';

  const isCatalogueStyle =
    lead === ',' &&
    AISLE_WORDS.has(host.terms.join()) &&
    !/amount|chatter/.test(parts[hostAt - 1]?.type) &&
    parts[at + 1]?.terms[0] === ',' &&
    isANumber(parts[at + 2]) &&
    !/food|chatter/.test(parts[at + 3]?.type);
  return isCatalogueStyle ? 'perhaps' : undefined;
}

/** "Wings, eight of them, buffalo": the words name a food only with the host's noun understood. */
const isASortOf = (host, part, before) =>
  before.terms[0] === ',' &&
  !saysWhatItIs(part) &&
  part.entry.names.some((name) => name.at(-1) === host.terms.at(-1));

/** "Tortilla (corn)", "pho, the chicken one", "juice, orange, 250 ml", "pizza with pepperoni". */
export function withKindsRead(parts, table) {
  const result = [...parts];
  parts.forEach((part, at) => {
    const hostAt = part.type === 'food' ? foodBefore(at, result) : -1;
    if (hostAt < 0) return;
    const host = result[hostAt];
    const isItsSort = isASortOf(host, part, parts[at - 1]);
    const isAKind = isItsSort || standing(result, hostAt, at);
    if (!isAKind) return;
    const entry = isItsSort
      ? (entryNamed(table, [...part.terms, ...host.entry.names[0]]) ?? part.entry)
      : entryNamed(table, [...part.terms, ...host.terms]);
    if (entry) result[hostAt] = { ...host, entry };
    if (entry || isAKind === 'surely')
      result[at] = { ...part, type: entry ? 'chatter' : 'unknown' };
  });
  return result;
}
