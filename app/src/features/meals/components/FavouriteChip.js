import { asConfirmed, editedFields, mealKey } from '@demilune/core/meals';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components/Chip';
import { log, useRecords } from '@/storage';
import { useCurrentItems, useCurrentMeals } from '../hooks/useCurrentMeals';

export function FavouriteChip({ draft }) {
  const { t } = useTranslation('meals');
  const { records, status } = useCurrentMeals(useRecords('favouriteMeals'));
  const items = useCurrentItems(editedFields(draft).items);
  const key = mealKey(items ?? []);
  const favourite = records.find((other) => mealKey(other.items) === key);
  const toggle = () =>
    favourite
      ? log.remove('favouriteMeals', favourite)
      : log.add('favouriteMeals', { items: items.map(asConfirmed) });
  return (
    <Chip
      icon={Heart}
      label={t('review.favourite')}
      selected={Boolean(favourite)}
      disabled={status !== 'ready' || !items}
      onPress={toggle}
    />
  );
}
