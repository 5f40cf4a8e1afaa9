import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { signOut } from '@/features/account';
import { IconButton } from '@/shared/components/IconButton';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Screen } from '@/shared/components/Screen';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { space } from '@/shared/theme';

/** One page of onboarding: how far she is, and the way back. */
export function StepFrame({ step, steps, onBack, footer, children }) {
  const { t } = useTranslation('onboarding');
  const isFirst = step === 1;
  useBackButton(onBack, !isFirst);
  return (
    <Screen bare footer={footer} contentStyle={styles.content}>
      <Row gap="md">
        {isFirst ? (
          <IconButton icon={LogOut} label={t('signOut')} onPress={signOut} />
        ) : (
          <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={onBack} />
        )}
        <Stack fill>
          <ProgressBar progress={step / steps} label={t('progress', { step, steps })} />
        </Stack>
        <Text variant="smallStrong" color="secondary" aria-hidden>{`${step} / ${steps}`}</Text>
      </Row>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.md },
});
