import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components/Screen';
import { ReminderSwitches } from '../../reminders';

export function RemindersScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('reminders')}>
      <ReminderSwitches />
    </Screen>
  );
}
