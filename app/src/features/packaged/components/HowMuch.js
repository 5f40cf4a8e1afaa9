import { MINUTE, stampOf } from '@demilune/core/dates';
import { itemOfOwnFood } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { MealTotal, ServingsOrGramsSheet } from '@/features/meals';
import { ChipChoice } from '@/shared/components/Chip';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Stack } from '@/shared/components/Stack';
import { useNow } from '@/shared/hooks/useNow';
import { openSheet } from '@/shared/overlays';

/**
 * A serving, 100 g or any other amount, and what that comes to once there is a `food`. With no
 * `grams` it is one serving, whatever that turns out to weigh.
 */
export function HowMuch({ food, servingGrams, unit = 'g', grams, onChange }) {
  const { t } = useTranslation();
  const eatenAt = stampOf(useNow(MINUTE));
  const chosen = grams ?? servingGrams ?? 100;
  const offered = [
    ...(servingGrams
      ? [{ value: servingGrams, label: t('meals:howMuch.serving', { grams: servingGrams, unit }) }]
      : []),
    ...(servingGrams === 100
      ? []
      : [{ value: 100, label: t('meals:howMuch.weight', { grams: 100, unit }) }]),
  ];
  const isOther = offered.every(({ value }) => value !== chosen);

  async function choose(value) {
    const picked =
      value === 'other' ? await openSheet(ServingsOrGramsSheet, { servingGrams, unit }) : value;
    if (picked) onChange(picked === servingGrams ? undefined : picked);
  }

  return (
    <Stack gap="gap">
      <SectionTitle title={t('meals:howMuch.title')} />
      <ChipChoice
        label={t('meals:howMuch.title')}
        options={[
          ...offered,
          {
            value: 'other',
            label: isOther
              ? t('meals:howMuch.weight', { grams: chosen, unit })
              : t('meals:howMuch.other'),
          },
        ]}
        value={isOther ? 'other' : chosen}
        onChange={choose}
      />
      {food && <MealTotal draft={{ items: [itemOfOwnFood(food, chosen)], eatenAt }} />}
    </Stack>
  );
}
