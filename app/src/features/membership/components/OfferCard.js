import { pricePerWeek } from '@demilune/core/membership';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useIsNarrow } from '@/shared/hooks/useIsNarrow';
import { space, themedStyles, useTheme, withAlpha } from '@/shared/theme';
import { formatMoney, priceAndPeriod } from '../wording';

/** One plan. The price that she is charged is the largest thing on it. */
export function OfferCard({ offer, saving, selected, ...props }) {
  const { t } = useTranslation('membership');
  const styles = useStyles();
  const { colors } = useTheme();
  const Mark = selected ? CircleCheck : Circle;
  const isBadgeBelow = useIsNarrow() && saving > 0;
  return (
    <Card
      role="radio"
      aria-checked={selected}
      style={[styles.card, selected && styles.selected]}
      {...props}
    >
      <Mark size={22} color={selected ? colors.accent : colors.faint} />
      <Stack fill>
        <Row wrap style={styles.name}>
          <Text variant="heading">{t(`plans.${offer.plan}`)}</Text>
          {saving > 0 && (
            <Badge color="friendly" label={t('paywall.saving', { percent: saving })} />
          )}
        </Row>
        {!isBadgeBelow && (
          <Text variant="small" color="secondary">
            {offer.plan === 'week'
              ? t('paywall.shortest')
              : t('paywall.perWeek', { price: formatMoney(pricePerWeek(offer), offer.currency) })}
          </Text>
        )}
      </Stack>
      <Stack align="flex-end" style={styles.price}>
        <Text variant="title" align="right">
          {offer.displayPrice}
        </Text>
        <Text variant="small" color="secondary">
          {t('paywall.perPeriod', priceAndPeriod(offer))}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.gap },
  selected: { borderColor: colors.accent, backgroundColor: withAlpha(colors.accent, 0.06) },
  name: { rowGap: 0 },
  price: { maxWidth: '45%' },
}));
