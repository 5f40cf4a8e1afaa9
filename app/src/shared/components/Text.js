import { Text as NativeText } from 'react-native';
import { styleForEach, textStyles, themedStyles } from '../theme';

// Type that is already large grows less, so that a figure still fits at double-size text.
const MAX_FONT_SCALE = { hero: 1.2, display: 1.3, title: 1.5 };

/**
 * `variant` names a text style and `color` a role in the palette. `maxFontSizeMultiplier` caps how far the
 * phone's text size enlarges it, for text inside a fixed shape.
 */
export function Text({
  variant = 'body',
  color,
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE[variant] ?? 2,
  style,
  ...props
}) {
  const styles = useStyles();
  const role = color ?? (variant === 'eyebrow' ? 'secondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        textStyles[variant],
        styles[role],
        styles.wraps,
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  ...styleForEach(colors, 'color'),
  wraps: { flexShrink: 1 },
}));
