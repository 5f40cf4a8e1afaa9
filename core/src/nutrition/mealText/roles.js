// Stage 2: gives each token its role in the sentence. Each of its clues votes for and against each
// role, as core/scripts/meals has learnt from marked-up meals, and the most votes win.
import { greatest } from 'd3-array';
import { memoize } from '../../memoize/index.js';
import { VOTES } from '../data/votes.generated.js';
import { placeOf } from '../sorted.js';
import { cluesOf, readOn } from './clues.js';
import { isAQuantity } from './tokens.js';
import { traitsOf } from './traits.js';

/**
 * `name` starts a food that she ate, `part` what that is made of, and `absent` what it lacks; `more`
 * goes on with any of them. An amount stands `before` or `after` its food, or is for a `whole` dish.
 */
export const ROLES = ['talk', 'name', 'part', 'absent', 'more', 'before', 'after', 'whole'];

// A line is a clue, a tab and a character for each role. The later the character, the more votes.
const lines = memoize(() => VOTES.split('\n'));
const votesOf = memoize((clue) => {
  const line = lines()[placeOf(lines(), `${clue}\t`)];
  return line?.startsWith(`${clue}\t`) && line.slice(-ROLES.length);
});

function mayBe(role, self, { open, mention }) {
  if (self.food?.own) return role === (self.place[0] === '(' ? 'name' : 'more');
  if (role === 'more') return /name|part|absent/.test(open) && self.link !== 'line';
  if (role === 'part' || role === 'absent') return Boolean(mention);
  return role === 'talk' || role === 'name' || isAQuantity(self);
}

export function withRoles(tokens) {
  let soFar = {};
  return traitsOf(tokens).map((self, at, traits) => {
    const votes = cluesOf(traits, at, soFar).map(votesOf).filter(Boolean);
    const role = greatest(
      ROLES.filter((each) => mayBe(each, self, soFar)),
      (each) => {
        const place = ROLES.indexOf(each);
        return votes.reduce((sum, line) => sum + line.charCodeAt(place), 0);
      },
    );
    soFar = readOn(soFar, role, self);
    return { ...tokens[at], role };
  });
}
