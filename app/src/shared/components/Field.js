import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, space, themedStyles } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';

/** The label over a control, and its hint or error under it. */
export function Field({ label, hint, error, style, children }) {
  useAnnouncement(error);
  return (
    <Stack gap="xs" style={style}>
      {label ? (
        <Text variant="smallStrong" color="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="smallStrong" color="caution">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.caution },
}));
