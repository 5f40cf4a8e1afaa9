import { hasMacros, MACROS } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { Row } from '@/shared/components/Stack';
import { Figure } from '@/shared/components/Stat';
import { formatNumber } from '@/shared/copy';
import { MACRO_COLORS } from '@/shared/theme';
import { useShowsKcal } from '../hooks/useShowsKcal';

/** An item's figures on one line: 247 kcal 26 P 0 C 15 F. */
export function Nutrients({ item }) {
  const { t } = useTranslation('meals');
  const showsKcal = useShowsKcal();
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {showsKcal && (
        <Figure variant="smallStrong" value={formatNumber(item.kcal)} unit={t('kcal')} />
      )}
      {hasMacros(item) &&
        MACROS.map((macro) => (
          <Figure
            key={macro}
            variant="smallStrong"
            color={MACRO_COLORS[macro]}
            value={formatNumber(item[macro])}
            unit={t(`macroInitials.${macro}`)}
          />
        ))}
    </Row>
  );
}
