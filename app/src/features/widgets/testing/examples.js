import { atClock, DAY, stampOf } from '@demilune/core/dates';
import { aChange, aDayInput, aFast, aWeight } from '@demilune/core/testing';
import { snapshotOf } from '../faces';

/** The 7th is a Thursday, which is a low day on 5:2. */
export const january = (day, clock) => atClock(`2027-01-0${day}`, clock);

const at = (now, facts) => ({ now, snapshot: snapshotOf(aDayInput(stampOf(now), facts)) });
const fasts = [aFast(stampOf(january(6, '20:00')))];
const ended = [aFast(stampOf(january(6, '18:00')), stampOf(january(7, '10:05')))];
const fridayOff = {
  changes: [aChange('2027-01-07', { exception: { date: '2027-01-08', dayOff: true } })],
};
const weekly = { plan: { type: '5:2' } };

/** A snapshot and an instant for every face, with the words that it must show. */
export const EXAMPLES = [
  {
    state: 'fasting',
    ...at(january(7, '08:00'), { fasts }),
    name: 'FASTING',
    headline: 'until 12:00',
    summary: 'Fasting until 12:00',
    endsAt: january(7, '12:00'),
  },
  {
    state: 'goal_reached',
    ...at(january(7, '12:10'), { fasts }),
    name: 'GOAL REACHED',
    headline: 'Time to eat',
    summary: 'Fasting goal reached',
  },
  {
    state: 'left_open',
    ...at(january(7, '08:00'), { fasts }),
    now: january(7, '08:00') + 30 * DAY,
    name: 'LAST FAST',
    headline: 'Still open',
    summary: 'Your last fast is still open',
  },
  {
    state: 'fast_ended',
    ...at(january(7, '10:06'), { fasts: ended }),
    name: 'FAST ENDED',
    headline: 'Free to eat',
    summary: 'Fast ended, free to eat',
  },
  {
    state: 'eating',
    ...at(january(7, '13:00')),
    name: 'EATING',
    headline: 'until 20:00',
    summary: 'Eating until 20:00',
    endsAt: january(7, '20:00'),
  },
  {
    state: 'closing_soon',
    ...at(january(7, '19:36')),
    name: 'CLOSING SOON',
    headline: 'until 20:00',
    summary: 'Window closes at 20:00',
    endsAt: january(7, '20:00'),
  },
  {
    state: 'window_closed',
    ...at(january(7, '21:00')),
    name: 'WINDOW CLOSED',
    headline: 'until 12:00',
    summary: 'Window opens at 12:00',
    endsAt: january(8, '12:00'),
  },
  {
    state: 'before_day_off',
    ...at(january(7, '21:00'), fridayOff),
    name: 'WINDOW CLOSED',
    headline: 'Day off next',
    summary: 'Day off tomorrow',
  },
  {
    state: 'day_off',
    ...at(january(8, '09:00'), fridayOff),
    name: 'DAY OFF',
    headline: 'Eat as usual',
    summary: 'Day off',
  },
  {
    state: 'low_day',
    ...at(january(7, '13:00'), weekly),
    name: 'LOW DAY',
    headline: 'Eat lightly',
    summary: 'Low day until midnight',
  },
  {
    state: 'normal_day',
    ...at(january(8, '13:00'), weekly),
    name: 'NORMAL DAY',
    headline: 'Eat as usual',
    summary: 'Normal day',
  },
  {
    state: 'off',
    ...at(january(7, '13:00'), { weights: [aWeight('2027-01-05', 48)] }),
    name: 'DEMILUNE',
    headline: 'Take care',
    summary: 'No clock to watch',
  },
  {
    state: 'unknown',
    ...at(january(7, '13:00')),
    now: january(7, '13:00') + 12 * DAY,
    name: 'DEMILUNE',
    headline: 'Hello again',
    summary: 'Open Demilune to catch up',
  },
  {
    state: 'signed_out',
    snapshot: null,
    now: january(7, '13:00'),
    name: 'DEMILUNE',
    headline: 'Welcome',
    summary: 'Sign in to Demilune',
  },
];

export const exampleOf = (state) => EXAMPLES.find((example) => example.state === state);

/** Every node of a drawn tree. The two libraries keep children in different places. */
export const nodesOf = (node) =>
  node ? [node, ...[node.children ?? node.props.children].flat().flatMap(nodesOf)] : [];

export const wordsOf = (tree) =>
  nodesOf(tree)
    .flatMap(({ props }) => props.text ?? props.title ?? [])
    .join(' | ');
