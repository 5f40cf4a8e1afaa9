import { useTranslation } from 'react-i18next';
import { useToday } from '@/storage';
import { goEasier, takeDayOff } from '../dayActions';

const ACTIONS = { goEasier, dayOff: takeDayOff };

// 14:10 has no gentler plan to ease to, so there she is offered the day off.
function easierChoiceOf({ plan, lowDay, eased, dayOff }) {
  if (eased || dayOff) return null;
  if (plan === '16:8' || lowDay) return 'goEasier';
  return plan === '14:10' ? 'dayOff' : null;
}

/** A list of the one `{ label, onPress }` that makes today easier, or none if it already is. */
export function useEasierTodayActions() {
  const { t } = useTranslation('fasting');
  const date = useToday((today) => today.date);
  const name = useToday(easierChoiceOf);
  if (!name) return [];
  return [{ label: t(`day.${name}.today`), onPress: () => ACTIONS[name](date) }];
}
