export const DOUBLE_TAP_MS = 400;
const SAME_SPOT_POINTS = 24;

let lastTap = {};

/**
 * Whether a press on `control` is the second half of a double tap, which would otherwise land on
 * whatever the first half moved under her finger. Taps on one `repeatable` control all count.
 */
export function isAccidentalTap({ nativeEvent }, control, repeatable) {
  // The touch's own time, since JavaScript may get to it late. React Native spells it `timestamp`.
  const { pageX: x, pageY: y, timeStamp, timestamp: time = timeStamp } = nativeEvent;
  // A keyboard or a screen reader presses with no position.
  if (!x && !y) return false;

  const isSecond =
    Math.abs(time - lastTap.time) < DOUBLE_TAP_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < SAME_SPOT_POINTS;
  if (isSecond && !(repeatable && control === lastTap.control)) return true;
  lastTap = { x, y, time, control };
  return false;
}
