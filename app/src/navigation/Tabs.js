import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLoweredTarget } from '../features/fasting';
import { useMembershipUpkeep } from '../features/membership';
import { useReminderTaps } from '../features/reminders';
import { TABS } from './routes';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

export function Tabs() {
  useLoweredTarget();
  useMembershipUpkeep();
  useReminderTaps();
  return (
    <Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.entries(TABS).map(([name, load]) => (
        <Screen key={name} name={name} getComponent={load} />
      ))}
    </Navigator>
  );
}
