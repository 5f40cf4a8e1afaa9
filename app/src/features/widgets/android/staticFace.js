import { clockOf, MINUTE } from '@demilune/core/dates';
import { closingSoonAt } from '@demilune/core/fasting';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { faceAt, faceOf } from '../faces';

// The widget's updatePeriodMillis in app.json, which is the shortest that Android allows.
const REDRAW_INTERVAL = 30 * MINUTE;
// Other apps can read the picture, so it does not tell gentle mode from being signed out.
const BLANK_STATES = ['off', 'unknown', 'signed_out'];
const TIMELESS_STATES = ['goal_reached', 'left_open'];

/**
 * The face for a picture that stays up for half an hour or much longer. It names its day and time, so
 * that it is true when read late. It turns amber from the last draw before the warning is due, and
 * since that draw may never come, every picture of an open window has the warning in its note.
 */
export function staticFaceAt(snapshot, now) {
  const byNextDraw = faceAt(snapshot, now + REDRAW_INTERVAL);
  const face = byNextDraw.state === 'closing_soon' ? byNextDraw : faceAt(snapshot, now);
  const { state, countdown } = face;
  if (BLANK_STATES.includes(state)) return faceOf({ state: 'blank' });
  if (TIMELESS_STATES.includes(state)) return { ...face, eyebrow: face.name };

  const day = dayjs(countdown?.to ?? now).add(state === 'before_day_off' ? 1 : 0, 'day');
  const words = t(`widgets:staticFaces.${state}`, {
    day: day.format('ddd'),
    weekday: day.format('dddd'),
    ...(countdown && {
      from: clockOf(countdown.from),
      to: clockOf(countdown.to),
      warning: clockOf(closingSoonAt({ closesAt: countdown.to })),
    }),
    returnObjects: true,
  });
  return { ...face, eyebrow: words.name, ...words, warns: state === 'eating' };
}
