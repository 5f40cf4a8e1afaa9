import { MEAL_MODES } from '@demilune/core/suggestion';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/shared/components/Chip';
import { mealModes } from '../storedSuggestion';

/** Cooking, Buying or My usuals, for one meal of the week. */
export const ModeChoice = memo(function ModeChoice({ slotKey, label, mode }) {
  const { t } = useTranslation('suggestion');
  return (
    <ChipChoice
      label={label}
      options={MEAL_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
      value={mode}
      onChange={(chosen) => mealModes.set({ ...mealModes.get(), [slotKey]: chosen })}
    />
  );
});
