import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { radius, space, themedStyles, useTheme, withAlpha } from '../theme';
import { Touchable } from './Touchable';

/** A bordered surface. `glow` names a colour that lights one corner; `onPress` makes it a button. */
export function Card({ glow, gap = 'gap', style, children, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, { gap: space[gap] }, style]} {...props}>
      {glow && (
        <LinearGradient
          colors={[withAlpha(colors[glow], 0.16), withAlpha(colors[glow], 0)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.6, y: 0.9 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Surface>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
