import Scale from 'lucide-react-native/icons/scale';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanFigures } from '@/features/packaged';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space, themedStyles } from '@/shared/theme';
import { compareScans } from '../compareScans';
import { AllergenNote } from '../components/AllergenNote';
import { Thumbnail } from '../components/Thumbnail';
import { RISK_COLORS, VERDICT_LOOKS } from '../looks';
import { findingsIn, isWhole, titleOf, upToDate, verdictOf } from '../scans';

const SECTIONS = { hidden_sugar: 'compare.sugars', additive: 'compare.additives' };

export function CompareScansScreen({ route }) {
  const { t } = useTranslation('labels');
  const scans = route.params.scans.map(upToDate);
  const { outcome, scan: lighter } = compareScans(...scans);

  return (
    <Screen title={t('compare.title')}>
      <Row align="stretch">
        {scans.map((scan) => (
          <Product key={scan.id} scan={scan} lighter={scan === lighter} />
        ))}
      </Row>
      <Notice icon={Scale} text={t(`compare.${outcome}`, { name: lighter && titleOf(lighter) })} />
      <ScanFigures scans={scans} titleOf={titleOf} />
      {Object.entries(SECTIONS).map(([category, title]) => (
        <Fragment key={category}>
          <SectionTitle title={t(title)} />
          <Row align="stretch">
            {scans.map((scan) => (
              <Tally key={scan.id} scan={scan} findings={findingsIn(scan, category)} />
            ))}
          </Row>
        </Fragment>
      ))}
      <AllergenNote />
    </Screen>
  );
}

// Half a screen is too narrow for a word such as maltodextrin at double size.
const ColumnText = (props) => <Text maxFontSizeMultiplier={1.5} {...props} />;

function Product({ scan, lighter }) {
  const { t } = useTranslation('labels');
  const styles = useStyles();
  const verdict = verdictOf(scan);
  const { color } = VERDICT_LOOKS[verdict];
  return (
    <Card accessible glow={color} gap="sm" style={[styles.column, lighter && styles.lighter]}>
      <Thumbnail scan={scan} size={64} />
      <Stack>
        <ColumnText variant="heading" numberOfLines={3}>
          {titleOf(scan)}
        </ColumnText>
        <ColumnText variant="smallStrong" color={color}>
          {t(`verdicts.${verdict}`)}
        </ColumnText>
      </Stack>
    </Card>
  );
}

function Tally({ scan, findings }) {
  const { t } = useTranslation('labels');
  const styles = useStyles();
  const isUnknown = !isWhole(scan) && findings.length === 0;
  return (
    <Card role="group" aria-label={titleOf(scan)} gap="sm" style={styles.column}>
      <Text variant="display">{isUnknown ? '?' : findings.length}</Text>
      {findings.map(({ ingredient, risk }) => (
        <Stack key={ingredient} accessible>
          <ColumnText variant="smallStrong">{ingredient}</ColumnText>
          <ColumnText variant="small" color={RISK_COLORS[risk]}>
            {t(`risks.${risk}`)}
          </ColumnText>
        </Stack>
      ))}
      {(!isWhole(scan) || findings.length === 0) && (
        <ColumnText variant="small" color="secondary">
          {t(isWhole(scan) ? 'compare.none' : 'incomplete')}
        </ColumnText>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { flex: 1, padding: space.gap },
  lighter: { borderColor: colors.accent },
}));
