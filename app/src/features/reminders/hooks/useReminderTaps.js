import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { notifications } from '@/services/notifications';

const toTab = (screen) => ['Tabs', { screen }, { pop: true }];

const DESTINATIONS = { weighIn: toTab('Body'), drink: ['Water'], logMeal: ['NewMeal'] };

/** Opens the screen that a reminder is about when she taps it. */
export function useReminderTaps() {
  const navigation = useNavigation();
  useEffect(
    () =>
      notifications.onTap((kind) =>
        navigation.navigate(...(DESTINATIONS[kind] ?? toTab('Fasting'))),
      ),
    [navigation],
  );
}
