import { View } from 'react-native';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { radius, useTheme, withAlpha } from '@/shared/theme';

const SWATCH = { width: 10, height: 10, borderRadius: radius.round };

/** Says what the `marks` of some `DayDot`s mean. */
export function Legend({ marks }) {
  const { colors } = useTheme();
  return (
    <Row wrap gap="md" justify="center" aria-hidden>
      {marks.map(({ look, color, spoken }) => (
        <Row key={spoken}>
          <View
            style={[
              SWATCH,
              { backgroundColor: withAlpha(colors[color], look === 'filled' ? 1 : 0.35) },
            ]}
          />
          <Text variant="small" color="secondary">
            {spoken}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
