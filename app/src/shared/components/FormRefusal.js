import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';

/** For beside the Save of a long form, where the field that was refused may be out of sight. */
export function FormRefusal({ form }) {
  const { t } = useTranslation();
  if (useStore(form.store, ({ isValid }) => isValid)) return null;
  return (
    <Text variant="smallStrong" color="caution" align="center">
      {t('checkFields')}
    </Text>
  );
}
