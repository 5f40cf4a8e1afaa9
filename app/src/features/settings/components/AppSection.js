import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components/ListRow';
import { openSheet } from '@/shared/overlays';
import { deviceValue } from '@/storage';
import { AppearanceSheet } from './AppearanceSheet';
import { Section } from './Section';

export function AppSection() {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigation();
  const appearance = deviceValue('appearance').use();
  return (
    <Section title={t('sections.app')}>
      <ListRow
        icon={Bell}
        color="caution"
        title={t('reminders')}
        onPress={() => navigate('Reminders')}
      />
      <ListRow icon={LayoutGrid} title={t('widgets')} onPress={() => navigate('WidgetGuide')} />
      <ListRow
        icon={SunMoon}
        color="water"
        title={t('appearance.title')}
        detail={t(`appearance.${appearance}`)}
        onPress={() => openSheet(AppearanceSheet)}
      />
      <ListRow icon={Ruler} color="friendly" title={t('units.title')} detail={t('units.metric')} />
    </Section>
  );
}
