import { CycleSettingsScreen } from './screens/CycleSettingsScreen';
import { GoalsScreen } from './screens/GoalsScreen';
import { LegalScreen } from './screens/LegalScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { RemindersScreen } from './screens/RemindersScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { SourcesScreen } from './screens/SourcesScreen';

const legalScreen = () => LegalScreen;

export const legalRoutes = {
  Privacy: legalScreen,
  Terms: legalScreen,
  Sources: () => SourcesScreen,
};

export const settingsRoutes = {
  Settings: () => SettingsScreen,
  Profile: () => ProfileScreen,
  Goals: () => GoalsScreen,
  CycleSettings: () => CycleSettingsScreen,
  Credits: legalScreen,
  Reminders: () => RemindersScreen,
};
