import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { useToday } from '@/storage';
import { beginFast, finishFast } from '../actions';
import { openWhenSheAte } from '../timeSheets';

// Start turns into End under her finger, so the second half of a double tap must land on nothing.
const DOUBLE_TAP_MS = 400;

/** Start or End, whichever applies. On a plan with no hours to count it draws nothing. */
export function FastButton({ small }) {
  const { t } = useTranslation('fasting');
  const { state, openFast, canStart, askWhenSheAte } = useToday((today) => today.fasting);
  const [resting, setResting] = useState(false);

  useEffect(() => {
    if (!resting) return undefined;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [resting]);

  function press() {
    // Ending a forgotten fast now would store days that she did not fast.
    if (askWhenSheAte) return openWhenSheAte();
    setResting(true);
    return openFast ? finishFast() : beginFast();
  }

  if (!openFast && !canStart) return null;
  const isDue = ['goal_reached', 'closing_soon', 'window_closed'].includes(state);
  return (
    <Button
      small={small}
      kind={small && !isDue ? 'secondary' : 'primary'}
      label={t(openFast ? 'end' : 'start')}
      disabled={resting}
      onPress={press}
    />
  );
}
