import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/components/IconButton';

export function HistoryButton() {
  const { t } = useTranslation('labels');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={History}
      label={t('history.title')}
      onPress={() => navigation.navigate('ScanHistory', undefined, { pop: true })}
    />
  );
}
