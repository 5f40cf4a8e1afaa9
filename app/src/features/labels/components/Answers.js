import { applyEdits } from '@demilune/core/labels';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Stack } from '@/shared/components/Stack';

const ABOUT_MISSING_PRINT = ['end', 'start', 'gap'];

/**
 * The buttons that settle a question about `text`. `onAnswer` is given the text as it then reads.
 * Where print may be missing, the cautious way on comes first.
 */
export function Answers({ question, text, small, onAnswer, onAddPhoto, onEdit }) {
  const { t } = useTranslation('labels');
  const { kind, read, answers } = question;
  const [yes, no] = ['yes', 'no'].map(
    (answer) =>
      answers[answer] && {
        label: t(`questions.${kind}.${answer}`, { read }),
        onPress: () => onAnswer(applyEdits(text, answers[answer])),
      },
  );
  const edit = onEdit && { label: t('result.correct'), onPress: onEdit };
  const addPhoto = onAddPhoto && { label: t('questions.addPhoto'), onPress: onAddPhoto };
  const actions = ABOUT_MISSING_PRINT.includes(kind) ? [addPhoto ?? edit, yes] : [yes, no ?? edit];
  return (
    <Stack gap="sm">
      {actions.filter(Boolean).map((action, rank) => (
        <Button
          key={action.label}
          small={small}
          kind={rank === 0 && !small ? 'primary' : 'secondary'}
          {...action}
        />
      ))}
    </Stack>
  );
}
