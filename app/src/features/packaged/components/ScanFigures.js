import { MACROS, per100gOf } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShowsKcal } from '@/features/meals';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Loaded } from '@/shared/components/Loaded';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row } from '@/shared/components/Stack';
import { Figure } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/copy';
import { MACRO_COLORS, space } from '@/shared/theme';
import { useRecords } from '@/storage';
import { foodOfScan, useScanFood } from '../scanFoods';

/** The figures of some `scans`' products side by side, each named by `titleOf(scan)`. */
export function ScanFigures({ scans, titleOf }) {
  const { t } = useTranslation('packaged');
  const foods = useRecords('ownFoods');
  const { addFigures } = useScanFood();
  return (
    <Loaded from={foods}>
      <SectionTitle title={t('compare.title')} />
      <Row align="stretch">
        {scans.map((scan) => {
          const food = foodOfScan(foods.records, scan);
          const name = titleOf(scan);
          return (
            <Card
              key={scan.id}
              role="group"
              aria-label={t('compare.of', { name })}
              gap="sm"
              style={styles.column}
            >
              {food ? (
                <Figures figures={per100gOf(food)} />
              ) : (
                <>
                  <Text variant="small" color="secondary">
                    {t('compare.none')}
                  </Text>
                  <Button
                    small
                    kind="secondary"
                    label={t('actions.add')}
                    aria-label={t('compare.add', { name })}
                    onPress={() => addFigures(scan)}
                  />
                </>
              )}
            </Card>
          );
        })}
      </Row>
    </Loaded>
  );
}

function Figures({ figures }) {
  const { t } = useTranslation();
  const showsKcal = useShowsKcal();
  return (
    <>
      {showsKcal && <Figure value={formatNumber(figures.kcal)} unit={t('meals:kcal')} />}
      {MACROS.map((macro) => (
        <Row key={macro} spread wrap accessible>
          <Text variant="small" color="secondary" maxFontSizeMultiplier={1.5}>
            {t(`macros.${macro}`)}
          </Text>
          <Text variant="smallStrong" color={MACRO_COLORS[macro]} maxFontSizeMultiplier={1.5}>
            {t('meals:gramsFigure', { grams: figures[macro] })}
          </Text>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, padding: space.gap } });
