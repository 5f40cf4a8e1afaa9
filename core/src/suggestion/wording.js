import { daysBetween } from '../dates/index.js';
import { formatNumber } from '../input/index.js';

export const dayNumber = (date) => daysBetween('1970-01-01', date);

const whatIsLeft = ({ kcalLeft }) =>
  kcalLeft === null ? 'the rest of your day' : `the ${formatNumber(kcalLeft)} kcal you have left`;
const at = ({ clock, tomorrow }) => `at ${clock}${tomorrow ? ' tomorrow' : ''}`;

/** Ways to say each reason. A line sits under the dish's name, so it need not repeat it. */
export const MEAL_LINES = {
  window: (meal) => [
    `Something to look forward to when your window opens ${at(meal)}.`,
    `Your window opens ${at(meal)}, and this is a good way to start.`,
    `One less thing to decide when your window opens ${at(meal)}.`,
  ],
  fastEnd: (meal) => [
    `Something to look forward to when your fast ends ${at(meal)}.`,
    `Your fast ends ${at(meal)}. This makes a good first meal.`,
  ],
  fastDone: () => [
    'Your fast is done, so it’s time to eat. This is a good way to start.',
    'That’s your fast finished. Sit down to something good.',
  ],
  morning: () => [
    'One for the morning. If you’re hungry now, do have something.',
    'That’s breakfast decided. A bite before bed is fine too.',
  ],
  roomTonight: (meal) => [
    `For when your window opens ${at(meal)}. If you’re hungry tonight, do eat.`,
  ],
  lowDay: ({ tomorrow }) => [
    `${tomorrow ? 'Tomorrow' : 'Today'} is a low day. This fits, with room for more.`,
    'Filling for a low day, and it leaves room for something later.',
  ],
  lowDayFilled: () => [
    'This makes the most of what’s left of your low day.',
    'A low day is still a day to eat. This rounds yours off nicely.',
  ],
  closing: () => [
    'Quick to make, so you can enjoy it before your window closes.',
    'Your window closes soon, and this takes next to no time.',
  ],
  protein: () => [
    'Plenty of protein, to round out what you’ve had so far.',
    'Your day could use some protein, and this has lots.',
  ],
  roomToSpare: () => [
    'There’s room for this and more today, so add something you fancy.',
    'You have plenty left today. Have this, and a side or pudding too.',
  ],
  later: (meal) => [
    `For ${meal.mealType}, when you’re hungry again. It fits ${whatIsLeft(meal)}.`,
    `Here’s an idea for ${meal.mealType} that fits ${whatIsLeft(meal)}.`,
  ],
  snack: () => [
    'A little something, in case you’re peckish.',
    'Nice to have to hand if you feel like a bite.',
  ],
  fits: (meal) => [
    `An easy ${meal.mealType} that fits ${whatIsLeft(meal)}.`,
    `That’s ${meal.mealType} sorted, and it fits ${whatIsLeft(meal)}.`,
  ],
  stillHungry: () => [
    'Some days are fuller than others. If you’re hungry, do eat.',
    'Your appetite matters more than a number. Have this if you fancy it.',
  ],
};

export const MOVE_LINES = {
  rest: () => [
    'Sleep comes first. This will be here in the morning.',
    'Nothing more to do tonight. Wake up with this if you like.',
  ],
  done: () => [
    'You’ve already moved today. This is only if a stretch sounds nice.',
    'Today’s workout is done. Here’s a soft extra, if you want one.',
  ],
  fasting: () => [
    'Easy enough to do while you fast. Keep some water near.',
    'Slow and light, which is just right while you fast.',
    'Go easy while you fast, and stop whenever you like.',
  ],
  gentle: () => [
    'Take it softly today. Even a few minutes can feel good.',
    'Nothing strenuous. Do the parts that feel good and leave the rest.',
  ],
  lowDay: () => [
    'Energy can dip on a low day, so keep things slow.',
    'A stretch is plenty on a low day.',
  ],
  windDown: () => ['A quiet way to end the day.', 'Slow things down before bed.'],
  pleasure: () => [
    'Just because a stretch feels good.',
    'A few calm minutes for yourself, if you’d like them.',
  ],
  eatFirst: () => [
    'Food first. After that, this is an easy way to loosen up.',
    'Keep it light until you’ve had something to eat.',
  ],
  justAte: () => [
    'Let your meal settle first, then loosen up a little.',
    'You’ve just eaten, so there’s no hurry. Try this in a while.',
  ],
  morning: () => [
    'A good way to wake up, if you have the time.',
    'Move now and the rest of the day is yours.',
  ],
  daytime: () => [
    'A break from sitting, and a clearer head afterwards.',
    'Good for a lift in the middle of the day.',
  ],
  afterWork: () => [
    'Put some music on and shake out the day.',
    'A nice way to switch off before the evening.',
  ],
};

/** The planner's own `{ mealTip, exerciseTip }` for its picks. The phrasing changes with the date. */
export function wordPicks({ date, meal, move }) {
  const oneOf = (lines) => lines[dayNumber(date) % lines.length];
  return {
    mealTip: oneOf(MEAL_LINES[meal.reason](meal)),
    exerciseTip: oneOf(MOVE_LINES[move.reason]()),
  };
}
