import { StyleSheet, View } from 'react-native';
import { SheetFrame } from '../components/SheetFrame';
import { titleIdOf, topSheetId, useSheets } from './sheets';
import { useSpareFrame } from './useSpareFrame';

/**
 * Draws the open sheets over `children`. Only the top layer can be touched, focused or read out.
 * `BottomSheetModal` would leave the rest open to a screen reader, and its portal passes on a render
 * one effect late, so a controlled field would flicker back to its old text at each keystroke.
 */
export function SheetHost({ children }) {
  const openIds = useSheets((state) => state.sheets).map(({ id }) => id);
  const topId = useSheets(topSheetId);
  const spareId = useSpareFrame();
  const dialog = (id) => ({
    role: 'dialog',
    'aria-labelledby': titleIdOf(id),
    'aria-modal': id === topId,
  });
  return (
    <>
      <Layer covered={Boolean(topId)}>{children}</Layer>
      {(spareId ? [spareId] : openIds).map((id) => (
        <Layer key={id} covered={id !== topId} {...(spareId ? { style: UNSEEN } : dialog(id))}>
          <SheetFrame id={id} />
        </Layer>
      ))}
    </>
  );
}

const UNSEEN = { opacity: 0 };
// In a StyleSheet it becomes a CSS rule on every descendant, and a browser restyles them all.
const UNTOUCHABLE = { pointerEvents: 'none' };

// If a phone could flatten an uncovered layer, each sheet would detach every native screen under it.
const Layer = ({ covered, style, ...props }) => (
  <View
    collapsable={false}
    aria-hidden={covered}
    inert={covered}
    style={[StyleSheet.absoluteFill, covered && UNTOUCHABLE, style]}
    {...props}
  />
);
