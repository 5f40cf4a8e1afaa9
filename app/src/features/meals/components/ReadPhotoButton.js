import { isProblem } from '@demilune/core/problems';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useAiProvider } from '@/features/ai';
import { AllowanceLine } from '@/features/membership';
import { Button } from '@/shared/components/Button';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';

/** Has a meal's photo read, or read again after its `request`, wherever that could help. */
export function ReadPhotoButton({ request, onPress }) {
  const { t } = useTranslation('meals');
  const hasNoModel = useAiProvider() === null;
  if (hasNoModel || isProblem(request?.problem, 'noFood', 'aiUnavailable')) return null;

  const isLate = request?.status === 'late';
  const label = request?.problem ? 'actions.retry' : 'camera.read';
  return (
    <Stack gap="xs">
      {(!isLate || request.problem) && (
        <Button
          small
          kind="secondary"
          icon={request?.problem ? RotateCw : Sparkles}
          label={t(request?.status === 'waiting' ? 'camera.reading' : label)}
          disabled={request?.isActive}
          onPress={onPress}
        />
      )}
      {isLate && (
        <Text variant="small" color="secondary">
          {t('ai:late')}
        </Text>
      )}
      {!request && <AllowanceLine />}
    </Stack>
  );
}
