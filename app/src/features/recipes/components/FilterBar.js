import { MEAL_TYPES } from '@demilune/core/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/shared/components/Chip';
import { ChipStrip } from '@/shared/components/ChipStrip';
import { space } from '@/shared/theme';

const KCAL_STEPS = [250, 400];

export function FilterBar({ filters, countsKcal, onChange }) {
  const { t } = useTranslation('recipes');
  const byKcal = KCAL_STEPS.map((kcal) => ['underKcal', kcal, t('filters.under', { kcal })]);
  const choices = [
    ['favourites', true, t('filters.favourites')],
    ['own', true, t('filters.own')],
    ...(countsKcal ? [['fits', true, t('filters.fits')]] : []),
    ['highProtein', true, t('highProtein')],
    ...MEAL_TYPES.map((type) => ['mealType', type, t(`mealTypes.${type}`)]),
    ...(countsKcal ? byKcal : []),
  ];

  return (
    <ChipStrip role="group" aria-label={t('filters.label')} style={styles.bar}>
      <Chip
        label={t('filters.all')}
        selected={!Object.values(filters).some(Boolean)}
        onPress={() => onChange({})}
      />
      {choices.map(([filter, value, label]) => {
        const selected = filters[filter] === value;
        const toggle = () => onChange({ ...filters, [filter]: selected ? undefined : value });
        return <Chip key={label} label={label} selected={selected} onPress={toggle} />;
      })}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: 0, marginBottom: space.gap / 2 },
});
