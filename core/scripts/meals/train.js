// Learns each clue's votes for the roles from the marked-up meals, by logistic regression.
import { writeFileSync } from 'node:fs';
import Alea from 'alea';
import { shuffler, sort } from 'd3-array';
import { cluesAround, cluesSoFar, readOn } from '../../src/nutrition/mealText/clues.js';
import { chancesOf, ROLES, VOTE } from '../../src/nutrition/mealText/roles.js';
import { traitsOf } from '../../src/nutrition/mealText/traits.js';
import { allExamples } from './examples.js';

const OUTPUT =
  process.env.OUT ?? new URL('../../src/nutrition/data/votes.generated.js', import.meta.url);
// More clues read a little better, and take more of the phone's memory.
const CLUES_KEPT = 28000;
const MIN_TIMES_SEEN = 2;
const PASSES = { toChoose: 2, toLearn: 5 };
const RATE = 0.3;

const random = Alea(1);
const shuffle = shuffler(random);

/** For each token of each example, its right `role` and its `clues`, each `{ text, seen }`. */
function lessonsOf(examples) {
  const known = new Map();
  function counted(text) {
    if (!known.has(text)) known.set(text, { text, seen: 0 });
    known.get(text).seen += 1;
    return known.get(text);
  }
  return examples.flatMap(({ tokens, roles }) => {
    let soFar = {};
    return traitsOf(tokens).map((self, at, traits) => {
      const clues = [...cluesAround(traits, at), ...cluesSoFar(soFar, self)].map(counted);
      soFar = readOn(soFar, roles[at], self);
      return { role: roles[at], clues };
    });
  });
}

/** Gives `votes` to the clues that are wanted, and returns them. Steps shrink as in AdaGrad. */
function learn(allLessons, isWanted, passes) {
  const lessons = allLessons.map(({ role, clues }) => ({ role, clues: clues.filter(isWanted) }));
  const wanted = [...new Set(lessons.flatMap(({ clues }) => clues))];
  for (const clue of wanted)
    Object.assign(clue, { votes: ROLES.map(() => 0), erred: +process.env.EPS || 0.05 });
  for (let pass = 0; pass < passes; pass += 1) {
    for (const { role, clues: all } of shuffle(lessons)) {
      const clues =
        random() < +(process.env.BLIND ?? 0) ? all.filter(({ text }) => text[0] === 'a') : all;
      const totals = ROLES.map((_, at) => clues.reduce((sum, { votes }) => sum + votes[at], 0));
      const errors = chancesOf(totals).map((chance, at) => chance - (ROLES[at] === role));
      const size = errors.reduce((sum, error) => sum + error ** 2, 0);
      for (const clue of size > 1e-5 ? clues : []) {
        const step =
          ((+process.env.LR || RATE) * (process.env.DECAY ? 1 - pass / passes : 1)) /
          Math.sqrt((clue.erred += size));
        errors.forEach((error, at) => (clue.votes[at] -= step * error));
      }
    }
  }
  return wanted;
}

const lessons = lessonsOf(allExamples());
const tried = learn(lessons, ({ seen }) => seen >= MIN_TIMES_SEEN, PASSES.toChoose);
const strongest = new Set(sort(tried, ({ votes }) => -Math.hypot(...votes)).slice(0, CLUES_KEPT));
const lines = learn(lessons, (clue) => strongest.has(clue), PASSES.toLearn).map(
  ({ text, votes }) => {
    const steps = votes.map((vote) =>
      Math.max(-VOTE.most, Math.min(VOTE.most, Math.round(vote / VOTE.step))),
    );
    return `${text}\t${String.fromCharCode(...steps.map((step) => VOTE.zero + step))}`;
  },
);
writeFileSync(
  OUTPUT,
  `// Written by core/scripts/meals/train.js.\nexport const VOTES = \`${lines
    .sort()
    .join('\n')
    .replace(/[`\\$]/g, '\\$&')}\`;\n`,
);
console.log(`Kept ${lines.length} of ${tried.length} clues, from ${lessons.length} tokens.`);
