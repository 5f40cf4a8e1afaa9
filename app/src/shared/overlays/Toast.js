import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radius, size, space, themedStyles } from '../theme';
import { topSheetId, useSheets } from './sheets';
import { hideToast, useToast } from './toasts';

/**
 * The toast, in the sheet `sheetId` or else on a screen, while that is on top. It takes up room in
 * the layout, so it covers nothing. gluestack's toast can only float over the window's edge, where
 * it hides the tab bar and a screen's main button.
 */
export function Toast({ sheetId, style }) {
  const styles = useStyles();
  const isOnTop = useSheets((state) => topSheetId(state) === sheetId);
  const toast = useToast((state) => isOnTop && state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, toast.hidesAt - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const runAction = () => {
    hideToast();
    return action.onPress();
  };
  return (
    <View role="status" style={[styles.toast, style]}>
      <Text
        variant="smallStrong"
        color="background"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text
            variant="strong"
            color="background"
            maxFontSizeMultiplier={1.5}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const FocusedScreenToast = (props) => useIsFocused() && <Toast {...props} />;

// The screen that reports a crash is outside the navigator.
export const ScreenToast = (props) =>
  use(NavigationContext) ? <FocusedScreenToast {...props} /> : <Toast {...props} />;

const useStyles = themedStyles((colors) => ({
  toast: {
    minHeight: size.button,
    marginHorizontal: space.md,
    marginVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
  action: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
