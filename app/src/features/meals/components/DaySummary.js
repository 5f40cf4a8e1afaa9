import { macroGuide, MACROS } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Ring } from '@/shared/components/Ring';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { MACRO_COLORS, space } from '@/shared/theme';
import { gramsEaten } from '../wording';
import { DayBudget } from './DayBudget';

function NutrientRing({ day, macro, guide }) {
  const { t } = useTranslation('meals');
  const name = t(`macros.${macro}`);
  const grams = gramsEaten(day, macro);
  return (
    <Stack fill gap="xs" align="center">
      <Ring
        size={80}
        thickness={6}
        progress={day.eaten[macro] / guide}
        color={MACRO_COLORS[macro]}
        label={t('log.macro', { macro: name, grams, guide })}
      >
        <Text variant="heading" maxFontSizeMultiplier={1.2}>
          {grams}
        </Text>
        <Text variant="small" color="secondary" maxFontSizeMultiplier={1.1}>
          {t('log.guide', { guide })}
        </Text>
      </Ring>
      <Text variant="eyebrow" maxFontSizeMultiplier={1.5} aria-hidden>
        {name}
      </Text>
    </Stack>
  );
}

export function DaySummary({ day }) {
  return (
    <Card gap="sm">
      <DayBudget {...day} eatenKcal={day.eaten.kcal} />
      <Row gap="xs" style={{ marginTop: space.sm }}>
        {MACROS.map((macro) => (
          <NutrientRing
            key={macro}
            macro={macro}
            day={day}
            guide={macro === 'proteinG' ? day.proteinGoalG : macroGuide(macro, day.budget)}
          />
        ))}
      </Row>
    </Card>
  );
}
