import { useTranslation } from 'react-i18next';
import { formatNumber } from '../copy';
import { MACRO_COLORS } from '../theme';
import { Row } from './Stack';
import { Stat } from './Stat';

/** Kcal, protein, carbs and fat side by side. With `decimals` there is no room for the "g". */
export function NutrientStats({ figures, showsKcal, decimals }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" align="flex-start">
      {showsKcal && <Stat value={formatNumber(figures.kcal)} label="kcal" />}
      {Object.entries(MACRO_COLORS).map(([macro, color]) => (
        <Stat
          key={macro}
          value={formatNumber(figures[macro], decimals)}
          unit={decimals ? undefined : 'g'}
          color={color}
          label={t(`macros.${macro}`)}
        />
      ))}
    </Row>
  );
}
