import { Stack } from './Stack';
import { Text } from './Text';

/** A figure followed by its unit in smaller type. */
export function Figure({ value, unit, variant = 'display', ...props }) {
  return (
    <Text variant={variant} {...props}>
      {value}
      {unit ? ' ' : null}
      {unit ? (
        // A nested line height would replace the figure's own on Android.
        <Text
          variant="small"
          color="secondary"
          maxFontSizeMultiplier={1.3}
          style={{ lineHeight: undefined }}
        >
          {unit}
        </Text>
      ) : null}
    </Text>
  );
}

/** One of a row of figures, each over its label. */
export function Stat({ label, note, ...figure }) {
  return (
    <Stack fill align="center" accessible>
      <Figure variant="title" align="center" {...figure} />
      <Text variant="eyebrow" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      {note ? (
        <Text variant="small" color="secondary" maxFontSizeMultiplier={1.4}>
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}
