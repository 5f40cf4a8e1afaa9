import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';

/** The way to go on without the AI. A suggestion has no manual form, so there it is a plain no. */
export function ManualEntryButton({ purpose, onAnswer, kind = 'secondary', ...props }) {
  const { t } = useTranslation('membership');
  if (!purpose) return null;
  return (
    <Button
      kind={kind}
      label={t(`instead.${purpose}`)}
      onPress={() => onAnswer(purpose === 'suggestion' ? 'declined' : 'manual')}
      {...props}
    />
  );
}
