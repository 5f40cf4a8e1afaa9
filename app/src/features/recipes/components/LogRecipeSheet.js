import { clockOf, stampOf } from '@demilune/core/dates';
import { likelyMealType, mealItemOf, servingsOf } from '@demilune/core/recipes';
import { MEAL_TYPES } from '@demilune/core/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ServingsOrGramsSheet } from '@/features/meals';
import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Sheet } from '@/shared/components/Sheet';
import { formatNumber } from '@/shared/copy';
import { useEntryTime } from '@/shared/hooks/useEntryTime';
import { openSheet } from '@/shared/overlays';
import { useToday } from '@/storage';
import { formatHalves, servingGramsIn } from '../format';

const HUNDREDS = [1, 2, 3];

/** Asks how much she had and as which meal, and closes with `{ type, eatenAt, items }`. */
export function LogRecipeSheet({ recipe, close }) {
  const { t } = useTranslation('recipes');
  const hideNumbers = useToday((today) => today.profile.hideNumbers);
  const [servings, setServings] = useState(1);
  const time = useEntryTime();
  const [pickedType, setType] = useState(null);
  const type = pickedType ?? likelyMealType(recipe, clockOf(time));
  const item = mealItemOf(recipe, servings);
  const servingGrams = servingGramsIn(recipe);
  const offered = servingGrams
    ? servingsOf(recipe).map((value) => ({ value, label: formatHalves(value) }))
    : HUNDREDS.map((value) => ({ value, label: t('grams', { grams: 100 * value }) }));
  const isOther = offered.every(({ value }) => value !== servings);
  const label = t(servingGrams ? 'log.servings' : 'meals:howMuch.title');
  // Cooking changes a dish's weight, so grams of it cannot be counted from the raw ingredients.
  const servingsOnly = !recipe.cookedGrams;
  const otherAmount = servingsOnly ? formatNumber(servings, 2) : t('grams', { grams: item.grams });

  async function askForOther() {
    const grams = await openSheet(ServingsOrGramsSheet, { servingGrams, servingsOnly });
    if (grams) setServings(grams / (servingGrams ?? 100));
  }

  return (
    <Sheet title={recipe.title}>
      <Field label={label}>
        <ChipChoice
          label={label}
          options={[
            ...offered,
            {
              value: 'other',
              label: isOther ? otherAmount : t('meals:howMuch.other'),
            },
          ]}
          value={isOther ? 'other' : servings}
          onChange={(value) => (value === 'other' ? askForOther() : setServings(value))}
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
        onPress={() => close({ type, eatenAt: stampOf(time), items: [item] })}
      />
    </Sheet>
  );
}
