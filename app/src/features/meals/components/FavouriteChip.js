import { editedFields, mealKey, vouchedFor } from '@demilune/core/meals';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components/Chip';
import { log, useRecords } from '@/storage';

export function FavouriteChip({ draft }) {
  const { t } = useTranslation('meals');
  const { records, status } = useRecords('favouriteMeals');
  const key = mealKey(draft.items);
  const favourite = records.find(({ items }) => mealKey(items) === key);
  const toggle = () =>
    favourite
      ? log.remove('favouriteMeals', favourite)
      : log.add('favouriteMeals', { items: editedFields(draft).items.map(vouchedFor) });
  return (
    <Chip
      icon={Heart}
      label={t('review.favourite')}
      selected={Boolean(favourite)}
      disabled={status !== 'ready'}
      onPress={toggle}
    />
  );
}
