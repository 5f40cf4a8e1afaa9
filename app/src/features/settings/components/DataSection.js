import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../shared/components/ListRow';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { saveSettings, useToday } from '../../../storage';
import { Section } from './Section';

const shareExport = () => require('../export/shareExport').shareExport();

export function DataSection() {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigation();
  const agreed = useToday((today) => today.profile.aiConsent);
  return (
    <Section title={t('sections.data')}>
      <SwitchRow
        icon={WandSparkles}
        title={t('ai.title')}
        detail={t('ai.detail')}
        value={agreed}
        onChange={(aiConsent) => saveSettings({ profile: { aiConsent } })}
      />
      <ListRow
        icon={Download}
        color="water"
        title={t('export.title')}
        detail={t('export.detail')}
        onPress={shareExport}
      />
      <ListRow
        icon={ShieldCheck}
        color="friendly"
        title={t('legal.Privacy.title')}
        onPress={() => navigate('Privacy')}
      />
      <ListRow
        icon={FileText}
        color="secondary"
        title={t('legal.Terms.title')}
        onPress={() => navigate('Terms')}
      />
    </Section>
  );
}
