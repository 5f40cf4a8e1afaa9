import { hasMacros, MACROS } from '@demilune/core/meals';
import { portionInWords } from '@demilune/core/meals/entry';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { Figure } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/copy';
import { radius, size, space, themedStyles } from '@/shared/theme';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { dotted, kcalOf, sourceOf, weightOf } from '../wording';
import { Doubts, spokenDoubts } from './Doubts';
import { Nutrients } from './Nutrients';

export function ItemCard({ item, onPress }) {
  const { t } = useTranslation('meals');
  const styles = useStyles();
  const showsKcal = useShowsKcal();
  const detail = dotted(portionInWords(item), sourceOf([item]));
  const macros = (hasMacros(item) ? MACROS : []).map(
    (macro) => `${t(`macros.${macro}`)} ${t('gramsFigure', { grams: item[macro] })}`,
  );
  const spoken = [
    item.name,
    weightOf([item]),
    ...spokenDoubts(item),
    showsKcal && kcalOf([item]),
    ...macros,
    detail,
  ];
  return (
    <Card label={spoken.filter(Boolean).join(', ')} onPress={onPress} style={styles.card}>
      <Stack fill gap="xs">
        <Row wrap style={styles.name}>
          <Text variant="strong">{item.name}</Text>
          <Doubts item={item} />
        </Row>
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
        <Nutrients item={item} />
      </Stack>
      <Stack justify="center" style={styles.amount}>
        {item.unweighed ? (
          <Text variant="smallStrong">{t('actions.edit')}</Text>
        ) : (
          <Figure
            variant="heading"
            maxFontSizeMultiplier={1.4}
            value={formatNumber(item.grams, 1)}
            unit={t('gramUnit')}
          />
        )}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.gap },
  name: { rowGap: space.xs },
  amount: {
    minHeight: size.touch,
    paddingHorizontal: space.gap,
    borderRadius: radius.sm,
    backgroundColor: colors.track,
  },
}));
