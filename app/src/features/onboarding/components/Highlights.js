import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import MoonStar from 'lucide-react-native/icons/moon-star';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/shared/components/ListRow';

/** What she is setting up, and the way to read what becomes of her answers. */
export function Highlights() {
  const { t } = useTranslation('onboarding');
  const { navigate } = useNavigation();
  const wordsFor = (name) => t(`highlights.${name}`, { returnObjects: true });
  return (
    <ListCard>
      <ListRow icon={Camera} color="calories" {...wordsFor('meals')} />
      <ListRow icon={ScanSearch} color="caution" {...wordsFor('labels')} />
      <ListRow icon={MoonStar} {...wordsFor('fasting')} />
      <ListRow
        icon={ShieldCheck}
        color="friendly"
        {...wordsFor('privacy')}
        onPress={() => navigate('Privacy')}
      />
    </ListCard>
  );
}
