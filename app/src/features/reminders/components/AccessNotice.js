import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { useAccess } from '../hooks/useAccess';

/** Says why no reminder would arrive, with the way to change that. */
export function AccessNotice() {
  const { t } = useTranslation('reminders');
  const [access, ask] = useAccess();
  if (!access || access === 'granted') return null;
  if (access === 'unavailable') return <Notice icon={Smartphone} text={t('access.unavailable')} />;
  return (
    <Notice icon={BellOff} color="caution" text={t(`access.${access}`)}>
      {access === 'askable' ? (
        <Button small label={t('access.allow')} onPress={ask} />
      ) : (
        <Button small label={t('access.openSettings')} onPress={openSettings} />
      )}
    </Notice>
  );
}
