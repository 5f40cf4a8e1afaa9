import { clockOf } from '@demilune/core/dates';
import { describeDay } from '@demilune/core/day';
import { fastingSnapshot, stateAt } from '@demilune/core/fasting';
import { t } from 'i18next';

/** The name that app.json gives the widget on both phones, and where a tap on it leads. */
export const WIDGET_NAME = 'FastingWidget';
export const FASTING_URL = 'demilune://fasting';

const QUIET = { color: 'accent', symbol: 'moon' };
const LOOKS = {
  fasting: QUIET,
  goal_reached: { color: 'accent', symbol: 'check' },
  eating: { color: 'friendly', symbol: 'sun' },
  closing_soon: { color: 'caution', symbol: 'sunset' },
  window_closed: { color: 'secondary', symbol: 'moon' },
  low_day: { color: 'water', symbol: 'leaf' },
  normal_day: { color: 'friendly', symbol: 'sun' },
  off: QUIET,
  unknown: QUIET,
  signed_out: QUIET,
};
const COUNTS_DOWN = ['fasting', 'eating', 'closing_soon', 'window_closed'];

/** Core's snapshot with, during a fast, the `window` that she will next eat in. */
export function snapshotOf(input) {
  const { state, window } = describeDay(input).fasting;
  return { ...fastingSnapshot(input), window: state === 'fasting' ? window : null };
}

function mealtimeAfter(snapshot, { state, endsAt }) {
  if (state === 'fasting' && snapshot.window) {
    const { opensAt, closesAt } = snapshot.window;
    return { startedAt: Math.max(opensAt, endsAt), endsAt: closesAt };
  }
  if (state !== 'window_closed') return undefined;
  return snapshot.upcoming.find((next) => next.at === endsAt && next.state === 'eating');
}

/**
 * What every widget draws for one of core's states: a `color` role, a `symbol`, its words, and a
 * `countdown` where there is one. No field is ever null, which iOS refuses to store for a widget.
 */
export function faceOf({ state, startedAt, endsAt, plan }, mealtime) {
  const values = { plan, clock: endsAt && clockOf(endsAt) };
  const words = t(`widgets:faces.${state}`, { ...values, returnObjects: true });
  const eyebrow = plan ? t('widgets:withPlan', { name: words.name, plan }) : words.name;
  const face = { state, ...LOOKS[state], eyebrow, note: words.caption, ...words };
  if (COUNTS_DOWN.includes(state)) face.countdown = { from: startedAt, to: endsAt };
  if (mealtime) {
    const [from, to] = [mealtime.startedAt, mealtime.endsAt].map(clockOf);
    face.note = t('widgets:thenEat', { from, to });
  }
  return face;
}

/** The face at an instant. With no snapshot, nobody is signed in. */
export function faceAt(snapshot, instant) {
  const current = snapshot ? stateAt(snapshot, instant) : { state: 'signed_out' };
  return faceOf(current, mealtimeAfter(snapshot, current));
}

/** Every `{ at, face }` from now, ending with the one for when the snapshot has run out. */
export function facesFrom(snapshot, now) {
  const upcoming = snapshot?.upcoming ?? [];
  const runsOutAt = (upcoming.at(-1) ?? snapshot)?.endsAt;
  const turns = [...upcoming.map(({ at }) => at), runsOutAt].filter((at) => at > now);
  return [now, ...turns].map((at) => ({ at, face: faceAt(snapshot, at) }));
}

/** How full its ring is, from 0 to 1. A face with nothing to count has a whole ring. */
export const progressOf = ({ countdown }, now) =>
  countdown ? Math.max(0, (now - countdown.from) / (countdown.to - countdown.from)) : 1;
