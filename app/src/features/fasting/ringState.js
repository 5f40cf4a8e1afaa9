/** What the ring shows: core's state, or one of the two special cases that the widgets also word. */
export function ringStateOf({ dayOff, fasting: { state, eatsAt } }) {
  if (state === 'normal_day' && dayOff) return 'day_off';
  return state === 'window_closed' && eatsAt === null ? 'fast_ended' : state;
}

export const RING_COLORS = {
  fasting: 'accent',
  goal_reached: 'accent',
  fast_ended: 'friendly',
  eating: 'friendly',
  closing_soon: 'caution',
  window_closed: 'secondary',
  low_day: 'water',
  normal_day: 'friendly',
  day_off: 'friendly',
};

/** The colour of the light around a state's ring. A grey one would only look dull. */
export const glowOf = (state) => (state === 'window_closed' ? 'accent' : RING_COLORS[state]);
