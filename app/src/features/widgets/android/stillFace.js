import { clockOf, MINUTE } from '@demilune/core/dates';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { faceAt } from '../faces';

// The widget's updatePeriodMillis in app.json, which is the shortest that Android allows.
const BETWEEN_DRAWS = 30 * MINUTE;
const REWORDED = ['eating', 'closing_soon', 'low_day', 'normal_day'];

/**
 * The face for a picture that stays up for half an hour or more. It warns of a close from the last
 * draw before the warning is due, and names its time or day, so that it is still true when read late.
 */
export function stillFaceAt(snapshot, now) {
  const byNextDraw = faceAt(snapshot, now + BETWEEN_DRAWS);
  const face = byNextDraw.state === 'closing_soon' ? byNextDraw : faceAt(snapshot, now);
  if (!REWORDED.includes(face.state)) return face;

  const { countdown } = face;
  const when = countdown
    ? { from: clockOf(countdown.from), to: clockOf(countdown.to) }
    : { weekday: dayjs(now).format('dddd') };
  return { ...face, ...t(`widgets:stillFaces.${face.state}`, { ...when, returnObjects: true }) };
}
