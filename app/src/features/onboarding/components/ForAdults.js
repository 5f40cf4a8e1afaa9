import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/features/account';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';

export function ForAdults({ onBack }) {
  const { t } = useTranslation('onboarding');
  return (
    <Screen bare>
      <EmptyState icon={Sprout} color="friendly" title={t('minor.title')} body={t('minor.body')}>
        <Button label={t('signOut')} onPress={signOut} />
        <Button kind="quiet" label={t('minor.mistyped')} onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}
