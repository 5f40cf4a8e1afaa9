import { openSettings } from 'expo-linking';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { notifications } from '@/services/notifications';
import { Button } from '@/shared/components/Button';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { askForExactAlarms } from '../permissions';

function ExactAlarmsRow() {
  const { t } = useTranslation('reminders');
  return (
    <ListCard>
      <ListRow
        icon={AlarmClock}
        title={t('exact.title')}
        detail={t('exact.detail')}
        onPress={askForExactAlarms}
      />
    </ListCard>
  );
}

/** Says why reminders would arrive late or not at all, with the way to change that. */
export function PermissionNotice() {
  const { t } = useTranslation('reminders');
  const [access, ask] = useNotificationPermission();
  if (!access) return null;
  if (access === 'granted') return notifications.needsExactAlarms() && <ExactAlarmsRow />;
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
