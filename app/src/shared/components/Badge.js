import { Badge as BadgeBox } from '@gluestack-ui/themed/build/components/Badge';
import { StyleSheet } from 'react-native';
import { radius, useTheme, withAlpha } from '../theme';
import { Text } from './Text';

export function Badge({ label, color = 'accent', style }) {
  const { colors } = useTheme();
  return (
    <BadgeBox style={[styles.badge, { backgroundColor: withAlpha(colors[color]) }, style]}>
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
    </BadgeBox>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
});
