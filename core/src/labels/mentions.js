import { jobAt, nameAt, sharedNameAt, substanceMeant } from './names.js';
import { isNumberPrefix, numberedAt, usColourAt } from './numbers.js';

/**
 * Follows which job the label has stated, as in "colours (102, 110)" or "colour: annatto, paprika".
 * A job lasts through its bracket, or with none for as long as each item names an additive.
 */
function followJob(stated, { mark }, justNamed) {
  if (!stated || !mark) return stated;
  const depth = stated.depth + Number(mark === 'open') - Number(mark === 'close');
  if (mark === 'colon') return { ...stated, isSeries: true };
  if (depth < 0 || mark === 'stop') return null;
  if (depth > 0 || mark === 'percent') return { ...stated, depth };
  if (mark === 'semicolon' || !justNamed) return null;
  // Past its own series a job still announces numbers, but no longer turns a spice into a colour.
  return { ...stated, depth, job: stated.isSeries ? stated.job : undefined };
}

const isSubtype = ({ stem }) => /^(?:i{1,3}|iv|vi?|[a-f])$/.test(stem);

const isAloneInBrackets = (tokens, at) =>
  tokens[at - 1]?.mark === 'open' && ['close', 'comma'].includes(tokens[at + 1]?.mark);

const JOINS_NUMBERS = new Set(['and', 'or', 'no', 'agent']);

function statedBy(tokens, at, stated) {
  // The "acid" of "folic acid" is no job, though a number may follow it.
  const isPartOfAName = tokens[at].stem === 'acid' && /ic$/.test(tokens[at - 1]?.stem);
  const job = isPartOfAName ? undefined : jobAt(tokens, at);
  return stated?.depth > 0 && [undefined, stated.job].includes(job) ? stated : { job, depth: 0 };
}

function expectsANumber(tokens, at, stated, justNamed) {
  const before = tokens[at - 1];
  const followsAJob =
    jobAt(tokens, at - 1) || jobAt(tokens, at - 2) || isNumberPrefix(tokens, at - 1);
  const followsOtherWords =
    ['plain', 'food'].includes(before?.kind) && !JOINS_NUMBERS.has(before.stem);
  const isInSeries = justNamed || followsAJob || !followsOtherWords;
  const isAnnounced =
    (stated && stated.job !== 'nutrient' && isInSeries) || isAloneInBrackets(tokens, at);
  return isAnnounced && (tokens[at].zone === 'list' || stated?.depth > 0);
}

/** Every place where the tokens name a sugar or an additive, as `{ substance, from, to }`. */
export function findMentions(tokens) {
  const mentions = [];
  let stated = null;
  let justNamed = false;

  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at];
    stated = followJob(stated, token, justNamed);
    if (token.mark || token.zone === 'denied') continue;

    const name = sharedNameAt(tokens, at) ?? nameAt(tokens, at);
    const substance = name?.substance && substanceMeant(name, tokens, at, stated?.job);
    const mention = name
      ? substance && { substance, from: at }
      : (usColourAt(tokens, at) ??
        numberedAt(tokens, at, expectsANumber(tokens, at, stated, justNamed)));

    if (!mention && (jobAt(tokens, at) || isNumberPrefix(tokens, at)))
      stated = statedBy(tokens, at, stated);
    // One number announces the next, even where the name of their job was misread.
    else if (mention && !name) stated ??= { depth: 0 };

    at += (name?.words.length ?? 1) - 1;
    if (mention) mentions.push({ ...mention, to: at });
    justNamed = Boolean(mention) || (justNamed && isSubtype(token));
  }
  return mentions;
}
