import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAiProvider } from '@/features/ai';
import { AllowanceLine } from '@/features/membership';
import { Button } from '@/shared/components/Button';
import { ProblemNotice } from '@/shared/components/Notice';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { askAboutText, useTextRequests } from '../askAboutText';

// Their usual words speak of a photo.
const REWORDED = ['noFood', 'unreadable'];

/** Offers to send her words to the model, if the server has one, and says how that is going. */
export function AskAiButton({ text }) {
  const { t } = useTranslation('meals');
  const provider = useAiProvider();
  const request = useTextRequests().findLast(({ input }) => input.text === text);
  if (!provider || request?.answer) return null;

  function ask() {
    Keyboard.dismiss();
    return askAboutText(text);
  }

  const problem = request?.isActive ? undefined : request?.problem;
  return (
    <Stack gap="sm">
      <ProblemNotice
        problem={problem}
        {...(REWORDED.includes(problem?.kind) && { text: t('askAi.unknown') })}
      />
      <Button
        small
        kind="secondary"
        icon={Sparkles}
        label={t('askAi.ask')}
        disabled={request?.isActive}
        onPress={ask}
      />
      {request?.status === 'late' ? (
        <Text variant="small" color="secondary">
          {t('ai:late')}
        </Text>
      ) : (
        <AllowanceLine />
      )}
    </Stack>
  );
}
