import { StyleSheet, View } from 'react-native';
import { topSheetId, useSheets } from './sheets';

/**
 * Draws the open sheets over `children`. Only the top layer can be touched, focused or read out.
 * `BottomSheetModal` would leave the rest open to a screen reader, and its portal passes on a render
 * one effect late, so a controlled field would flicker back to its old text at each keystroke.
 */
export function SheetHost({ children }) {
  const sheets = useSheets((state) => state.sheets);
  const topId = useSheets(topSheetId);
  return (
    <>
      <Layer covered={Boolean(topId)}>{children}</Layer>
      {sheets.map((sheet) => (
        <Layer key={sheet.id} covered={sheet.id !== topId}>
          {sheet.view}
        </Layer>
      ))}
    </>
  );
}

// In a StyleSheet it becomes a CSS rule on every descendant, and a browser restyles them all.
const UNTOUCHABLE = { pointerEvents: 'none' };

// If a phone could flatten an uncovered layer, each sheet would detach every native screen under it.
const Layer = ({ covered, children }) => (
  <View
    collapsable={false}
    aria-hidden={covered}
    inert={covered}
    style={[StyleSheet.absoluteFill, covered && UNTOUCHABLE]}
  >
    {children}
  </View>
);
