import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { askForAiConsent, useAiProvider, useHasAiConsent } from '@/features/ai';
import { ListRow } from '@/shared/components/ListRow';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { saveSettings } from '@/storage';
import { Section } from './Section';

export function DataSection() {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigation();
  const agreed = useHasAiConsent();
  const provider = useAiProvider();
  return (
    <Section title={t('sections.data')}>
      <SwitchRow
        icon={WandSparkles}
        title={t('ai.title')}
        detail={t(provider ? 'ai.provider' : 'ai.detail', { provider })}
        value={agreed}
        onChange={(on) =>
          on ? askForAiConsent() : saveSettings({ profile: { aiConsent: false } })
        }
      />
      <ListRow
        icon={Download}
        color="friendly"
        title={t('import.title')}
        detail={t('import.detail')}
        onPress={() => navigate('Import')}
      />
      <ListRow
        icon={Upload}
        color="water"
        title={t('export.title')}
        detail={t('export.detail')}
        onPress={() => navigate('Export')}
      />
    </Section>
  );
}
