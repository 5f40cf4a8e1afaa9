import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { radius, space, useTheme } from '../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const HEIGHT = 88;
const STUB = 6;

/**
 * A few bars side by side, each `{ key, label, value, spoken, color?, dimmed? }`.
 * `goal` draws a line across them.
 */
export function BarChart({ bars, color = 'accent', goal = 0 }) {
  const { colors } = useTheme();
  const scale = HEIGHT / (Math.max(goal, ...bars.map(({ value }) => value)) || 1);
  return (
    <Row
      accessible
      role="img"
      aria-label={bars.map(({ spoken }) => spoken).join('. ')}
      align="flex-start"
    >
      {goal > 0 && (
        <View style={[styles.goal, { top: HEIGHT - goal * scale }]}>
          <Svg width="100%" height={1}>
            <Line x2="100%" stroke={colors.faint} strokeWidth={2} strokeDasharray={[4, 4]} />
          </Svg>
        </View>
      )}
      {bars.map((bar) => (
        <Stack key={bar.key} fill gap="xs">
          <View style={styles.column}>
            <View
              style={{
                height: Math.max(STUB, bar.value * scale),
                borderRadius: radius.xs,
                backgroundColor: colors[bar.value > 0 ? (bar.color ?? color) : 'track'],
                opacity: bar.dimmed && bar.value > 0 ? 0.45 : 1,
              }}
            />
          </View>
          <Text variant="small" color="secondary" align="center">
            {bar.label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { height: HEIGHT, justifyContent: 'flex-end' },
  goal: { position: 'absolute', left: -space.xs, right: -space.xs },
});
