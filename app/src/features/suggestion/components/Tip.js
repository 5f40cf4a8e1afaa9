import { StyleSheet, View } from 'react-native';
import { Chevron } from '@/shared/components/Chevron';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { radius, space, useTheme } from '@/shared/theme';

export const TILE_SIZE = 44;

/** One row of the card. An `action` takes the place of the chevron, outside the pressable part. */
export function Tip({ tile, title, facts, color, tip, action, ...props }) {
  return (
    <Row>
      <Touchable style={styles.tip} {...props}>
        {tile}
        <Stack fill>
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="small" color="secondary">
            {facts ? (
              <Text variant="smallStrong" color={color}>
                {facts}
              </Text>
            ) : null}
            {facts ? ` · ${tip}` : tip}
          </Text>
        </Stack>
        {!action && <Chevron />}
      </Touchable>
      {action}
    </Row>
  );
}

/** Holds a tip's place for the moment that her history takes to read. */
export function TipPlaceholder() {
  const { colors } = useTheme();
  return <View style={[styles.placeholder, { backgroundColor: colors.raised }]} />;
}

const styles = StyleSheet.create({
  tip: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.gap },
  placeholder: { height: TILE_SIZE, borderRadius: radius.sm },
});
