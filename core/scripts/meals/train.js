// Learns each clue's votes for the roles from the marked-up meals, by logistic regression.
import { writeFileSync } from 'node:fs';
import Alea from 'alea';
import { shuffler, sort, sum } from 'd3-array';
import { cluesOf, readOn } from '../../src/nutrition/mealText/clues.js';
import { placeOfClue, ROLES, VOTE_LINES } from '../../src/nutrition/mealText/roles.js';
import { traitsOf } from '../../src/nutrition/mealText/traits.js';
import { textModule } from '../textModule.js';
import { allExamples } from './examples.js';

const OUTPUT = new URL('../../src/nutrition/data/votes.generated.js', import.meta.url);
// More clues read a little better, and take more of the phone's memory.
const CLUES_KEPT = 80000;
const MIN_TIMES_SEEN = 2;
const PASSES = { toChoose: 2, toLearn: 5 };
const RATE = 0.3;
// The right role is handicapped by this much, so that it learns to win clearly.
const MARGIN = 3;
// A vote is written as the character so many steps from `zero`.
const VOTE = { zero: 80, step: 0.1, most: 46 };

const shuffle = shuffler(Alea(1));

/** For each token of each example, the place of its `right` role and its `clues`. */
function lessonsOf(examples) {
  const known = new Map();
  function counted(text) {
    if (!known.has(text)) known.set(text, { text, seen: 0, votes: [], erred: 0 });
    known.get(text).seen += 1;
    return known.get(text);
  }
  return examples.flatMap(({ tokens, roles }) => {
    let soFar = {};
    return traitsOf(tokens).map((self, at, traits) => {
      const clues = cluesOf(traits, at, soFar).map(counted);
      soFar = readOn(soFar, roles[at], self);
      return { right: ROLES.indexOf(roles[at]), clues };
    });
  });
}

/** Moves the clues' votes towards the right role. A clue's steps shrink as it errs, as in AdaGrad. */
function correct({ right, clues }, rate) {
  const odds = ROLES.map((_, at) =>
    Math.exp(clues.reduce((total, { votes }) => total + votes[at], at === right ? -MARGIN : 0)),
  );
  const all = sum(odds);
  const errors = odds.map((each, at) => each / all - (at === right));
  const size = sum(errors, (error) => error ** 2);
  for (const clue of clues) {
    clue.erred += size;
    const step = rate / Math.sqrt(clue.erred);
    errors.forEach((error, at) => (clue.votes[at] -= step * error));
  }
}

/** The clues that are wanted, with the `votes` that they have learnt. */
function learnt(allLessons, isWanted, passes) {
  const lessons = allLessons.map(({ right, clues }) => ({ right, clues: clues.filter(isWanted) }));
  const wanted = [...new Set(lessons.flatMap(({ clues }) => clues))];
  for (const clue of wanted) Object.assign(clue, { votes: ROLES.map(() => 0), erred: 1 });
  for (let pass = 0; pass < passes; pass += 1)
    for (const lesson of shuffle(lessons)) correct(lesson, RATE * (1 - pass / passes));
  return wanted;
}

function linesOf(clues) {
  const lines = Array(VOTE_LINES).fill('');
  for (const { text, votes } of clues) {
    const { line, key } = placeOfClue(text);
    const steps = votes.map((vote) => Math.round(vote / VOTE.step));
    const codes = steps.map((step) => VOTE.zero + Math.max(-VOTE.most, Math.min(VOTE.most, step)));
    lines[line] += key + String.fromCharCode(...codes);
  }
  return lines;
}

const lessons = lessonsOf(allExamples());
const tried = learnt(lessons, ({ seen }) => seen >= MIN_TIMES_SEEN, PASSES.toChoose);
const strongest = new Set(sort(tried, ({ votes }) => -Math.hypot(...votes)).slice(0, CLUES_KEPT));
const kept = learnt(lessons, (clue) => strongest.has(clue), PASSES.toLearn);
writeFileSync(
  OUTPUT,
  textModule('Written by core/scripts/meals/train.js.', { VOTES: linesOf(kept) }),
);
console.log(`Kept ${kept.length} of ${tried.length} clues, from ${lessons.length} tokens.`);
