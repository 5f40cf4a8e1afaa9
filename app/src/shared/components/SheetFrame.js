import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { SheetContext, useSheets } from '../overlays/sheets';
import { radius, space, themedStyles, withAlpha } from '../theme';
import { IconButton } from './IconButton';
import { AboveKeyboard, useFieldInView } from './keyboard';
import { Row, Stack } from './Stack';
import { Text } from './Text';

// The library hides what overflows, and a browser would scroll that to a field that takes focus
// mid-slide. So there the sheet is detached from that container, and clipped by ours.
const IN_BROWSER = Platform.OS === 'web';
const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const SETTLED_MS = SLIDE.duration + 100;

// When the keyboard leaves less room than a sheet needs, the library skips the move to the very
// top, and keeps the content from scrolling until the sheet is there.
function refit(panel) {
  panel.snapToIndex(0);
  return new Promise((resolve) => setTimeout(resolve, SETTLED_MS));
}

/** The sliding panel, its backdrop and its title. A `pinned` one cannot be swiped away. */
export function SheetFrame({ title, caption, pinned, onDismiss, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { close } = use(SheetContext);
  const panel = useRef(null);
  const scroller = useFieldInView(() => refit(panel.current));
  const position = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: position.get() + 1 }));

  return (
    <GestureHandlerRootView style={styles.root}>
      <WayOut panel={panel} onDismiss={onDismiss} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fade]} />
      <AboveKeyboard style={styles.fill}>
        <View role="dialog" aria-label={title} aria-modal style={styles.fill}>
          <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.fill} />
          <BottomSheet
            ref={panel}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={position}
            animationConfigs={SLIDE}
            enablePanDownToClose={!pinned}
            topInset={insets.top + space.lg}
            detached={IN_BROWSER}
            enableOverDrag={false}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={() => close()}
          >
            <BottomSheetScrollView
              ref={scroller}
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
            >
              <Stack gap="md" style={[styles.content, { paddingBottom: insets.bottom + space.md }]}>
                <Row>
                  <Stack fill>
                    <Text variant="title" role="heading">
                      {title}
                    </Text>
                    {caption}
                  </Stack>
                  <IconButton
                    plain
                    icon={X}
                    label={t('actions.close')}
                    onPress={onDismiss}
                    style={styles.close}
                  />
                </Row>
                {children}
              </Stack>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </AboveKeyboard>
    </GestureHandlerRootView>
  );
}

/** Answers the back button, and once the sheet is closed slides its `panel` away. */
function WayOut({ panel, onDismiss }) {
  const { id, remove } = use(SheetContext);
  const open = useSheets(({ sheets }) => sheets.some((sheet) => sheet.id === id && !sheet.closing));
  useBackButton(onDismiss, open);
  useEffect(() => {
    if (open) return undefined;
    panel.current.forceClose();
    const timer = setTimeout(remove, SLIDE.duration);
    return () => clearTimeout(timer);
  }, [open, panel, remove]);
  return null;
}

function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  root: { flex: 1, overflow: IN_BROWSER ? 'clip' : 'hidden' },
  backdrop: { backgroundColor: withAlpha(colors.scrim, 0.6) },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.faint,
  },
  close: { alignSelf: 'flex-start' },
  content: { paddingHorizontal: space.md },
}));
