import { clockOf } from '@demilune/core/dates';
import { likelyMealType, mealItemOf, scaleRecipe, servingsOf } from '@demilune/core/recipes';
import { MEAL_TYPES } from '@demilune/core/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Sheet } from '@/shared/components/Sheet';
import { useToday } from '@/storage';
import { formatHalves } from '../format';

/** Asks how much she had and as which meal, and closes with `{ type, items }`. */
export function LogRecipeSheet({ recipe, close }) {
  const { t } = useTranslation('recipes');
  const hideNumbers = useToday((today) => today.profile.hideNumbers);
  const [servings, setServings] = useState(1);
  const [type, setType] = useState(() => likelyMealType(recipe, clockOf(Date.now())));
  const item = mealItemOf(scaleRecipe(recipe, servings));

  return (
    <Sheet title={recipe.title}>
      <Field label={t('log.servings')}>
        <ChipChoice
          label={t('log.servings')}
          options={servingsOf(recipe).map((value) => ({ value, label: formatHalves(value) }))}
          value={servings}
          onChange={setServings}
        />
      </Field>
      <Field label={t('log.type')}>
        <ChipChoice
          label={t('log.type')}
          options={MEAL_TYPES.map((value) => ({ value, label: t(`mealTypes.${value}`) }))}
          value={type}
          onChange={setType}
        />
      </Field>
      <Button
        label={hideNumbers ? t('log.confirm') : t('log.confirmKcal', { kcal: item.kcal })}
        onPress={() => close({ type, items: [item] })}
      />
    </Sheet>
  );
}
