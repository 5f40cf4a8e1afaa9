import Camera from 'lucide-react-native/icons/camera';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ManualEntryButton } from '@/features/membership';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { saveSettings } from '@/storage';

const SENT = [
  { name: 'photos', icon: Camera, color: 'calories' },
  { name: 'fridge', icon: Refrigerator, color: 'water' },
  { name: 'suggestion', icon: Sparkles, color: 'accent' },
];

/** `provider` is who runs the model, or null while there is none and only labels are read. */
export function ConsentSheet({ purpose, provider, close }) {
  const { t } = useTranslation('ai');

  async function agree() {
    await saveSettings({ profile: { aiConsent: true, aiProvider: provider } });
    close('granted');
  }

  return (
    <Sheet title={t('consent.title')}>
      {provider ? (
        <Stack gap="xs">
          <Text color="secondary">{t('consent.provider', { provider })}</Text>
          <Stack>
            {SENT.map(({ name, ...tile }) => (
              <ListRow
                key={name}
                title={t(`consent.${name}.title`)}
                detail={t(`consent.${name}.detail`)}
                {...tile}
              />
            ))}
          </Stack>
          <Notice icon={ShieldCheck} color="friendly" text={t('consent.never')} />
        </Stack>
      ) : (
        <Text color="secondary">{t('consent.ownServer')}</Text>
      )}
      <Stack gap="sm">
        <Button label={t('consent.agree')} onPress={agree} />
        <ManualEntryButton purpose={purpose} onAnswer={close} />
        <Text variant="small" color="secondary" align="center">
          {t('consent.withdraw')}
        </Text>
      </Stack>
    </Sheet>
  );
}
