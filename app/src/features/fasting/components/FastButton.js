import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { useToday } from '@/storage';
import { beginFast, finishFast } from '../actions';
import { openWhenSheAte } from '../timeSheets';

/** Start or End, whichever applies. On a plan with no hours to count it draws nothing. */
export function FastButton({ small }) {
  const { t } = useTranslation('fasting');
  const { state, openFast, canStart, isForgotten } = useToday((today) => today.fasting);

  function press() {
    // Ending a forgotten fast now would store days that she did not fast.
    if (isForgotten) return openWhenSheAte();
    return openFast ? finishFast() : beginFast();
  }

  if (!openFast && !canStart) return null;
  const isDue = ['goal_reached', 'closing_soon', 'window_closed'].includes(state);
  return (
    <Button
      small={small}
      kind={small && !isDue ? 'secondary' : 'primary'}
      label={t(openFast ? 'end' : 'start')}
      onPress={press}
    />
  );
}
