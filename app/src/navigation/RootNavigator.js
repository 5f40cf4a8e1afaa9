import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { navigationRef } from '@/shared/navigationRef';
import { closeSheets } from '@/shared/overlays';
import { SheetHost } from '@/shared/overlays/SheetHost';
import { dropToastAction } from '@/shared/overlays/toasts';
import { useTheme } from '@/shared/theme';
import { ROUTES_BY_STAGE } from './routes';
import { useStage } from './useStage';

const { Navigator, Screen } = createNativeStackNavigator();

// The widgets open demilune://fasting. Other screens take records, which do not belong in a URL.
const LINKING = {
  enabled: Platform.OS !== 'web',
  prefixes: ['demilune://'],
  // The default gives up on the link after 150 ms, which a cold start can outlast.
  getInitialURL: () => Linking.getInitialURL(),
  config: { screens: { Tabs: { screens: { Fasting: 'fasting' } } } },
};

export function RootNavigator() {
  const stage = useStage();
  const { colors, scheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, ...colors, primary: colors.accent },
  };

  // Nothing opened for one account may act on the next.
  useEffect(
    () => () => {
      closeSheets();
      dropToastAction();
    },
    [stage],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={LINKING}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>
        <Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(ROUTES_BY_STAGE[stage]).map(([name, load]) => (
            <Screen key={name} name={name} navigationKey={stage} getComponent={load} />
          ))}
        </Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
