import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/shared/components/ListRow';

export function PrivacyLink() {
  const { t } = useTranslation('onboarding');
  const { navigate } = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon={ShieldCheck}
        color="friendly"
        title={t('privacy.title')}
        detail={t('privacy.detail')}
        onPress={() => navigate('Privacy')}
      />
    </ListCard>
  );
}
