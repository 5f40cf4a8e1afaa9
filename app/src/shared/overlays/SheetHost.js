import { StyleSheet, View } from 'react-native';
import { useSheets } from './sheets';

/** Draws the open sheets over `children`. Only the top layer can be touched, focused or read out. */
export function SheetHost({ children }) {
  const sheets = useSheets((state) => state.sheets);
  const top = sheets.findLast(({ closing }) => !closing);
  return (
    <>
      <Layer covered={Boolean(top)}>{children}</Layer>
      {sheets.map((sheet) => (
        <Layer key={sheet.id} covered={sheet !== top}>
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
