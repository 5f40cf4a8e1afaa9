import { MEASUREMENT_SITES } from '@demilune/core/records';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/shared/copy';
import { useRecords } from '@/storage';
import { EntryList } from '../components/EntryList';
import { openMeasurementSheet } from '../sheets';

export function MeasurementsScreen() {
  const { t } = useTranslation('body');
  const describe = (entry) => ({
    detail: MEASUREMENT_SITES.filter((site) => entry[site])
      .map((site) =>
        [t(`measurement.sites.${site}`), formatNumber(entry[site], 1), 'cm'].join('\u00A0'),
      )
      .join(' · '),
  });
  return (
    <EntryList
      kind="measurement"
      entries={useRecords('measurements')}
      icon={Ruler}
      describe={describe}
      openSheet={openMeasurementSheet}
    />
  );
}
