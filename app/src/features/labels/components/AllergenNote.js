import { useTranslation } from 'react-i18next';
import { Text } from '@/shared/components/Text';

export function AllergenNote() {
  const { t } = useTranslation('labels');
  return (
    <Text variant="small" color="secondary" align="center">
      {t('noAllergenCheck')}
    </Text>
  );
}
