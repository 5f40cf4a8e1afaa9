import { clockOf } from '@demilune/core/dates';
import { describeDay } from '@demilune/core/day';
import { FAST_HOURS, fastingSnapshot, stateAt } from '@demilune/core/fasting';
import { t } from 'i18next';

/** The name that app.json gives the widget on both phones, and where a tap on it leads. */
export const WIDGET_NAME = 'FastingWidget';
export const FASTING_URL = 'demilune://fasting';

const MOON = { color: 'accent', symbol: 'moon' };
const SUN = { color: 'friendly', symbol: 'sun' };
const LOOKS = {
  fasting: MOON,
  goal_reached: { color: 'accent', symbol: 'check' },
  left_open: MOON,
  fast_ended: SUN,
  eating: SUN,
  closing_soon: { color: 'caution', symbol: 'sunset' },
  window_closed: { color: 'secondary', symbol: 'moon' },
  before_day_off: { color: 'friendly', symbol: 'moon' },
  day_off: SUN,
  low_day: { color: 'water', symbol: 'leaf' },
  normal_day: SUN,
  off: MOON,
  unknown: MOON,
  signed_out: MOON,
  blank: MOON,
};
const COUNTS_DOWN = ['fasting', 'eating', 'closing_soon', 'window_closed'];

/** Core's snapshot, with how long she is free to eat if she has ended a fast ahead of her window. */
export function snapshotOf(input) {
  const { fasting, changesAt } = describeDay(input);
  const isFree = fasting.state === 'window_closed' && fasting.eatsAt === null;
  return { ...fastingSnapshot(input), freeToEatUntil: isFree ? changesAt : null };
}

/** Core's state, or the special case of it that needs other words. */
function faceNameOf({ state, plan, window, isForgotten }, isFreeToEat) {
  if (isForgotten) return 'left_open';
  if (state === 'normal_day' && plan in FAST_HOURS) return 'day_off';
  if (state === 'window_closed' && window === null) return 'before_day_off';
  return isFreeToEat ? 'fast_ended' : state;
}

/** The line about the window that she is waiting for. A late fast shortens it. */
function windowNoteOf({ state, endsAt, window }) {
  if (!window || !['fasting', 'window_closed', 'fast_ended'].includes(state)) return undefined;
  const opensAsWaitEnds = state !== 'fast_ended' && window.opensAt <= endsAt;
  return t(opensAsWaitEnds ? 'widgets:thenEat' : 'widgets:window', {
    from: clockOf(Math.max(window.opensAt, endsAt)),
    to: clockOf(window.closesAt),
  });
}

/**
 * What every widget draws: a `color` role, a `symbol`, its words, and a `countdown` where there is
 * one. No field is ever null, which iOS refuses to store for a widget.
 */
export function faceOf(current) {
  const { state, startedAt, endsAt, plan } = current;
  const values = { plan, clock: endsAt && clockOf(endsAt) };
  const words = t(`widgets:faces.${state}`, { ...values, returnObjects: true });
  return {
    state,
    ...LOOKS[state],
    ...words,
    eyebrow:
      plan && state !== 'day_off' ? t('widgets:withPlan', { name: words.name, plan }) : words.name,
    note: windowNoteOf(current) ?? words.note ?? words.caption,
    ...(COUNTS_DOWN.includes(state) && { countdown: { from: startedAt, to: endsAt } }),
  };
}

/** The face at an instant. With no snapshot, nobody is signed in. */
export function faceAt(snapshot, instant) {
  if (!snapshot) return faceOf({ state: 'signed_out' });
  const current = stateAt(snapshot, instant);
  return faceOf({ ...current, state: faceNameOf(current, instant < snapshot.freeToEatUntil) });
}

/** Every `{ at, face }` from now, ending with one that stays true however long it is shown. */
export function facesFrom(snapshot, now) {
  const upcoming = snapshot?.upcoming ?? [];
  const runsOutAt = (upcoming.at(-1) ?? snapshot)?.endsAt;
  const changes = new Set([snapshot?.freeToEatUntil, ...upcoming.map(({ at }) => at), runsOutAt]);
  const later = [...changes].filter((at) => at > now);
  return [now, ...later].map((at) => ({ at, face: faceAt(snapshot, at) }));
}

/** How full its ring is, from 0 to 1. A face with nothing to count has a whole ring. */
export const progressOf = ({ countdown }, now) =>
  countdown ? Math.max(0, (now - countdown.from) / (countdown.to - countdown.from)) : 1;
