import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { doneFeedback } from '@/services/haptics';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space } from '@/shared/theme';
import { useAllowance } from '../hooks/useAllowance';
import { Emblem } from './Emblem';
import { PlanCard } from './PlanCard';

export function Welcome({ onContinue }) {
  const { t } = useTranslation('membership');
  const { limit } = useAllowance();
  useEffect(() => {
    doneFeedback();
  }, []);

  return (
    <Screen closes footer={<Button label={t('actions.continue')} onPress={onContinue} />}>
      <Stack gap="sm" align="center" justify="center" style={styles.greeting}>
        <Emblem size={176} />
        <Text variant="display" role="heading" align="center" aria-live="polite">
          {t('welcome.title')}
        </Text>
        <Text color="secondary" align="center">
          {t('welcome.body', { limit })}
        </Text>
      </Stack>
      <PlanCard>
        <Text variant="small" color="secondary">
          {t('welcome.manage')}
        </Text>
      </PlanCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.lg },
});
