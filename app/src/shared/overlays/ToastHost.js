import { memo, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardIsUp } from '../components/keyboard';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radius, size, space, themedStyles, withAlpha } from '../theme';
import { useSheets } from './sheets';
import { hideToast, useToast } from './toasts';

const SHOWN_MS = 6000;
const ABOVE_ADD_BUTTON = 148;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  const overSheet = useSheets(({ sheets }) => sheets.some(({ closing }) => !closing));
  const keyboardIsUp = useKeyboardIsUp();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const place =
    overSheet || keyboardIsUp
      ? { top: insets.top + space.sm }
      : { bottom: insets.bottom + ABOVE_ADD_BUTTON };
  return (
    <View role="status" style={[styles.toast, place]}>
      <Words {...toast} />
    </View>
  );
}

const Words = memo(function Words({ message, action }) {
  const styles = useStyles();
  const act = () => {
    hideToast();
    return action.onPress();
  };
  return (
    <>
      <View style={styles.message}>
        <Text variant="smallStrong" color="background">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="strong" color="background" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.text,
    boxShadow: `0 8px 24px ${withAlpha(colors.scrim, 0.3)}`,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, padding: space.md, pointerEvents: 'none' },
  action: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
