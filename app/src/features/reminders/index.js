import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ports } from '../../services/ports';
import { followFasting } from '../widgets';

// Required at first use, which keeps the notifications library off the path to Home.
const scheduling = () => require('./scheduling');

/** Keeps the phone's scheduled reminders true from now on, with or without a screen. */
export const startReminders = () => followFasting((input) => scheduling().rebuildReminders(input));

/** Asks for permission the first time she starts a fast on this phone. It never rejects. */
export const askForReminders = () =>
  scheduling()
    .askOnce()
    .catch((error) => ports.crashReports.report(error));

/** Opens Fasting when she taps a reminder. */
export function useReminderTaps() {
  const navigation = useNavigation();
  useEffect(() => {
    const { notifications } = require('../../services/notifications');
    return notifications.onTap(() =>
      navigation.navigate('Tabs', { screen: 'Fasting' }, { pop: true }),
    );
  }, [navigation]);
}

export function ReminderSwitches() {
  const { ReminderSwitches: Switches } = require('./components/ReminderSwitches');
  return <Switches />;
}
