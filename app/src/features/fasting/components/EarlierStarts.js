import { addDays, clockOf, dateOf, MINUTE } from '@demilune/core/dates';
import { earlierStarts } from '@demilune/core/fasting';
import History from 'lucide-react-native/icons/history';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components/Chip';
import { Row } from '@/shared/components/Stack';
import { useNow } from '@/shared/hooks/useNow';
import { todayInput, useRecords } from '@/storage';
import { beginFast } from '../actions';
import { openEarlierStart } from '../timeSheets';

/** For when she stopped eating before she thought to tap Start. */
export function EarlierStarts() {
  const { t } = useTranslation('fasting');
  const now = useNow(MINUTE);
  const meals = useRecords('meals', { from: addDays(dateOf(now), -1), to: dateOf(now) }).records;
  const fasts = useRecords('fasts', { latest: 1 }).records;
  const { lastMealAt } = earlierStarts({ ...todayInput(), meals, fasts });
  return (
    <Row wrap justify="center">
      <Chip icon={History} label={t('earlier.pick')} onPress={openEarlierStart} />
      {lastMealAt !== null && (
        <Chip
          icon={Utensils}
          label={t('earlier.fromMeal', { clock: clockOf(lastMealAt) })}
          onPress={() => beginFast(lastMealAt)}
        />
      )}
    </Row>
  );
}
