import { StyledProvider } from '@gluestack-style/react';
import { createContext, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { deviceValue } from '@/storage';
import { setSystemColorScheme } from './systemColorScheme';
import { palettes, radius, space } from './tokens';

const THEMES = {
  dark: { scheme: 'dark', colors: palettes.dark },
  light: { scheme: 'light', colors: palettes.light },
};

// gluestack's stock config costs 180 ms at start, and the controls need only our own tokens.
const GLUESTACK_CONFIG = { aliases: {}, tokens: { space, radii: radius } };

const ThemeContext = createContext(THEMES.dark);

export function ThemeProvider({ children }) {
  const chosen = deviceValue('appearance').use();
  const systemScheme = useColorScheme();
  useEffect(() => {
    setSystemColorScheme(THEMES[chosen]?.scheme);
  }, [chosen]);
  return (
    <ThemeContext value={THEMES[chosen] ?? THEMES[systemScheme] ?? THEMES.light}>
      <StyledProvider config={GLUESTACK_CONFIG}>{children}</StyledProvider>
    </ThemeContext>
  );
}

/** Gives `{ scheme, colors }`. */
export const useTheme = () => use(ThemeContext);

/** Turns `(colors) => styles` into a hook. Each theme's sheet is built once. */
export function themedStyles(describe) {
  const sheets = {};
  const sheetFor = ({ scheme, colors }) => (sheets[scheme] ??= StyleSheet.create(describe(colors)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
