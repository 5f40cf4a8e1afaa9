import { MOVES } from './moves.js';

export function step(moveId, seconds) {
  const { name, met, cue } = MOVES[moveId];
  return { moveId, name, seconds, met, cue };
}

export const rest = (seconds) => ({
  ...step('breathe', seconds),
  name: 'Rest',
  cue: 'Catch your breath wherever you are, and get set for the next move.',
  rest: true,
});

const ONE_SIDED = ['reverseLunge', 'lowLunge', 'quadStretch'];

function everySide(moveId, seconds) {
  const whole = step(moveId, seconds);
  if (!ONE_SIDED.includes(moveId)) return [whole];
  return [
    { ...whole, name: `${whole.name}, first side` },
    { ...whole, name: `${whole.name}, other side`, mirrored: true },
  ];
}

/** Moves that run into one another. A one-sided move gets `seconds` on each side. */
export const flow = (seconds, moveIds) => moveIds.flatMap((moveId) => everySide(moveId, seconds));

const withRests = (groups, seconds) =>
  groups.flatMap((group, index) => (index === 0 ? group : [rest(seconds), ...group]));

/** Rounds of `on` seconds of work and `off` of rest, with `between` seconds between rounds. */
export function circuit({ rounds, on, off, between }, moveIds) {
  const round = withRests(
    moveIds.map((moveId) => everySide(moveId, on)),
    off,
  );
  return withRests(Array(rounds).fill(round), between);
}
