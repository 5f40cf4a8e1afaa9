import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/overlays';
import { useToday } from '@/storage';
import { AddingSteps } from '../components/AddingSteps';
import { WidgetPreviews } from '../components/WidgetPreviews';
import { homeScreen } from '../homeScreen';

export function WidgetGuideScreen() {
  const { t } = useTranslation('widgets');
  const hasWindow = useToday((today) => Boolean(today.fasting.window));

  async function pin() {
    if (!(await homeScreen.pin())) showToast(t('guide.cannotPin'));
  }

  return (
    <Screen
      title={t('guide.title')}
      footer={homeScreen.pin && <Button icon={Plus} label={t('guide.pin')} onPress={pin} />}
    >
      <Stack gap="xs">
        <Text variant="title">{t('guide.heading')}</Text>
        <Text color="secondary">{hasWindow ? t('guide.intro') : t('guide.introNoWindow')}</Text>
      </Stack>
      <WidgetPreviews />
      <AddingSteps />
      <Notice icon={EyeOff} text={t('guide.discreet')} />
    </Screen>
  );
}
