import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLoweredTarget } from '../features/fasting';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { useMembershipUpkeep } from '../features/membership';
import { useReminderTaps } from '../features/reminders';
import { TAB_NAMES, TabBar } from './TabBar';
import { useBeyondHome } from './useBeyondHome';

const { Navigator, Screen } = createBottomTabNavigator();

const Blank = () => null;

export function Tabs() {
  const tabs = { Home: () => HomeScreen, ...useBeyondHome()?.OTHER_TABS };
  useLoweredTarget();
  useMembershipUpkeep();
  useReminderTaps();
  return (
    <Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TAB_NAMES.map((name) => (
        <Screen key={name} name={name} getComponent={() => tabs[name]?.() ?? Blank} />
      ))}
    </Navigator>
  );
}
