import { MEAL_MODES } from '@demilune/core/suggestion';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/shared/components/Chip';
import { Row } from '@/shared/components/Stack';
import { space } from '@/shared/theme';
import { mealModes } from '../storedSuggestion';

/** Cooking, Buying or My usuals, for one meal of the week. */
export const ModeChoice = memo(function ModeChoice({ slotKey, label, mode: chosen }) {
  const { t } = useTranslation('suggestion');
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {MEAL_MODES.map((mode) => (
        <Chip
          key={mode}
          role="radio"
          label={t(`modes.${mode}`)}
          selected={mode === chosen}
          onPress={() => mealModes.set({ ...mealModes.get(), [slotKey]: mode })}
          style={styles.chip}
        />
      ))}
    </Row>
  );
});

// Narrow enough for all three to share a line on the smallest phone.
const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: space.sm } });
