const legalScreen = () => require('./screens/LegalScreen').LegalScreen;

export const legalRoutes = { Privacy: legalScreen, Terms: legalScreen };

export const settingsRoutes = {
  Settings: () => require('./screens/SettingsScreen').SettingsScreen,
  Profile: () => require('./screens/ProfileScreen').ProfileScreen,
  Goals: () => require('./screens/GoalsScreen').GoalsScreen,
  CycleSettings: () => require('./screens/CycleSettingsScreen').CycleSettingsScreen,
  Credits: legalScreen,
  Reminders: () => require('./screens/RemindersScreen').RemindersScreen,
};
