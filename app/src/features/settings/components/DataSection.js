import Download from 'lucide-react-native/icons/download';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { askForAiConsent, useAiProvider, useHasAiConsent } from '@/features/ai';
import { ListRow } from '@/shared/components/ListRow';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { saveSettings } from '@/storage';
import { shareExport } from '../export/shareExport';
import { Section } from './Section';

export function DataSection() {
  const { t } = useTranslation('settings');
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
        color="water"
        title={t('export.title')}
        detail={t('export.detail')}
        onPress={() => shareExport()}
      />
    </Section>
  );
}
