import { daysBetween } from '../dates/index.js';
import { formatNumber } from '../input/index.js';
import { routineById } from '../workouts/index.js';

export const dayNumber = (date) => daysBetween('1970-01-01', date);

const whatIsLeft = ({ kcalLeft }) =>
  kcalLeft === null ? 'your day' : `the ${formatNumber(kcalLeft)} kcal left`;
const at = ({ clock, tomorrow }) => `at ${clock}${tomorrow ? ' tomorrow' : ''}`;

const ACTIVITY_NOUNS = {
  pilates: 'Pilates',
  gym: 'gym session',
  dance: 'dance session',
  class: 'fitness class',
  racket: 'racket game',
  team: 'team game',
};

export function moveTitle({ workoutId, effort, isOwn }) {
  if (isOwn) return `Your usual ${ACTIVITY_NOUNS[workoutId] ?? workoutId}`;
  return routineById(workoutId)?.title ?? (effort === 'gentle' ? 'An easy walk' : 'A brisk walk');
}

const FITS_LINES = {
  cooking: (meal) => `An easy ${meal.mealType} that fits ${whatIsLeft(meal)}.`,
  buying: (meal) => `A ${meal.mealType} to pick up that fits ${whatIsLeft(meal)}.`,
  usuals: (meal) => `A ${meal.mealType} you know, and it fits ${whatIsLeft(meal)}.`,
};

/** Ways to say each reason. A line sits under the dish's name, so it need not repeat it. */
export const MEAL_LINES = {
  window: (meal) => [
    `For when your window opens ${at(meal)}.`,
    `A good start to your window ${at(meal)}.`,
  ],
  fastEnd: (meal) => [
    `For when your fast ends ${at(meal)}.`,
    `To enjoy once your fast ends ${at(meal)}.`,
  ],
  fastEndsOvernight: () => [
    'For the morning. Your fast ends overnight.',
    'Your fast ends overnight, so that’s breakfast.',
  ],
  fastDone: () => [
    'Your fast is over, so it’s time to eat.',
    'Fast finished. Sit down to something good.',
  ],
  morning: () => [
    'For the morning. If you’re hungry now, do eat.',
    'That’s breakfast. A bite before then is fine too.',
  ],
  roomTonight: ({ clock }) => [`For ${clock} tomorrow. Hungry tonight? Do eat.`],
  lowDay: ({ tomorrow }) => [
    `Fits ${tomorrow ? 'tomorrow’s' : 'your'} low day, with room for more.`,
    'Good for a low day, and leaves some for later.',
  ],
  lowDayFilled: () => ['Makes the most of your low day.', 'Rounds off your low day nicely.'],
  closing: ({ mode }) =>
    mode === 'cooking'
      ? ['Quick to make before your window closes.', 'Your window closes soon, and this is quick.']
      : ['For before your window closes.', 'There’s still time for this in your window.'],
  protein: () => [
    'Plenty of protein to round out your day.',
    'Lots of protein, to keep you going.',
  ],
  roomToSpare: () => [
    'There’s room for this and more today.',
    'You have plenty left, so add a side or pudding.',
  ],
  later: (meal) => [
    `For ${meal.mealType}, when you’re hungry again.`,
    `A ${meal.mealType} for later that fits ${whatIsLeft(meal)}.`,
  ],
  snack: () => ['In case you’re peckish.', 'For when you fancy a bite.'],
  fits: (meal) => [
    FITS_LINES[meal.mode](meal),
    `That’s ${meal.mealType} sorted. It fits ${whatIsLeft(meal)}.`,
  ],
  littleLeft: () => [
    'A light bite. If you’re hungrier, do eat more.',
    'Start with this, and do eat more if you’re hungry.',
  ],
  stillHungry: () => [
    'Some days are fuller. If you’re hungry, do eat.',
    'Hunger matters more than a number, so do eat.',
  ],
};

export const MOVE_LINES = {
  rest: () => ['Sleep first. This can wait.', 'One to wake up with.'],
  done: () => [
    'A soft extra, if you fancy it.',
    'You’ve moved already, so only if it sounds nice.',
  ],
  fasting: () => [
    'Easy to do while you fast.',
    'Slow and light while you fast.',
    'Go gently while you fast.',
  ],
  gentle: () => ['Take it softly today.', 'Only as much as feels good.'],
  lowDay: () => ['Keep it slow on a low day.', 'This is plenty on a low day.'],
  windDown: () => ['A quiet way to end the day.', 'Slow things down before bed.'],
  pleasure: () => ['Just because it feels good.', 'A calm moment for yourself.'],
  eatFirst: () => ['Food first, then loosen up.', 'Keep it light until you’ve eaten.'],
  justAte: () => ['Let your meal settle first.', 'No hurry, you’ve just eaten.'],
  morning: () => ['A good way to wake up.', 'A bright start to the day.'],
  daytime: () => ['A break to clear your head.', 'A lift for the middle of the day.'],
  afterWork: () => ['To shake out the day.', 'A nice way to switch off.'],
  usualDay: () => ['It’s your usual day for it.', 'A regular part of your week.'],
};

/** The `{ mealTip, exerciseTip }` for some picks: each one's chosen `line`, or else the date's. */
export function describePicks({ date, meal, move }) {
  const oneOf = (lines, { line = dayNumber(date) }) => lines[line % lines.length];
  return {
    mealTip: oneOf(MEAL_LINES[meal.reason](meal), meal),
    exerciseTip: oneOf(MOVE_LINES[move.reason](move), move),
  };
}
