import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreSession, useSession } from '@/features/account';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorBoundary, FailureScreen } from '@/shared/components/ErrorBoundary';
import { KeyboardProvider } from '@/shared/components/keyboard';
import { problemMessage } from '@/shared/copy';
import { fontFiles, size, themedStyles, ThemeProvider, useTheme } from '@/shared/theme';

/** The whole app. `children` are drawn over it. */
export const App = ({ children }) => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <KeyboardProvider>
      <ThemeProvider>
        <Window>{children}</Window>
      </ThemeProvider>
    </KeyboardProvider>
  </SafeAreaProvider>
);

function Window({ children }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const status = useSession((session) => session.status);
  const problem = useSession((session) => session.problem);
  const ready = status !== 'starting' && Boolean(fontsLoaded || fontError);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <View style={styles.window}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {ready && (
        <>
          <View role="main" style={styles.column}>
            <ErrorBoundary>
              {status === 'failed' ? (
                <FailureScreen message={problemMessage(problem)} onRetry={restoreSession} />
              ) : (
                <RootNavigator />
              )}
            </ErrorBoundary>
          </View>
          {children}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden' },
}));
