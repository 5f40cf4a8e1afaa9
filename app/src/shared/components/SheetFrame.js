import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { useScrollToFocusedField } from '../hooks/useScrollToFocusedField';
import { SheetContext, useSheets } from '../overlays/sheets';
import { Toast } from '../overlays/Toast';
import { radius, space, themedStyles } from '../theme';
import { isAccidentalTap } from './doubleTap';
import { IconButton } from './IconButton';
import { AboveKeyboard } from './keyboard';
import { Row, Stack } from './Stack';
import { Text } from './Text';

// The library hides what overflows, and a browser would scroll that to a field that takes focus
// mid-slide. So there the sheet is detached from that container, and clipped by ours.
const IN_BROWSER = Platform.OS === 'web';
const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const SETTLED_MS = SLIDE.duration + 100;

const DismissContext = createContext(null);

// When the keyboard leaves less room than a sheet needs, the library skips the move to the very
// top, and keeps the content from scrolling until the sheet is there.
function refit(panel) {
  panel.snapToIndex(0);
  return new Promise((resolve) => setTimeout(resolve, SETTLED_MS));
}

/** The sliding panel, its backdrop and its title. */
export function SheetFrame({ title, caption, blocksSwipe, onDismiss, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { id, close } = use(SheetContext);
  const panel = useRef(null);
  const scroller = useScrollToFocusedField(() => refit(panel.current));

  return (
    <GestureHandlerRootView style={styles.root}>
      <CloseHandler panel={panel} onDismiss={onDismiss} />
      <AboveKeyboard style={styles.fill}>
        <View role="dialog" aria-label={title} aria-modal style={styles.fill}>
          <Toast sheetId={id} style={[styles.toast, { top: insets.top }]} />
          <View style={styles.fill}>
            <DismissContext value={onDismiss}>
              <BottomSheet
                ref={panel}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animationConfigs={SLIDE}
                enablePanDownToClose={!blocksSwipe}
                topInset={insets.top + space.lg}
                detached={IN_BROWSER}
                enableOverDrag={false}
                backdropComponent={Backdrop}
                backgroundComponent={Background}
                handleComponent={Handle}
                onClose={() => close()}
              >
                <BottomSheetScrollView
                  ref={scroller}
                  keyboardShouldPersistTaps="handled"
                  showsVerticalScrollIndicator={false}
                >
                  <Stack
                    gap="md"
                    style={[styles.content, { paddingBottom: insets.bottom + space.md }]}
                  >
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
            </DismissContext>
          </View>
        </View>
      </AboveKeyboard>
    </GestureHandlerRootView>
  );
}

/** Answers the back button, and once the sheet is closed slides its `panel` away. */
function CloseHandler({ panel, onDismiss }) {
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

// The library's own press would close the sheet without asking about what she has typed.
function Backdrop({ style, ...props }) {
  const styles = useStyles();
  const onDismiss = use(DismissContext);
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
        onPress={(event) => isAccidentalTap(event) || onDismiss()}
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
  close: { alignSelf: 'flex-start' },
  content: { paddingHorizontal: space.md },
}));
