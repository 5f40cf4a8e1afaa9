import { groupsIn } from './groups.js';
import { depthChange } from './items.js';
import { jobAt, nameAt, sharedNameAt, substanceMeant, substanceNamed } from './names.js';
import { isNumberPrefix, numberedAt, usColourAt } from './numbers.js';

/**
 * Follows which job the label has stated, as in "colours (102, 110)" or "colour: annatto, paprika".
 * A job lasts through its bracket, or with none for as long as each item names an additive.
 */
function followJob(stated, { mark }, justNamed) {
  if (!stated || !mark) return stated;
  const depth = stated.depth + depthChange({ mark });
  if (mark === 'colon') return { ...stated, isSeries: true };
  if (depth < 0 || (depth === 0 && mark === 'stop')) return null;
  if (depth > 0 || mark === 'percent') return { ...stated, depth };
  if (mark === 'semicolon' || !justNamed) return null;
  // Past its own series a job still announces numbers, but no longer turns a spice into a colour.
  return { ...stated, depth, job: stated.isSeries ? stated.job : undefined };
}

const isSubtype = ({ stem }) => /^(?:i{1,3}|iv|vi?|[a-f])$/.test(stem);

const isAloneInBrackets = (tokens, at) =>
  tokens[at - 1]?.mark === 'open' &&
  (['close', 'comma', 'stop'].includes(tokens[at + 1]?.mark) || tokens[at + 1]?.stem === 'and');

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

/** A flagged additive's number that stands alone with no job, as in "salt, 171", is asked about. */
function loneNumberAt(tokens, at) {
  const [before, after] = [tokens[at - 1], tokens[at + 1]];
  const isAlone =
    ['comma', 'stop'].includes(before?.mark) &&
    (!after || (after.mark && after.mark !== 'percent'));
  const found =
    isAlone && tokens[at].zone === 'list' && numberedAt(tokens, at, { isExpected: true });
  return found && found.substance.risk !== 'low' ? { ...found, isGuess: true } : undefined;
}

/** In "paprika extract (INS 1600)" the name settles a last letter that was misread. */
function ownNumberAt(tokens, at, named) {
  const figures = /^(?:e|ins)?(\d{3})\w$/.exec(tokens[at].stem)?.[1];
  const fits = figures && at - named?.to <= 3 && named.substance.code?.slice(1, -1) === figures;
  return fits ? { substance: named.substance, from: at } : undefined;
}

function numberAt(tokens, at, { stated, justNamed, lastNamed }) {
  const isExpected = expectsANumber(tokens, at, stated, justNamed);
  const numbered =
    usColourAt(tokens, at) ??
    numberedAt(tokens, at, { isExpected, job: stated?.job }) ??
    ownNumberAt(tokens, at, lastNamed) ??
    loneNumberAt(tokens, at);
  // "Caramel 151" is a misreading, most likely of the commonest caramel.
  const isBare = /^\d/.test(tokens[at].stem) && tokens[at - 1]?.stem === 'caramel';
  const disagrees = isBare && numbered && !numbered.substance.code.startsWith('e150');
  return disagrees
    ? { substance: substanceNamed(['caramel', 'iv']), from: at, isGuess: true }
    : numbered;
}

/** What the words from token `at` name: `{ to, found }`, where `to` is the last of those words. */
function readAt(tokens, at, context) {
  const { groups, stated } = context;
  const group = groups.get(at);
  if (group) {
    const words = tokens.slice(at, group.to + 1);
    const found = group.substances
      .filter((substance) => substanceMeant({ substance, words }, tokens, at, stated?.job))
      .map((substance) => ({ substance, from: at }));
    return { to: group.to, found };
  }
  const name = sharedNameAt(tokens, at) ?? nameAt(tokens, at);
  if (!name)
    return {
      to: at,
      found: [numberAt(tokens, at, context) ?? []].flat(),
      isNumber: true,
    };
  const substance = name.substance && substanceMeant(name, tokens, at, stated?.job);
  return { to: at + name.words.length - 1, found: substance ? [{ substance, from: at }] : [] };
}

/** "Milk chocolate chip cookie" is one sweetened ingredient, and "honey sweetened" only honey. */
function withoutRepeats(mentions) {
  const sweetens = ({ substance }) =>
    (substance.category === 'hidden_sugar' && !substance.countsAlone) ||
    substance.job === 'sweetener';
  const namesASweetener = mentions.some(sweetens);
  return mentions.filter(({ substance, from }, at) => {
    if (substance.countsAlone) return !namesASweetener;
    return !(
      substance.isSweetened &&
      mentions[at - 1]?.to === from - 1 &&
      sweetens(mentions[at - 1])
    );
  });
}

/**
 * Every place where the tokens name a sugar or an additive, outside claims and trace warnings, as
 * `{ substance, from, to }`. One that has another plausible reading `isGuess`.
 */
export function findMentions(tokens) {
  const groups = groupsIn(tokens);
  const mentions = [];
  let stated = null;
  let justNamed = false;

  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at];
    stated = followJob(stated, token, justNamed);
    if (token.mark || token.zone === 'denied') continue;

    const { to, found, isNumber } = readAt(tokens, at, {
      groups,
      stated,
      justNamed,
      lastNamed: mentions.at(-1),
    });
    const isNamed = found.length > 0;
    if (!isNamed && (jobAt(tokens, at) || isNumberPrefix(tokens, at)))
      stated = statedBy(tokens, at, stated);
    // One number announces the next, even where the name of their job was misread.
    else if (isNamed && isNumber) stated ??= { depth: Number(isAloneInBrackets(tokens, at)) };

    // Many everyday words are one letter from a sweet, as "jolly" is from jelly.
    const isSweetened = found.some(({ substance }) => substance.isSweetened);
    const isGuess = tokens
      .slice(at, to + 1)
      .some(({ isUnsure, misspelt }) => isUnsure || (isSweetened && at === to && misspelt));
    mentions.push(
      ...found.map((one) => ({ ...one, to, isGuess: isGuess || Boolean(one.isGuess) })),
    );
    justNamed =
      isNamed ||
      (justNamed && isSubtype(token)) ||
      (Boolean(stated) && /^\D?\d\d/.test(token.stem));
    at = to;
  }
  return withoutRepeats(mentions);
}
