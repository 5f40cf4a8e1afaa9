import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { notifications } from '@/services/notifications';

/** Opens Fasting when she taps a reminder. */
export function useReminderTaps() {
  const navigation = useNavigation();
  useEffect(
    () =>
      notifications.onTap(() => navigation.navigate('Tabs', { screen: 'Fasting' }, { pop: true })),
    [navigation],
  );
}
