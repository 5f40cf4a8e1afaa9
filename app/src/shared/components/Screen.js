import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../theme';
import { AboveKeyboard, useFieldInView } from './keyboard';
import { BackHeader, TabHeader } from './ScreenHeader';

/**
 * Owns a screen's safe area, keyboard, header and scrolling. A `tab` has a large title, a `bare`
 * screen no header, and any other a back button. `footer` stays at the bottom. Turn `scrolls` off
 * for a screen that brings its own list.
 */
export function Screen({ tab, bare, scrolls = true, footer, contentStyle, children, ...header }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scroller = useFieldInView();
  const Header = tab ? TabHeader : BackHeader;
  return (
    <AboveKeyboard style={styles.screen}>
      <View
        style={[styles.fill, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}
      >
        {!bare && <Header {...header} />}
        {scrolls ? (
          <ScrollView
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  footer: { gap: space.sm, padding: space.md, paddingTop: space.sm },
}));
