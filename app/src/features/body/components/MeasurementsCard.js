import { latestMeasurements } from '@demilune/core/body';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Loaded } from '@/shared/components/Loaded';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row } from '@/shared/components/Stack';
import { Stat } from '@/shared/components/Stat';
import { formatNumber } from '@/shared/copy';
import { useIsNarrow } from '@/shared/hooks/useIsNarrow';
import { useRecords } from '@/storage';
import { openMeasurementSheet } from '../sheets';

// Enough entries to find each site twice, although she may not measure all four every time.
const ENTRIES_READ = 24;

export function MeasurementsCard() {
  const { t } = useTranslation('body');
  const navigation = useNavigation();
  const narrow = useIsNarrow();
  const entries = useRecords('measurements', { latest: ENTRIES_READ });
  const action =
    entries.records.length > 0
      ? { label: t('history'), onPress: () => navigation.navigate('Measurements') }
      : { label: t('actions.add'), onPress: openMeasurementSheet };
  const noteOf = (change) =>
    change === 0 ? t('measurement.same') : `${change > 0 ? '+' : '−'}${Math.abs(change)}`;
  return (
    <Card>
      <SectionTitle title={t('measurement.title')} action={action} />
      <Loaded from={entries}>
        <Row gap="none" align="flex-start">
          {latestMeasurements(entries.records).map(({ site, cm, change }) => (
            <Stat
              key={site}
              variant={narrow ? 'strong' : 'heading'}
              maxFontSizeMultiplier={1.2}
              label={t(`measurement.sites.${site}`)}
              value={cm ? formatNumber(cm, 1) : '–'}
              unit={cm && 'cm'}
              note={change !== undefined && noteOf(change)}
            />
          ))}
        </Row>
      </Loaded>
    </Card>
  );
}
