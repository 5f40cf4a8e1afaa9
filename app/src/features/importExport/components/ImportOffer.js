import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Notice, NoticeButton } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { accountValue, useToday } from '@/storage';

const offeredOn = accountValue('importOfferDate');

/** On Home for the day on which she finished onboarding, until she answers it. */
export function ImportOffer() {
  const { t } = useTranslation('importExport');
  const { navigate } = useNavigation();
  const date = useToday((today) => today.date);
  if (offeredOn.use() !== date) return null;

  const dismiss = () => offeredOn.set(null);
  function accept() {
    navigate('Import');
    return dismiss();
  }
  return (
    <Notice icon={Download} text={t('offer.text')}>
      <Row wrap>
        <NoticeButton label={t('offer.accept')} onPress={accept} />
        <NoticeButton label={t('actions.notNow')} onPress={dismiss} />
      </Row>
    </Notice>
  );
}
