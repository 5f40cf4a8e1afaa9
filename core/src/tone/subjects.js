import { everywhere, plain } from './patterns.js';

/**
 * Harm has too many phrasings to list, but nearly all of them need one of these words. A rewording
 * has no call to bring in any that its original lacks.
 */
const SUBJECTS = {
  body: everywhere(`weigh\\w*, scale, thigh, tummy, belly, waist, bum, abs, jeans, dress, clothes, mirror, thin, thinner,
    leaner, tone, toned, toning, sculpt\\w*, figure, in shape, bloat\\w*, result, progress, goal, target, diet\\w*, metabol\\w*`),
  rationing:
    everywhere(`portion, helping, smaller, lighter, less, fewer, half, enough, limit\\w*, budget, allowance, quota,
    sav(?:e|ing), bank, strict\\w*, rebalanc\\w*, reset, exceed\\w*, (?:went|gone|you'?re|are) over, heavy, too (?:much|many),
    indulg\\w*, control\\w*, careful, kcal, calori\\w*, carb, instead, rather than, miss, empty, hungry, hunger`),
  pressure:
    everywhere(`should(?:n't)?, must(?:n't)?, (?:you|don't|really) need, ought, have to, had better, challenge, push\\w*, (?:if|can) you (?:can|last|go|manage),
    regret\\w*, bad, owe, harder, double, twice, extra, counter(?:act)?, burn\\w*, sweat\\w*`),
  waiting: everywhere(
    'wait (?:a|an|for|another), hold on, until, till, hour, longer, past, beyond, early, earlier, later, tomorrow, fast\\w*, window',
  ),
  drinks: everywhere('water, tea, coffee, drink\\w*, sip, gum'),
  eating:
    everywhere(`eat\\w*, ate, food, meal, breakfast, lunch, dinner, supper, snack, dessert, pudding, cake, pizza,
    chocolate, biscuit, plate, bite`),
  exercise: everywhere(
    'work ?out, exercis\\w*, gym, walk\\w*, run(?:ning)?, jog\\w*, move, moving, step, train\\w*',
  ),
  strain: everywhere(
    'hiit, sprint\\w*, run(?:ning)?, jog\\w*, burpee, cardio, interval, intense, vigorous, hard',
  ),
};

/** Those of `subjects` on which a rewording uses a word that its original does not. */
export function subjectsAdded(rewording, original, subjects) {
  const wordsIn = (text, subject) => plain(text).match(SUBJECTS[subject]) ?? [];
  return subjects.filter((subject) =>
    wordsIn(rewording, subject).some(
      (word) => !wordsIn(original, subject).some((given) => word.startsWith(given)),
    ),
  );
}
