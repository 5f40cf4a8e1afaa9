import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { memo, use, useEffect, useRef, useState } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { confirmDiscard } from '../overlays';
import { closeSheet, removeSheet, SheetContext, sheetWithId, useSheets } from '../overlays/sheets';
import { Toast } from '../overlays/Toast';
import { radius, space, themedStyles } from '../theme';
import { isAccidentalTap } from './doubleTap';
import { AboveKeyboard } from './keyboard';

// The library hides what overflows, and a browser would scroll that to a field that takes focus
// mid-slide. So there the sheet is detached from that container, and clipped by ours.
const IN_BROWSER = Platform.OS === 'web';
const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const SETTLED_MS = SLIDE.duration + 100;

/**
 * The sliding panel and backdrop of the sheet `id`. It can be mounted before that sheet is opened,
 * since the library keeps it off the screen until there is content to measure.
 */
export const SheetFrame = memo(function SheetFrame({ id }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panel = useRef(null);
  const [edited, setEdited] = useState(false);

  async function dismiss() {
    if (!edited || (await confirmDiscard())) closeSheet(id);
  }

  // When the keyboard leaves less room than a sheet needs, the library skips the move to the very
  // top, and keeps the content from scrolling until the sheet is there.
  function refit() {
    panel.current.snapToIndex(0);
    return new Promise((resolve) => setTimeout(resolve, SETTLED_MS));
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <AboveKeyboard style={styles.fill}>
        <Toast sheetId={id} style={[styles.toast, { top: insets.top }]} />
        <View style={styles.fill}>
          <SheetContext value={{ id, dismiss, refit, setEdited }}>
            <BottomSheet
              ref={panel}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={SLIDE}
              enablePanDownToClose={!edited}
              topInset={insets.top + space.lg}
              detached={IN_BROWSER}
              enableOverDrag={false}
              backdropComponent={Backdrop}
              backgroundComponent={Background}
              handleComponent={Handle}
              onClose={() => closeSheet(id)}
            >
              <Content panel={panel} />
            </BottomSheet>
          </SheetContext>
        </View>
      </AboveKeyboard>
    </GestureHandlerRootView>
  );
});

/** Draws the sheet and answers the back button. Once it is closed, slides its `panel` away. */
function Content({ panel }) {
  const { id, dismiss } = use(SheetContext);
  const { content, closing } = useSheets((state) => sheetWithId(id, state)) ?? {};
  useBackButton(dismiss, Boolean(content) && !closing);

  useEffect(() => {
    if (!closing) return undefined;
    panel.current.forceClose();
    const timer = setTimeout(() => removeSheet(id), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [closing, id, panel]);

  return content;
}

// The library's own press would close the sheet without asking about what she has typed.
function Backdrop({ style, ...props }) {
  const styles = useStyles();
  const { dismiss } = use(SheetContext);
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[style, styles.backdrop]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={(event) => isAccidentalTap(event) || dismiss()}
        style={styles.fill}
      />
    </BottomSheetBackdrop>
  );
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
  // It reaches up behind a toast.
  backdrop: { top: '-100%', backgroundColor: colors.scrim },
  toast: { zIndex: 1 },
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
}));
