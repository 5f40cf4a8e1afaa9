import { waistSince } from '@demilune/core/body';
import { addDays } from '@demilune/core/dates';
import { DAYS_READ } from '@demilune/core/progress';
import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { formatShortDate } from '@/shared/copy';
import { useRecords, useToday } from '@/storage';

/** What the scales leave out while they stand still: her waist and her cycle. */
export function PlateauFacts({ progress: { pace, aroundPeriod } }) {
  const { t } = useTranslation('progress');
  const { navigate } = useNavigation();
  const { date, cycle, profile } = useToday();
  const measurements = useRecords('measurements', { from: addDays(date, -DAYS_READ.weights) });
  const waist = waistSince(measurements.records, addDays(date, -7 * pace.levelWeeks));
  return (
    <Loaded from={measurements}>
      <ListCard>
        <ListRow
          icon={Ruler}
          title={t('plateau.waist')}
          detail={
            waist
              ? t(`plateau.${waist.way}`, { ...waist, date: formatShortDate(waist.date) })
              : t('plateau.unmeasured')
          }
          onPress={() => navigate('Measurements')}
        />
        {profile.cycleTracking && cycle.cycleDay && (
          <ListRow
            icon={Droplet}
            color="cycle"
            title={t('plateau.cycleDay', { day: cycle.cycleDay })}
            detail={t(aroundPeriod ? 'plateau.aroundPeriod' : 'plateau.betweenPeriods')}
            onPress={() => navigate('Periods')}
          />
        )}
      </ListCard>
    </Loaded>
  );
}
