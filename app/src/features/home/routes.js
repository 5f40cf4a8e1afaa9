export const homeTab = () => require('./screens/HomeScreen').HomeScreen;
