// Stage 2: gives each token its role in the sentence. Each of its clues votes for and against each
// role, as core/scripts/meals has learnt from marked-up meals, and the most votes win.
import { greatest } from 'd3-array';
import murmurHash from 'imurmurhash';
import { memoize } from '../../memoize/index.js';
import { VOTES } from '../data/votes.generated.js';
import { cluesOf, readOn } from './clues.js';
import { possibleRoles } from './grammar.js';
import { traitsOf } from './traits.js';

/**
 * `name` starts a food that she ate, `part` what that is made of, and `absent` what it lacks; `more`
 * goes on with any of them. An amount stands `before` or `after` its food, or is for a `whole` dish.
 */
export const ROLES = ['talk', 'name', 'part', 'absent', 'more', 'before', 'after', 'whole'];

export const VOTE_LINES = 4096;

/** A clue's hash gives its `line` of VOTES, and its `key` there. A character for each role follows. */
export function placeOfClue(clue) {
  const hash = murmurHash(clue).result();
  return { line: hash % VOTE_LINES, key: ` ${Math.floor(hash / VOTE_LINES).toString(36)}!` };
}

const lines = memoize(() => VOTES.split('\n'));

function votesOf(clue) {
  const { line, key } = placeOfClue(clue);
  return lines()[line].split(key, 2)[1];
}

export function withRoles(tokens) {
  let soFar = {};
  return traitsOf(tokens).map((self, at, traits) => {
    const votes = cluesOf(traits, at, soFar).map(votesOf).filter(Boolean);
    const role = greatest(possibleRoles(traits, at, soFar), (each) => {
      const place = ROLES.indexOf(each);
      return votes.reduce((sum, vote) => sum + vote.charCodeAt(place), 0);
    });
    soFar = readOn(soFar, role, self);
    return Object.assign(tokens[at], { role });
  });
}
