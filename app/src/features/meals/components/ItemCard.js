import { isDoubtful, MACROS } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { Figure } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/copy';
import { radius, size, space, themedStyles } from '@/shared/theme';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { kcalOf, weightOf } from '../wording';
import { Nutrients } from './Nutrients';

export function ItemCard({ item, onPress }) {
  const { t } = useTranslation('meals');
  const styles = useStyles();
  const showsKcal = useShowsKcal();
  const doubt = isDoubtful(item) && t('review.doubtful');
  const macros = (item.unweighed ? [] : MACROS).map(
    (macro) => `${t(`macros.${macro}`)} ${t('gramsFigure', { grams: item[macro] })}`,
  );
  const spoken = [item.name, weightOf([item]), doubt, showsKcal && kcalOf([item]), ...macros];
  return (
    <Card label={spoken.filter(Boolean).join(', ')} onPress={onPress} style={styles.card}>
      <Stack fill gap="xs">
        <Row wrap style={styles.name}>
          <Text variant="strong">{item.name}</Text>
          {doubt && <Badge label={doubt} color="caution" />}
        </Row>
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
