import Download from 'lucide-react-native/icons/download';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components/ListRow';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { saveSettings, useToday } from '@/storage';
import { shareExport } from '../export/shareExport';
import { Section } from './Section';

export function DataSection() {
  const { t } = useTranslation('settings');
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
        onPress={() => shareExport()}
      />
    </Section>
  );
}
