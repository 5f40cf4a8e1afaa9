import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';

/** One of the judge's questions. With a `lead` sentence it is the main thing on its screen. */
export function QuestionCard({ question: { kind, read, next, guess }, lead, children }) {
  const { t } = useTranslation('labels');
  const say = (part) => t(`questions.${kind}.${part}`, { read, next, guess });
  return (
    <Card glow={lead && 'accent'}>
      <Stack gap="xs">
        <Text variant={lead ? 'title' : 'heading'} role="heading" aria-level={2}>
          {say('title')}
        </Text>
        <Text variant="small" color="secondary">
          {[lead, say('body')].filter(Boolean).join(' ')}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
