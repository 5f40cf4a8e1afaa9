import { isBelowHealthyWeight } from '@demilune/core/profile';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components/ListRow';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { confirm } from '@/shared/overlays';
import { saveSettings, useToday } from '@/storage';
import { Section } from './Section';

export function CareSection() {
  const { t } = useTranslation('settings');
  const { profile, kg } = useToday();
  const gentleRow = { icon: HeartHandshake, color: 'friendly', title: t('gentle.title') };

  async function setGentle(gentleMode) {
    const question = {
      title: t('gentle.leaveTitle'),
      body: t('gentle.leaveBody'),
      confirmLabel: t('gentle.leave'),
    };
    if (gentleMode || (await confirm(question))) await saveSettings({ profile: { gentleMode } });
  }

  return (
    <Section title={t('sections.care')}>
      {isBelowHealthyWeight(kg, profile.heightCm) ? (
        <ListRow {...gentleRow} detail={t('gentle.staysOn')} />
      ) : (
        <SwitchRow
          {...gentleRow}
          detail={t('gentle.detail')}
          value={profile.gentleMode}
          onChange={setGentle}
        />
      )}
      <SwitchRow
        icon={EyeOff}
        color="calories"
        title={t('hideNumbers.title')}
        detail={t('hideNumbers.detail')}
        value={profile.hideNumbers}
        onChange={(hideNumbers) => saveSettings({ profile: { hideNumbers } })}
      />
    </Section>
  );
}
