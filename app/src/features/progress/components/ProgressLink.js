import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/shared/components/ListRow';

export function ProgressLink() {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon={ChartSpline}
        color="friendly"
        title={t('title')}
        detail={t('link')}
        onPress={() => navigation.navigate('Progress')}
      />
    </ListCard>
  );
}
