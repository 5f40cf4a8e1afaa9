import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { AccountSection } from '@/features/account';
import { useAllowance } from '@/features/membership';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { space } from '@/shared/theme';
import { AboutSection } from '../components/AboutSection';
import { AppSection } from '../components/AppSection';
import { CareSection } from '../components/CareSection';
import { DataSection } from '../components/DataSection';
import { YouSection } from '../components/YouSection';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { subscriber, left, limit } = useAllowance();
  return (
    <Screen title={t('title')}>
      <Card glow="accent" style={{ paddingVertical: space.xs }}>
        <ListRow
          icon={Sparkles}
          title={t('membership.title')}
          detail={t(subscriber ? 'membership.paid' : 'membership.free', { left, limit })}
          onPress={() => navigation.navigate('Membership')}
        />
      </Card>
      <YouSection />
      <CareSection />
      <AppSection />
      <DataSection />
      <AboutSection />
      <AccountSection />
    </Screen>
  );
}
