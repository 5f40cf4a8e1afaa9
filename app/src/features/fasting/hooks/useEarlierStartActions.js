import { clockOf } from '@demilune/core/dates';
import { useTranslation } from 'react-i18next';
import { beginFast } from '../actions';
import { useMissedTaps } from './useMissedTaps';

/** `{ label, onPress }` for each time at which she may have stopped eating without tapping Start. */
export function useEarlierStartActions() {
  const { t } = useTranslation('fasting');
  const { lastMealAt, closedAt } = useMissedTaps();
  return Object.entries({ sinceMeal: lastMealAt, sinceClose: closedAt })
    .filter(([, start]) => start !== null)
    .map(([name, start]) => ({
      label: t(`earlier.${name}`, { clock: clockOf(start) }),
      onPress: () => beginFast(start),
    }));
}
