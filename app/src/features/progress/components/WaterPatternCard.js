import Droplets from 'lucide-react-native/icons/droplets';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/shared/components/ListRow';

export function WaterPatternCard({ water }) {
  const { t } = useTranslation('progress');
  const facts = { ...water, kg: water.kg.toFixed(1) };
  return (
    <ListCard>
      <ListRow
        icon={Droplets}
        color="cycle"
        title={t('water.title')}
        detail={t(water.daysBefore > 0 ? 'water.before' : 'water.during', facts)}
      />
    </ListCard>
  );
}
