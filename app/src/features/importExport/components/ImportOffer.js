import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { dismissPrompt, Prompt } from '@/shared/components/Prompt';
import { accountValue, useToday } from '@/storage';

const offeredOn = accountValue('importOfferDate');

/** On Home for the day on which she finished onboarding, until she answers it. */
export function ImportOffer() {
  const { t } = useTranslation('importExport');
  const { navigate } = useNavigation();
  const date = useToday((today) => today.date);
  if (offeredOn.use() !== date) return null;

  function accept() {
    navigate('Import');
    return dismissPrompt('importOffer', date);
  }
  return (
    <Prompt
      name="importOffer"
      occasion={date}
      icon={Download}
      text={t('offer.text')}
      actions={[{ label: t('offer.accept'), onPress: accept }]}
    />
  );
}
