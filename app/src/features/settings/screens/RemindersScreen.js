import { useTranslation } from 'react-i18next';
import { ReminderSwitches } from '@/features/reminders';
import { Screen } from '@/shared/components/Screen';

export function RemindersScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('reminders')}>
      <ReminderSwitches />
    </Screen>
  );
}
