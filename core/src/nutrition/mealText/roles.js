// Stage 2: gives each token its role in the sentence. Each of its clues votes for and against each
// role, as core/scripts/meals has learnt from marked-up meals, and the likeliest reading wins.
import { memoize } from '../../memoize/index.js';
import { VOTES } from '../data/votes.generated.js';
import { placeOf } from '../sorted.js';
import { cluesAround, cluesSoFar, readOn } from './clues.js';
import { isAQuantity } from './tokens.js';
import { traitsOf } from './traits.js';

/**
 * `name` starts a food that she ate, `part` what that is made of, and `absent` what it lacks; `more`
 * goes on with any of them. An amount stands `before` or `after` its food, or is for a `whole` dish.
 */
export const ROLES = ['talk', 'name', 'part', 'absent', 'more', 'before', 'after', 'whole'];

/** A line of VOTES is a clue, a tab and a character for each role, so many steps from `zero`. */
export const VOTE = { zero: 80, step: 0.1, most: 46 };

const READINGS_KEPT = 3;
// A reading with less than this share of the best one's chance never catches up.
const HOPELESS = 0.03;

const lines = memoize(() => VOTES.split('\n'));
const votesOf = memoize((clue) => {
  const line = lines()[placeOf(lines(), `${clue}\t`)];
  return line?.startsWith(`${clue}\t`) && line.slice(-ROLES.length);
});

function tally(clues, totals) {
  const found = clues.map(votesOf).filter(Boolean);
  return totals.map((total, at) => {
    let steps = -VOTE.zero * found.length;
    for (let n = 0; n < found.length; n += 1) steps += found[n].charCodeAt(at);
    return total + VOTE.step * steps;
  });
}

/** The chance of each role, from its votes. */
export function chancesOf(totals) {
  const odds = totals.map(Math.exp);
  const all = odds.reduce((sum, each) => sum + each);
  return odds.map((each) => each / all);
}

function mayBe(role, self, { open, mention }) {
  if (self.food?.own) return role === (self.place[0] === '(' ? 'name' : 'more');
  if (role === 'more') return /name|part|absent/.test(open) && self.link !== 'line';
  if (role === 'part' || role === 'absent') return Boolean(mention);
  return role === 'talk' || role === 'name' || isAQuantity(self);
}

export function withRoles(tokens) {
  let readings = [{ chance: 1, roles: [], soFar: {} }];
  traitsOf(tokens).forEach((self, at, traits) => {
    const around = tally(
      cluesAround(traits, at),
      ROLES.map(() => 0),
    );
    const next = readings.flatMap((from) =>
      chancesOf(tally(cluesSoFar(from.soFar, self), around))
        .map((chance, n) => ({ from, role: ROLES[n], chance: chance * from.chance }))
        .filter(({ role }) => mayBe(role, self, from.soFar)),
    );
    const [best] = next.sort((a, b) => b.chance - a.chance);
    readings = next
      .filter(({ chance }, place) => place < READINGS_KEPT && chance >= HOPELESS * best.chance)
      .map(({ from, role, chance }) => ({
        chance: chance / best.chance,
        roles: [...from.roles, role],
        soFar: readOn(from.soFar, role, self),
      }));
  });
  const { roles } = readings.find(({ soFar }) => soFar.mention && !soFar.isOwed) ?? readings[0];
  return tokens.map((token, at) => ({ ...token, role: roles[at] }));
}
