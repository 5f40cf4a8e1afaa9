import { HOUR } from '@demilune/core/dates';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { useNow } from '@/shared/hooks/useNow';
import { useToday } from '@/storage';
import { beginFast, finishFast } from '../actions';
import { openForgottenFast } from '../timeSheets';

// Later in the night than this, a fresh fast would run far into her next window.
const START_DUE_MS = 6 * HOUR;

function isDue({ state, startedAt, eatsAt, window }, now) {
  if (state !== 'window_closed') return ['goal_reached', 'closing_soon'].includes(state);
  return Boolean(eatsAt && window) && now - startedAt < START_DUE_MS;
}

/** Start or End, whichever applies. On a plan with no hours to count it draws nothing. */
export function FastButton({ small }) {
  const { t } = useTranslation('fasting');
  const fasting = useToday((today) => today.fasting);
  const now = useNow(HOUR);
  const { openFast, canStart, isForgotten } = fasting;

  function press() {
    // Ending a forgotten fast now would store days that she did not fast.
    if (isForgotten) return openForgottenFast();
    return openFast ? finishFast() : beginFast();
  }

  if (!openFast && !canStart) return null;
  const isMainAction = small ? isDue(fasting, now) : fasting.state !== 'normal_day';
  return (
    <Button
      small={small}
      kind={isMainAction ? 'primary' : 'secondary'}
      label={t(openFast ? 'end' : 'start')}
      onPress={press}
    />
  );
}
