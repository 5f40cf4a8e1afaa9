import { meansSubstance, nameAt, sharedNameAt } from './names.js';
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
    const to = at + (name?.words.length ?? 1) - 1;
    let mention;
    if (name?.substance) {
      mention = meansSubstance(name, tokens, at, stated?.job) && {
        substance: name.substance,
        from: at,
      };
    } else if (name?.job || isNumberPrefix(tokens, at)) {
      const isPartOfAName = token.stem === 'acid' && /ic$/.test(tokens[at - 1]?.stem);
      if (!stated?.depth || (name && !isPartOfAName && name.job !== stated.job))
        stated = { job: isPartOfAName ? undefined : name?.job, depth: 0 };
    } else {
      const isAnnounced = (stated && stated.job !== 'nutrient') || isAloneInBrackets(tokens, at);
      const isExpected = isAnnounced && (token.zone === 'list' || stated?.depth > 0);
      mention = usColourAt(tokens, at) ?? numberedAt(tokens, at, isExpected);
    }

    if (mention) mentions.push({ ...mention, to });
    justNamed = Boolean(mention) || (justNamed && isSubtype(token));
    at = to;
  }
  return mentions;
}
