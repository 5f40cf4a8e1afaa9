import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { CATEGORY_ICONS, RISK_COLORS } from '../looks';

export function Findings({ findings }) {
  const { t } = useTranslation('labels');
  if (findings.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('result.findings')} />
      <Stack gap="sm" role="list">
        {findings.map((finding) => (
          <Finding key={finding.ingredient} {...finding} />
        ))}
      </Stack>
    </>
  );
}

function Finding({ ingredient, category, risk, reason, code, place, source }) {
  const { t } = useTranslation('labels');
  const color = RISK_COLORS[risk];
  const detail = category === 'additive' ? code : t([`places.${place}`, 'places.later'], { place });
  return (
    <Card accessible role="listitem" style={styles.card}>
      <Row gap="gap" align="flex-start">
        <IconTile icon={CATEGORY_ICONS[category]} color={color} size={40} />
        <Stack fill style={styles.words}>
          <Row spread wrap gap="xs">
            <Text variant="strong">{ingredient}</Text>
            <Badge label={t(`risks.${risk}`)} color={color} />
          </Row>
          <Text variant="eyebrow">
            {[t(`categories.${category}`), detail].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="small" color="secondary">
            {reason}
          </Text>
          {source ? (
            <Text variant="small" color="secondary">
              {t('source', { source })}
            </Text>
          ) : null}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 14 }, words: { gap: 2 } });
