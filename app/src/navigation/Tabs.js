import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BodyScreen } from '@/features/body';
import { FastingScreen } from '@/features/fasting';
import { HomeScreen } from '@/features/home';
import { RecipesScreen } from '@/features/recipes';
import { useReminderTaps } from '@/features/reminders';
import { WorkoutsScreen } from '@/features/workouts';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

export function Tabs() {
  useReminderTaps();
  return (
    <Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Screen name="Home" component={HomeScreen} />
      <Screen name="Fasting" getComponent={() => FastingScreen} />
      <Screen name="Recipes" getComponent={() => RecipesScreen} />
      <Screen name="Workouts" getComponent={() => WorkoutsScreen} />
      <Screen name="Body" getComponent={() => BodyScreen} />
    </Navigator>
  );
}
