import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from './Section';

const PAGES = {
  Privacy: { icon: ShieldCheck, color: 'friendly' },
  Terms: { icon: FileText, color: 'secondary' },
  Credits: { icon: Heart, color: 'cycle' },
};

export function AboutSection() {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigation();
  return (
    <Section title={t('sections.about', { version: Constants.expoConfig.version })}>
      <ListRow icon={BookOpen} title={t('sources')} onPress={() => navigate('Sources')} />
      {Object.entries(PAGES).map(([name, look]) => (
        <ListRow
          key={name}
          {...look}
          title={t(`legal.${name}.title`)}
          onPress={() => navigate(name)}
        />
      ))}
    </Section>
  );
}
