import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenToast } from '../overlays/Toast';
import { size, space, themedStyles } from '../theme';
import { AboveKeyboard, ScrollViewWithFooter } from './keyboard';
import { BackHeader, TabHeader } from './ScreenHeader';

const FLOATING_BUTTON_ROOM = size.button + 2 * space.md;

/**
 * Owns a screen's safe area, keyboard, header, scrolling and toast. A `tab` has a large title, a
 * `bare` screen no header, and any other a back button. `footer` stays at the bottom, and the
 * content scrolls clear of a `floatingButton`. Turn `scrolls` off for a screen with its own list.
 */
export function Screen({
  tab,
  bare,
  scrolls = true,
  footer,
  floatingButton,
  contentStyle,
  children,
  ...header
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Header = tab ? TabHeader : BackHeader;
  const Frame = scrolls ? View : AboveKeyboard;
  const bottom = (
    <View style={styles.bottom}>
      <ScreenToast style={floatingButton && styles.besideButton} />
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
  return (
    <Frame style={styles.screen}>
      <View
        style={[styles.fill, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}
      >
        {!bare && <Header {...header} />}
        {scrolls ? (
          <ScrollViewWithFooter
            footer={bottom}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[
              styles.content,
              floatingButton && styles.aboveButton,
              contentStyle,
            ]}
          >
            {children}
          </ScrollViewWithFooter>
        ) : (
          <>
            <View style={[styles.fill, contentStyle]}>{children}</View>
            {bottom}
          </>
        )}
        {floatingButton}
      </View>
    </Frame>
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
  aboveButton: { paddingBottom: FLOATING_BUTTON_ROOM },
  besideButton: { marginRight: FLOATING_BUTTON_ROOM - space.xs, marginBottom: space.md },
  bottom: { backgroundColor: colors.background },
  footer: { gap: space.sm, padding: space.md, paddingTop: space.sm },
}));
